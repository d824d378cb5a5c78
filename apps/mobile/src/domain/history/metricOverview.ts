import type { Metric } from '@/domain/metrics/metric';
import { getPrimaryMetric } from '@/domain/protocols/protocol';

import {
  filterByProtocol,
  listEarlierResults,
  summarizeResults,
  type AthleteResult,
} from './athleteResult';
import { compareWithBaseline, type BaselineComparison } from './baseline';
import { findLatestProtocol, listRecentBests } from './trends';

/** A value with the result that it came from. */
type SourcedValue = { value: number; result: AthleteResult };

/** `recent` is the best value in the latest session that measured the metric. */
export type MetricOverview = { best: SourcedValue; recent: SourcedValue };

function findBestValue(results: readonly AthleteResult[], metric: Metric): SourcedValue | null {
  const value = summarizeResults(results, metric)?.best;
  const result = results.find(other => summarizeResults([other], metric)?.best === value);
  return value === undefined || result === undefined ? null : { value, result };
}

function findRecentValue(results: readonly AthleteResult[], metric: Metric): SourcedValue | null {
  const sessionId = results.findLast(result => summarizeResults([result], metric))?.sessionId;
  const recentResults = results.filter(result => result.sessionId === sessionId);
  return findBestValue(recentResults, metric);
}

/** Returns null if none of one athlete's `results` (oldest first) has a value of `metric`. */
export function buildMetricOverview(
  results: readonly AthleteResult[],
  metric: Metric,
): MetricOverview | null {
  const best = findBestValue(results, metric);
  const recent = findRecentValue(results, metric);
  return best && recent && { best, recent };
}

/** `best` is from any protocol. `recent`, `trend` and `baseline` are from the latest one. */
export type PrimaryOverview = MetricOverview & {
  metric: Metric;
  trend: number[];
  baseline: BaselineComparison | null;
};

/** The overview of the primary metric of the latest protocol in one athlete's `results`. */
export function buildPrimaryOverview(results: readonly AthleteResult[]): PrimaryOverview | null {
  const protocol = findLatestProtocol(results);
  if (protocol === undefined) return null;

  const metric = getPrimaryMetric(protocol);
  const protocolResults = filterByProtocol(results, protocol.id);
  const best = findBestValue(results, metric);
  const recent = findRecentValue(protocolResults, metric);
  if (best === null || recent === null) return null;

  const baseline = compareWithBaseline(recent.result, listEarlierResults(results, recent.result));
  return { metric, best, recent, trend: listRecentBests(protocolResults, metric), baseline };
}
