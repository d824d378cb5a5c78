import { z } from 'zod';

import { createNameSchema, type NameMessages } from '@/domain/text/textSchemas';

export type RosterFormValues = { name: string };

export function createRosterFormSchema(
  messages: NameMessages,
): z.ZodType<RosterFormValues, RosterFormValues> {
  return z.object({ name: createNameSchema(messages) });
}
