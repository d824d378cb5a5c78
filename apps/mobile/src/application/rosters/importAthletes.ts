import type { LocalDatabase } from '@/data/local/localDatabase';
import type { AthleteIdentity } from '@/domain/rosters/athleteName';
import { buildAthleteFields } from '@/domain/rosters/buildAthleteFields';

/** Adds all of `athletes` or, if storage fails, none. */
export function importAthletes(
  database: LocalDatabase,
  rosterId: string,
  athletes: readonly AthleteIdentity[],
): void {
  database.athletes.createMany(athletes.map(athlete => buildAthleteFields(rosterId, athlete)));
}
