import type { Protocol } from '@/domain/protocols/protocol';
import type { Jump, JumpSet } from '@/domain/records/records';

import { getMetricValue, type Metric } from './metric';

/** A set with its jumps in index order. */
export type RecordedSet = JumpSet & { jumps: readonly Jump[] };

export function isJumpExcluded(
  jump: Pick<Jump, 'index'>,
  protocol: Pick<Protocol, 'excludeFirst'>,
): boolean {
  return protocol.excludeFirst && jump.index === 1;
}

/** The jumps that lists and exports show: the counted jumps and the excluded one. */
export function listVisibleJumps(set: RecordedSet): Jump[] {
  if (set.deletedAt !== null || set.state === 'discarded') return [];
  return set.jumps.filter(jump => jump.deletedAt === null);
}

/** The jumps that enter summaries, bests, rankings and charts. */
export function listCountedJumps(set: RecordedSet): Jump[] {
  return listVisibleJumps(set).filter(jump => !isJumpExcluded(jump, set.protocolSnapshot));
}

function isContactMetric(metric: Metric): boolean {
  return metric === 'ground' || metric === 'rsi';
}

/**
 * The counted jumps' values of `metric`. A protocol that lists neither ground time nor RSI has no
 * values for them, because its time on the ground is a pause between reps and not a rebound.
 */
export function listCountedValues(set: RecordedSet, metric: Metric): number[] {
  if (isContactMetric(metric) && !set.protocolSnapshot.metrics.some(isContactMetric)) return [];
  return listCountedJumps(set)
    .map(jump => getMetricValue(jump, metric))
    .filter(value => value !== null);
}
