import { readVisibleSets } from '@/application/history/recordedSets';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { buildResults, type AthleteResult } from '@/domain/history/athleteResult';
import type { RecordedSet } from '@/domain/metrics/countedJumps';

/** A session's results under one protocol. It yields per set, so it never delays a landing. */
export function* loadProtocolResults(
  database: LocalDatabase,
  sessionId: string,
  protocolId: string,
): Generator<void, AthleteResult[]> {
  const session = database.sessions.get(sessionId);
  if (!session) return [];
  const recordedSets: RecordedSet[] = [];
  for (const set of database.sets.listBy('sessionId', sessionId)) {
    if (set.protocolId === protocolId) recordedSets.push(...readVisibleSets(database, [set]));
    yield;
  }
  return buildResults(session, recordedSets);
}
