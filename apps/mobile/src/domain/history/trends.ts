import type { Metric } from '@/domain/metrics/metric';
import type { MetricSummary } from '@/domain/metrics/statistics';
import { getPrimaryMetric, type Protocol } from '@/domain/protocols/protocol';

import { filterByProtocol, summarizeResults, type AthleteResult } from './athleteResult';
import { groupByKey } from './groupByKey';

export const TREND_SESSION_COUNT = 8;

export type SessionPoint = MetricSummary & { sessionId: string; startedAtMs: number };

/** Each series is oldest first and not empty, so its last value is the latest result. */
export type RosterTrend = {
  lastTestedAtMs: number;
  protocol: Protocol;
  metric: Metric;
  teamMeans: number[];
  bestsByAthleteId: ReadonlyMap<string, number[]>;
};

/** One point for each session that has a counted value of `metric`, in the order of `results`. */
export function listSessionPoints(
  results: readonly AthleteResult[],
  metric: Metric,
): SessionPoint[] {
  return groupByKey(results, result => result.sessionId).flatMap(sessionResults => {
    const [{ sessionId, startedAtMs }] = sessionResults;
    const summary = summarizeResults(sessionResults, metric);
    return summary ? [{ ...summary, sessionId, startedAtMs }] : [];
  });
}

/** The best value in each of the last eight sessions of `results` (oldest first). */
export function listRecentBests(results: readonly AthleteResult[], metric: Metric): number[] {
  return listSessionPoints(results, metric)
    .slice(-TREND_SESSION_COUNT)
    .map(point => point.best);
}

/** The protocols of `results`, the most used first. Ties keep the order of `results`. */
export function listProtocolsByUsage(results: readonly AthleteResult[]): Protocol[] {
  return groupByKey(results, result => result.protocol.id)
    .sort((left, right) => right.length - left.length)
    .map(([result]) => result.protocol);
}

function hasPrimaryValue(result: AthleteResult): boolean {
  return summarizeResults([result], getPrimaryMetric(result.protocol)) !== null;
}

/** The most used protocol of the latest session in `results` (oldest first) that has a value. */
export function findLatestProtocol(results: readonly AthleteResult[]): Protocol | undefined {
  const sessionId = results.findLast(hasPrimaryValue)?.sessionId;
  const sessionResults = results.filter(result => result.sessionId === sessionId);
  return listProtocolsByUsage(sessionResults.filter(hasPrimaryValue))[0];
}

/** Follows the latest protocol through `results` (oldest first). */
export function buildRosterTrend(results: readonly AthleteResult[]): RosterTrend | null {
  const latestResult = results.at(-1);
  const protocol = findLatestProtocol(results);
  if (latestResult === undefined || protocol === undefined) return null;

  const metric = getPrimaryMetric(protocol);
  const protocolResults = filterByProtocol(results, protocol.id);
  const athleteBests = groupByKey(protocolResults, result => result.athleteId)
    .map(group => [group[0].athleteId, listRecentBests(group, metric)] as const)
    .filter(([, bests]) => bests.length > 0);
  return {
    lastTestedAtMs: latestResult.startedAtMs,
    protocol,
    metric,
    teamMeans: listSessionPoints(protocolResults, metric).map(point => point.mean),
    bestsByAthleteId: new Map(athleteBests),
  };
}
