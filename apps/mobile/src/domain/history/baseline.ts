import { computeImprovement, type Metric } from '@/domain/metrics/metric';
import { computeMean, computeStandardDeviation } from '@/domain/metrics/statistics';
import { getPrimaryMetric } from '@/domain/protocols/protocol';

import { summarizeResults, type AthleteResult } from './athleteResult';
import { listSessionPoints } from './trends';

const MIN_SESSION_COUNT = 5;
export const BASELINE_SESSION_COUNT = 10;
const MIN_CHANGE_PERCENT = 5;

export type BaselineComparison =
  | { status: 'insufficientHistory'; missingSessionCount: number }
  | {
      status: 'better' | 'typical' | 'worse';
      metric: Metric;
      sessionMean: number;
      baselineMean: number;
      /** Positive when the session is better than the baseline, for ground time too. */
      improvementPercent: number;
    };

/**
 * Compares the mean of `result` on its primary metric with the means of the last ten of
 * `earlierResults` (oldest first). A difference counts if it reaches both one standard deviation
 * of those means and 5%. Returns null if `result` has no counted value.
 */
export function compareWithBaseline(
  result: AthleteResult,
  earlierResults: readonly AthleteResult[],
): BaselineComparison | null {
  const metric = getPrimaryMetric(result.protocol);
  const sessionMean = summarizeResults([result], metric)?.mean;
  if (sessionMean === undefined) return null;

  const earlierMeans = listSessionPoints(earlierResults, metric)
    .slice(-BASELINE_SESSION_COUNT)
    .map(point => point.mean);
  const missingSessionCount = MIN_SESSION_COUNT - earlierMeans.length;
  if (missingSessionCount > 0) return { status: 'insufficientHistory', missingSessionCount };

  const baselineMean = computeMean(earlierMeans);
  const improvement = computeImprovement(metric, sessionMean, baselineMean);
  const improvementPercent = (improvement * 100) / baselineMean;
  const isSignificant =
    Math.abs(improvement) >= computeStandardDeviation(earlierMeans) &&
    Math.abs(improvementPercent) >= MIN_CHANGE_PERCENT;
  const direction = improvement > 0 ? 'better' : 'worse';
  const status = isSignificant ? direction : 'typical';
  return { status, metric, sessionMean, baselineMean, improvementPercent };
}

function getSortKey(baseline: BaselineComparison | null): number {
  return baseline === null || baseline.status === 'insufficientHistory'
    ? Number.MAX_SAFE_INTEGER
    : baseline.improvementPercent;
}

/** Sorts the largest decline first, and the items without a baseline last. */
export function sortByDecline<T extends { baseline: BaselineComparison | null }>(
  items: readonly T[],
): T[] {
  return [...items].sort((left, right) => getSortKey(left.baseline) - getSortKey(right.baseline));
}
