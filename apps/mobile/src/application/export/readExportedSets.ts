import { readRecordedSet } from '@/application/history/recordedSets';
import type { LocalDatabase } from '@/data/local/localDatabase';
import type { ExportedSet } from '@/domain/export/csvRows';
import { sortOldestFirst } from '@/domain/history/chronology';
import { groupByKey } from '@/domain/history/groupByKey';
import { formatLocalDate } from '@/domain/periods/localDate';
import { isInRange, type TimeRange } from '@/domain/periods/period';
import type { JumpSet, Session } from '@/domain/records/records';

import type { ExportSource } from './exportSource';

/** Without `sets`, every set of the session is exported. */
type SourceSession = Session & { sets?: JumpSet[] };

function listSourceSessions(database: LocalDatabase, { scope, id }: ExportSource): SourceSession[] {
  switch (scope) {
    case 'roster':
      return database.sessions.listBy('rosterId', id);
    case 'session':
      return [database.sessions.get(id)].filter(session => session !== undefined);
    case 'athlete':
      return groupByKey(database.sets.listBy('athleteId', id), set => set.sessionId).flatMap(
        sets => {
          const session = database.sessions.get(sets[0].sessionId);
          return session ? [{ ...session, sets }] : [];
        },
      );
  }
}

/** Reads one set per step, oldest first, from the sessions that started within `range`. */
export function* readExportedSets(
  database: LocalDatabase,
  source: ExportSource,
  range: TimeRange | null,
): Generator<ExportedSet & { sessionStartedAtMs: number }, void> {
  for (const session of sortOldestFirst(listSourceSessions(database, source))) {
    const sessionStartedAtMs = Date.parse(session.startedAt);
    const roster = database.rosters.get(session.rosterId);
    if (roster === undefined || !isInRange(sessionStartedAtMs, range)) continue;

    const sessionFields = {
      sessionStartedAtMs,
      sessionDate: formatLocalDate(sessionStartedAtMs),
      rosterName: roster.name,
    };
    for (const set of sortOldestFirst(
      session.sets ?? database.sets.listBy('sessionId', session.id),
    )) {
      const athlete = database.athletes.get(set.athleteId);
      if (athlete) yield { ...sessionFields, athlete, set: readRecordedSet(database, set) };
    }
  }
}
