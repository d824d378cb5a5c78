import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/domain/records/limits';

import { normalizeLine, normalizeMultilineText } from './normalizeText';

export type NameMessages = { required: string; tooLong: string };

/** One line of typed text, which may be empty. Like the server, zod counts code points. */
export function createLineSchema(maxLength: number, tooLongMessage: string): z.ZodString {
  return z.string().overwrite(normalizeLine).max(maxLength, tooLongMessage);
}

export function createMultilineSchema(maxLength: number, tooLongMessage: string): z.ZodString {
  return z.string().overwrite(normalizeMultilineText).max(maxLength, tooLongMessage);
}

/** The required name of a roster or a protocol. */
export function createNameSchema(messages: NameMessages): z.ZodString {
  return createLineSchema(MAX_NAME_LENGTH, messages.tooLong).min(1, messages.required);
}
