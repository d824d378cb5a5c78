import { readVisibleSets } from '@/application/history/recordedSets';
import type { LocalDatabase } from '@/data/local/localDatabase';

/** Counts the jumps that History shows for an athlete, so not those of discarded sets. */
export function* countAthleteJumps(
  database: LocalDatabase,
  athleteId: string,
): Generator<void, number> {
  let jumpCount = 0;
  for (const set of database.sets.listBy('athleteId', athleteId)) {
    yield;
    jumpCount += readVisibleSets(database, [set])[0]?.jumps.length ?? 0;
  }
  return jumpCount;
}

export function* countRosterJumps(
  database: LocalDatabase,
  rosterId: string,
): Generator<void, number> {
  let jumpCount = 0;
  for (const athlete of database.athletes.listBy('rosterId', rosterId)) {
    jumpCount += yield* countAthleteJumps(database, athlete.id);
  }
  return jumpCount;
}
