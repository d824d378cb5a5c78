import type { LocalDatabase } from '@/data/local/localDatabase';
import type { Athlete, Roster } from '@/domain/records/records';
import { sortAthletes } from '@/domain/rosters/sortAthletes';
import { compareText } from '@/domain/text/compareText';

export type RosterSummary = { roster: Roster; athleteCount: number };

/** Sorted by name. */
export function listRosters(database: LocalDatabase): Roster[] {
  return database.rosters.listAll().sort((left, right) => compareText(left.name, right.name));
}

export function listRosterSummaries(database: LocalDatabase): RosterSummary[] {
  return listRosters(database).map(roster => ({
    roster,
    athleteCount: database.athletes.listBy('rosterId', roster.id).length,
  }));
}

/** Sorted by last name. */
export function listRosterAthletes(database: LocalDatabase, rosterId: string): Athlete[] {
  return sortAthletes(database.athletes.listBy('rosterId', rosterId));
}
