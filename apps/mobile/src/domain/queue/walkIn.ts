import { z } from 'zod';

import { foldAthleteName, type AthleteIdentity } from '@/domain/rosters/athleteName';
import { parseAthleteLine } from '@/domain/rosters/parseAthleteLine';
import type { LineErrorReason } from '@/domain/rosters/validateParsedAthlete';

type WalkInError = LineErrorReason | 'alreadyQueued' | 'ambiguous';

type WalkInFormOptions = {
  queuedAthletes: readonly AthleteIdentity[];
  unqueuedAthletes: readonly AthleteIdentity[];
  formatError: (error: WalkInError) => string;
};

/** The members of `athletes` with the name of `identity`, and with its bib if it has one. */
export function listMatchingAthletes<T extends AthleteIdentity>(
  athletes: readonly T[],
  identity: AthleteIdentity,
): T[] {
  const foldedName = foldAthleteName(identity);
  return athletes.filter(
    athlete =>
      (identity.bib === null || identity.bib === athlete.bib) &&
      foldAthleteName(athlete) === foldedName,
  );
}

export function createWalkInFormSchema({
  queuedAthletes,
  unqueuedAthletes,
  formatError,
}: WalkInFormOptions): z.ZodType<AthleteIdentity, { name: string }> {
  return z.object({ name: z.string() }).transform(({ name }, context) => {
    function rejectName(error: WalkInError): never {
      context.addIssue({ code: 'custom', path: ['name'], message: formatError(error) });
      return z.NEVER;
    }

    const line = parseAthleteLine(name);
    if ('reason' in line) return rejectName(line.reason);
    const { athlete } = line;
    if (listMatchingAthletes(queuedAthletes, athlete).length > 0)
      return rejectName('alreadyQueued');
    if (listMatchingAthletes(unqueuedAthletes, athlete).length > 1) return rejectName('ambiguous');
    return athlete;
  });
}
