import type { Athlete, RecordFields } from '@/domain/records/records';

import type { AthleteIdentity } from './athleteName';

/** Returns the fields of a new athlete of whom only the name and bib are known. */
export function buildAthleteFields(
  rosterId: string,
  { firstName, lastName, bib }: AthleteIdentity,
): RecordFields<Athlete> {
  return {
    rosterId,
    firstName,
    lastName,
    bib,
    birthDate: null,
    sex: null,
    massKg: null,
    notes: null,
  };
}
