import type { LocalDatabase } from '@/data/local/localDatabase';
import type { Athlete } from '@/domain/records/records';
import { sortAthletes } from '@/domain/rosters/sortAthletes';

export type RosterAthlete = Athlete & { rosterName: string };

/** The athletes of every roster, sorted by last name. */
export function listAllAthletes(database: LocalDatabase): RosterAthlete[] {
  return sortAthletes(
    database.rosters
      .listAll()
      .flatMap(roster =>
        database.athletes
          .listBy('rosterId', roster.id)
          .map(athlete => ({ ...athlete, rosterName: roster.name })),
      ),
  );
}
