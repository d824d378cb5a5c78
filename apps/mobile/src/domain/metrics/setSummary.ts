import { getPrimaryMetric } from '@/domain/protocols/protocol';

import { listCountedValues, type RecordedSet } from './countedJumps';
import { computeImprovement, type Metric } from './metric';
import { computeMean, sortBestFirst, summarizeValues, type MetricSummary } from './statistics';

const DROP_OFF_JUMP_COUNT = 3;

/** Unrounded figures on the protocol's primary metric. */
export type SetSummary = MetricSummary & {
  metric: Metric;
  /** Null if the protocol has no `bestN`, or the set has fewer counted values. */
  bestNMean: number | null;
  /** Null if the protocol does not show it, or the set has fewer than three counted values. */
  dropOffPercent: number | null;
};

function computeBestNMean(metric: Metric, values: number[], bestN: number | null): number | null {
  if (bestN === null || values.length < bestN) return null;
  return computeMean(sortBestFirst(metric, values).slice(0, bestN));
}

function computeDropOffPercent(metric: Metric, values: number[], best: number): number | null {
  if (values.length < DROP_OFF_JUMP_COUNT) return null;
  // Averaging the differences, not the values, keeps rounding error from making the result negative.
  const differences = values
    .slice(-DROP_OFF_JUMP_COUNT)
    .map(value => computeImprovement(metric, best, value));
  return (computeMean(differences) / best) * 100;
}

/** Returns null if no counted jump has a value of the primary metric. */
export function summarizeSet(set: RecordedSet): SetSummary | null {
  const { bestN, showDropOff } = set.protocolSnapshot;
  const metric = getPrimaryMetric(set.protocolSnapshot);
  const values = listCountedValues(set, metric);
  const summary = summarizeValues(metric, values);
  if (summary === null) return null;
  return {
    ...summary,
    metric,
    bestNMean: computeBestNMean(metric, values, bestN),
    dropOffPercent: showDropOff ? computeDropOffPercent(metric, values, summary.best) : null,
  };
}
