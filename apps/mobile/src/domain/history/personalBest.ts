import { listCountedJumps } from '@/domain/metrics/countedJumps';
import { computeImprovement, getMetricValue, type Metric } from '@/domain/metrics/metric';
import { roundForDisplay, toStoredValue, type LengthUnit } from '@/domain/metrics/units';
import { getPrimaryMetric } from '@/domain/protocols/protocol';

import { summarizeResults, type AthleteResult } from './athleteResult';

export type PersonalBest = {
  /** The first jump of the session that reached the new best. */
  jumpId: string;
  metric: Metric;
  /** The difference between the two displayed values, in the metric's stored unit. Positive. */
  improvement: number;
};

/**
 * Returns null unless `result` beats all of `earlierResults`, which must not be empty, on its
 * primary metric. Values are compared as displayed, so an improvement never rounds to zero.
 */
export function findPersonalBest(
  result: AthleteResult,
  earlierResults: readonly AthleteResult[],
  units: LengthUnit,
): PersonalBest | null {
  const metric = getPrimaryMetric(result.protocol);
  const summary = summarizeResults([result], metric);
  const earlierSummary = summarizeResults(earlierResults, metric);
  if (summary === null || earlierSummary === null) return null;

  const roundValue = (value: number): number => roundForDisplay(metric, value, units);
  const best = roundValue(summary.best);
  const difference = computeImprovement(metric, best, roundValue(earlierSummary.best));
  const bestJump = result.sets.flatMap(listCountedJumps).find(jump => {
    const value = getMetricValue(jump, metric);
    return value !== null && roundValue(value) === best;
  });
  if (difference <= 0 || bestJump === undefined) return null;

  return { jumpId: bestJump.id, metric, improvement: toStoredValue(metric, difference, units) };
}
