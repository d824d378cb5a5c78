import { z } from 'zod';

import {
  MASS_KG_RANGE,
  MAX_BIB_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '@/domain/records/limits';
import type { Athlete, RecordFields } from '@/domain/records/records';
import { parseDecimal } from '@/domain/text/parseDecimal';
import { createLineSchema, createMultilineSchema } from '@/domain/text/textSchemas';

import { removeBibPrefix, type AthleteIdentity } from './athleteName';
import { assignNames } from './splitName';

export const MIN_BIRTH_DATE = '1900-01-01';

export type AthleteDetails = Omit<RecordFields<Athlete>, 'rosterId'>;
type IdentityFormValues = Record<keyof AthleteIdentity, string>;
export type AthleteFormValues = IdentityFormValues &
  Pick<Athlete, 'birthDate' | 'sex'> & { massKg: string; notes: string };

export type AthleteFormMessages = {
  nameRequired: string;
  nameTooLong: string;
  bibTooLong: string;
  notesTooLong: string;
  massInvalid: string;
  birthDateInvalid: string;
  birthDateInFuture: string;
};

export function createIdentitySchema(
  messages: AthleteFormMessages,
): z.ZodType<AthleteIdentity, IdentityFormValues> {
  return z
    .object({
      firstName: createLineSchema(MAX_NAME_LENGTH, messages.nameTooLong),
      lastName: createLineSchema(MAX_NAME_LENGTH, messages.nameTooLong),
      bib: createLineSchema(MAX_BIB_LENGTH, messages.bibTooLong),
    })
    .refine(({ firstName, lastName }) => firstName !== '' || lastName !== '', {
      path: ['firstName'],
      error: messages.nameRequired,
    })
    .transform(({ firstName, lastName, bib }) => ({
      ...assignNames(firstName, lastName, 'firstLast'),
      bib: removeBibPrefix(bib) || null,
    }));
}

function isValidMass(text: string): boolean {
  const massKg = parseDecimal(text);
  return massKg !== null && massKg >= MASS_KG_RANGE.min && massKg <= MASS_KG_RANGE.max;
}

/** `today` is the local date as YYYY-MM-DD. */
export function createAthleteFormSchema(
  messages: AthleteFormMessages,
  today: string,
): z.ZodType<AthleteDetails, AthleteFormValues> {
  return createIdentitySchema(messages).and(
    z.object({
      birthDate: z.iso
        .date(messages.birthDateInvalid)
        .refine(date => date >= MIN_BIRTH_DATE, messages.birthDateInvalid)
        .refine(date => date <= today, messages.birthDateInFuture)
        .nullable(),
      sex: z.enum(['F', 'M', 'X']).nullable(),
      massKg: z
        .string()
        .trim()
        .refine(text => text === '' || isValidMass(text), messages.massInvalid)
        .transform(parseDecimal),
      notes: createMultilineSchema(MAX_NOTES_LENGTH, messages.notesTooLong).transform(
        notes => notes || null,
      ),
    }),
  );
}

export function toIdentityFormValues(athlete?: AthleteIdentity): IdentityFormValues {
  return {
    firstName: athlete?.firstName ?? '',
    lastName: athlete?.lastName ?? '',
    bib: athlete?.bib ?? '',
  };
}

export function toAthleteFormValues(athlete?: AthleteDetails): AthleteFormValues {
  return {
    ...toIdentityFormValues(athlete),
    birthDate: athlete?.birthDate ?? null,
    sex: athlete?.sex ?? null,
    massKg: athlete?.massKg?.toString() ?? '',
    notes: athlete?.notes ?? '',
  };
}
