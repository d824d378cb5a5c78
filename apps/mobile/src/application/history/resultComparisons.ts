import type { LocalDatabase } from '@/data/local/localDatabase';
import { getSettings } from '@/data/local/settings';
import { filterByProtocol, type AthleteResult } from '@/domain/history/athleteResult';
import {
  BASELINE_SESSION_COUNT,
  compareWithBaseline,
  type BaselineComparison,
} from '@/domain/history/baseline';
import { findPersonalBest, type PersonalBest } from '@/domain/history/personalBest';
import { listSessionPoints } from '@/domain/history/trends';
import { getPrimaryMetric } from '@/domain/protocols/protocol';

import { loadEarlierResults, loadSessionResults } from './resultQueries';

/** How a result compares with the athlete's earlier sessions. */
export type ResultComparison = {
  personalBest: PersonalBest | null;
  baseline: BaselineComparison | null;
};

/** Reads the jumps of older sessions only if the latest ones leave the outcome undecided. */
function* loadComparison(
  database: LocalDatabase,
  result: AthleteResult,
): Generator<void, ResultComparison> {
  const { units } = getSettings(database);
  const { sessionId, athleteId, protocol } = result;
  const resultKey = { sessionId, athleteId, protocolId: protocol.id };
  const recentResults = yield* loadEarlierResults(database, resultKey, BASELINE_SESSION_COUNT);
  const isDecided =
    listSessionPoints(recentResults, getPrimaryMetric(protocol)).length ===
      BASELINE_SESSION_COUNT && findPersonalBest(result, recentResults, units) === null;
  const earlierResults = isDecided ? recentResults : yield* loadEarlierResults(database, resultKey);
  return {
    personalBest: findPersonalBest(result, earlierResults, units),
    baseline: compareWithBaseline(result, earlierResults),
  };
}

/** The comparison of each result of one protocol in a session, by athlete id. */
export function* loadComparisons(
  database: LocalDatabase,
  sessionId: string,
  protocolId: string,
): Generator<void, ReadonlyMap<string, ResultComparison>> {
  const comparisons = new Map<string, ResultComparison>();
  const results = yield* loadSessionResults(database, sessionId);
  for (const result of filterByProtocol(results, protocolId)) {
    comparisons.set(result.athleteId, yield* loadComparison(database, result));
    yield;
  }
  return comparisons;
}
