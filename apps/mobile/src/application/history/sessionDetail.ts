import type { LocalDatabase } from '@/data/local/localDatabase';
import { getSettings } from '@/data/local/settings';
import { filterByProtocol, type AthleteResult } from '@/domain/history/athleteResult';
import { compareWithBaseline, type BaselineComparison } from '@/domain/history/baseline';
import { findPersonalBest, type PersonalBest } from '@/domain/history/personalBest';
import { computeTotals, type ResultTotals } from '@/domain/history/resultTotals';
import type { Athlete, Roster, Session } from '@/domain/records/records';

import { listSessionResults, loadEarlierResults, loadSessionResults } from './resultQueries';

export type SessionDetail = {
  session: Session;
  roster: Roster;
  results: AthleteResult[];
  athleteById: ReadonlyMap<string, Athlete>;
};

/** How a result compares with the athlete's earlier sessions. */
export type ResultComparison = {
  personalBest: PersonalBest | null;
  baseline: BaselineComparison | null;
};

export function getSessionDetail(
  database: LocalDatabase,
  sessionId: string,
): SessionDetail | undefined {
  const session = database.sessions.get(sessionId);
  const roster = session && database.rosters.get(session.rosterId);
  if (session === undefined || roster === undefined) return undefined;

  const athletes = database.athletes.listBy('rosterId', roster.id);
  const athleteById = new Map(athletes.map(athlete => [athlete.id, athlete]));
  return { session, roster, results: listSessionResults(database, sessionId), athleteById };
}

export function* loadSessionTotals(
  database: LocalDatabase,
  sessionId: string,
): Generator<void, ResultTotals> {
  return computeTotals(yield* loadSessionResults(database, sessionId));
}

/** The comparison of each result of one protocol in a session, by athlete id. */
export function* loadComparisons(
  database: LocalDatabase,
  sessionId: string,
  protocolId: string,
): Generator<void, ReadonlyMap<string, ResultComparison>> {
  const { units } = getSettings(database);
  const comparisons = new Map<string, ResultComparison>();
  const results = yield* loadSessionResults(database, sessionId);
  for (const result of filterByProtocol(results, protocolId)) {
    const { athleteId } = result;
    const earlierResults = yield* loadEarlierResults(database, {
      sessionId,
      athleteId,
      protocolId,
    });
    comparisons.set(athleteId, {
      personalBest: findPersonalBest(result, earlierResults, units),
      baseline: compareWithBaseline(result, earlierResults),
    });
    yield;
  }
  return comparisons;
}
