import { groupSetsBySession, readRecordedSet } from '@/application/history/recordedSets';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { createCsvRowFormatter, type ExportedSet } from '@/domain/export/csvRows';
import type { SessionCsv } from '@/domain/export/sessionCsv';
import { sortOldestFirst } from '@/domain/history/chronology';
import { formatLocalDate } from '@/domain/periods/localDate';
import type { JumpSet, Session } from '@/domain/records/records';

import type { ExportSource } from './exportSource';

const STEP_ROW_COUNT = 500;

/** Without `sets`, every set of the session is exported. */
type SourceSession = Session & { sets?: JumpSet[] };

function listSourceSessions(database: LocalDatabase, { scope, id }: ExportSource): SourceSession[] {
  switch (scope) {
    case 'roster':
      return database.sessions.listBy('rosterId', id);
    case 'session':
      return [database.sessions.get(id)].filter(session => session !== undefined);
    case 'athlete':
      return groupSetsBySession(database, database.sets.listBy('athleteId', id));
  }
}

function* readExportedSets(
  database: LocalDatabase,
  session: SourceSession,
): Generator<ExportedSet, void> {
  const roster = database.rosters.get(session.rosterId);
  const sessionDate = formatLocalDate(Date.parse(session.startedAt));
  const sets = session.sets ?? database.sets.listBy('sessionId', session.id);
  for (const set of sortOldestFirst(sets)) {
    const athlete = database.athletes.get(set.athleteId);
    if (roster === undefined || athlete === undefined) continue;
    const recordedSet = readRecordedSet(database, set, { bypassesCache: true });
    yield { set: recordedSet, athlete, rosterName: roster.name, sessionDate };
  }
}

/**
 * Formats each session of `source` that has a jump, oldest first. Reading the jumps costs far more
 * than formatting them, so this one pass serves the counts and the file, for any choice of dates.
 * `onProgress` receives the fraction of the sessions read, and is not called for a small export.
 */
export function* loadSessionCsvs(
  database: LocalDatabase,
  source: ExportSource | undefined,
  onProgress: (fraction: number) => void,
): Generator<void, SessionCsv[]> {
  const sessions = source ? sortOldestFirst(listSourceSessions(database, source)) : [];
  const formatCsvRows = createCsvRowFormatter();
  const sessionCsvs: SessionCsv[] = [];
  let stepRowCount = 0;
  for (const [sessionIndex, session] of sessions.entries()) {
    const rows: string[] = [];
    const athleteIds = new Set<string>();
    for (const exportedSet of readExportedSets(database, session)) {
      const setRows = formatCsvRows(exportedSet);
      if (setRows.length > 0) athleteIds.add(exportedSet.set.athleteId);
      rows.push(...setRows);
      stepRowCount += setRows.length;
      if (stepRowCount < STEP_ROW_COUNT) continue;
      stepRowCount = 0;
      onProgress(sessionIndex / sessions.length);
      yield;
    }
    const startedAtMs = Date.parse(session.startedAt);
    sessionCsvs.push({ startedAtMs, text: rows.join(''), jumpCount: rows.length, athleteIds });
  }
  return sessionCsvs.filter(({ jumpCount }) => jumpCount > 0);
}
