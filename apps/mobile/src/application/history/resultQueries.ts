import type { LocalDatabase } from '@/data/local/localDatabase';
import { buildResults, type AthleteResult } from '@/domain/history/athleteResult';
import { sortNewestFirst, sortOldestFirst } from '@/domain/history/chronology';
import { groupByKey } from '@/domain/history/groupByKey';
import { buildRosterTrend, TREND_SESSION_COUNT, type RosterTrend } from '@/domain/history/trends';
import type { JumpSet } from '@/domain/records/records';

import { groupSetsBySession, readVisibleSets } from './recordedSets';

export type ResultKey = { sessionId: string; athleteId: string; protocolId: string };

function readResults(
  database: LocalDatabase,
  sessionId: string,
  sets: readonly JumpSet[],
): AthleteResult[] {
  const session = database.sessions.get(sessionId);
  return session ? buildResults(session, readVisibleSets(database, sets)) : [];
}

/** Reads the results that `sets` make up, oldest first. */
function* loadResults(
  database: LocalDatabase,
  sets: readonly JumpSet[],
): Generator<void, AthleteResult[]> {
  const results: AthleteResult[] = [];
  for (const group of groupByKey(sets, set => `${set.sessionId}/${set.athleteId}`)) {
    yield;
    results.push(...readResults(database, group[0].sessionId, group));
  }
  return results.sort((left, right) => left.startedAtMs - right.startedAtMs);
}

/** Every result of a session, in the order in which the athletes jumped. */
export function listSessionResults(database: LocalDatabase, sessionId: string): AthleteResult[] {
  return readResults(database, sessionId, database.sets.listBy('sessionId', sessionId));
}

/** The results of `listSessionResults`, read in steps and grouped by athlete. */
export function loadSessionResults(
  database: LocalDatabase,
  sessionId: string,
): Generator<void, AthleteResult[]> {
  return loadResults(database, sortOldestFirst(database.sets.listBy('sessionId', sessionId)));
}

/** Reads the jumps of this one result only. Returns undefined until the athlete has a jump. */
export function getAthleteResult(
  database: LocalDatabase,
  { sessionId, athleteId, protocolId }: ResultKey,
): AthleteResult | undefined {
  const sets = database.sets
    .listBy('sessionId', sessionId)
    .filter(set => set.athleteId === athleteId && set.protocolId === protocolId);
  return readResults(database, sessionId, sets)[0];
}

/** Every result of an athlete, oldest first. */
export function loadAthleteResults(
  database: LocalDatabase,
  athleteId: string,
): Generator<void, AthleteResult[]> {
  return loadResults(database, database.sets.listBy('athleteId', athleteId));
}

/**
 * An athlete's results under one protocol in the last `maxSessionCount` sessions before `sessionId`,
 * oldest first. It reads no jump of that session, so a new jump there does not invalidate the query.
 */
export function* loadEarlierResults(
  database: LocalDatabase,
  { sessionId, athleteId, protocolId }: ResultKey,
  maxSessionCount = Infinity,
): Generator<void, AthleteResult[]> {
  const startedAt = database.sessions.get(sessionId)?.startedAt;
  if (startedAt === undefined) return [];
  const startedAtMs = Date.parse(startedAt);
  const sets = database.sets
    .listBy('athleteId', athleteId)
    .filter(set => set.protocolId === protocolId);
  const earlierSessions = groupSetsBySession(database, sets).filter(
    session => Date.parse(session.startedAt) < startedAtMs,
  );
  const earlierSets = sortOldestFirst(earlierSessions)
    .slice(-maxSessionCount)
    .flatMap(session => session.sets);
  return yield* loadResults(database, earlierSets);
}

/** Reads the roster's last eight sessions with jumps. Returns null if it has none. */
export function* loadRosterTrend(
  database: LocalDatabase,
  rosterId: string,
): Generator<void, RosterTrend | null> {
  const resultsBySession: AthleteResult[][] = [];
  for (const session of sortNewestFirst(database.sessions.listBy('rosterId', rosterId))) {
    const results = yield* loadSessionResults(database, session.id);
    if (results.length > 0) resultsBySession.unshift(results);
    if (resultsBySession.length === TREND_SESSION_COUNT) break;
  }
  return buildRosterTrend(resultsBySession.flat());
}
