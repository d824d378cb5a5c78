import type { Change } from '@/data/local/changes';
import type { LocalDatabase } from '@/data/local/localDatabase';
import type { Athlete, RecordType } from '@/domain/records/records';
import { formatAthleteName } from '@/domain/rosters/athleteName';

/** A record that the server rejected. It stays on the phone. */
export type FailedRecord = {
  type: RecordType;
  id: string;
  /** Its own name; the athlete's for a set or jump; the roster's for a session or target. */
  name: string | undefined;
  /** The field at fault, or empty for the whole record. */
  field: string;
  reason: string;
};

function getAthleteName(athlete: Athlete | undefined): string | undefined {
  return athlete && formatAthleteName(athlete);
}

function findRecordName(database: LocalDatabase, change: Change): string | undefined {
  switch (change.type) {
    case 'roster':
    case 'protocol':
      return change.name;
    case 'athlete':
      return getAthleteName(change);
    case 'session':
      return database.rosters.get(change.rosterId)?.name;
    case 'target': {
      const session = database.sessions.get(change.sessionId);
      return session && database.rosters.get(session.rosterId)?.name;
    }
    case 'set':
      return getAthleteName(database.athletes.get(change.athleteId));
    case 'jump': {
      const set = database.sets.get(change.setId);
      return set && getAthleteName(database.athletes.get(set.athleteId));
    }
    case 'settings':
      return undefined;
  }
}

export function listFailedRecords(database: LocalDatabase): FailedRecord[] {
  return database.syncStore.listFailedChanges().map(({ change, error }) => ({
    type: change.type,
    id: change.id,
    name: findRecordName(database, change),
    ...error,
  }));
}
