import type { Metric } from '@/domain/metrics/metric';

import { summarizeResults, type AthleteResult } from './athleteResult';
import { listSessionPoints } from './trends';

/** A value with the result that it came from. */
export type SourcedValue = { value: number; result: AthleteResult };

/** `recent` is the best value in the latest session that measured the metric. */
export type MetricOverview = { best: SourcedValue; recent: SourcedValue };

function findBestValue(results: readonly AthleteResult[], metric: Metric): SourcedValue | null {
  const value = summarizeResults(results, metric)?.best;
  const result = results.find(other => summarizeResults([other], metric)?.best === value);
  return value === undefined || result === undefined ? null : { value, result };
}

/** Returns null if none of one athlete's `results` (oldest first) has a value of `metric`. */
export function buildMetricOverview(
  results: readonly AthleteResult[],
  metric: Metric,
): MetricOverview | null {
  const sessionId = listSessionPoints(results, metric).at(-1)?.sessionId;
  const recentResults = results.filter(result => result.sessionId === sessionId);
  const best = findBestValue(results, metric);
  const recent = findBestValue(recentResults, metric);
  return best && recent && { best, recent };
}
