import { getMetricValue, METRICS, type JumpMeasurements } from '@/domain/metrics/metric';
import { roundForDisplay, type LengthUnit } from '@/domain/metrics/units';
import type { Target } from '@/domain/records/records';

/** A target without its session, as Session Setup holds it. */
export type TargetRule = Pick<Target, 'athleteId' | 'metric' | 'comparator' | 'value'>;

/** A session has at most one target per scope. A null `athleteId` stands for everyone. */
export type TargetScope = Pick<Target, 'athleteId' | 'metric'>;

export type TargetStatus = 'met' | 'missed';

type TargetResult = {
  status: TargetStatus;
  /** The displayed value minus the displayed target, in the display unit. */
  displayDifference: number;
};

export function hasSameScope(first: TargetScope, second: TargetScope): boolean {
  return first.athleteId === second.athleteId && first.metric === second.metric;
}

/** Adds `target`, replacing the one with the same scope. */
export function upsertTarget(targets: readonly TargetRule[], target: TargetRule): TargetRule[] {
  return [...targets.filter(existing => !hasSameScope(existing, target)), target];
}

/** Lists one target per metric: the athlete's own, or else the shared one. */
export function resolveTargets(targets: readonly TargetRule[], athleteId: string): TargetRule[] {
  return METRICS.flatMap(metric => {
    const candidates = targets.filter(target => target.metric === metric);
    const personalTarget = candidates.find(target => target.athleteId === athleteId);
    return personalTarget ?? candidates.find(target => target.athleteId === null) ?? [];
  });
}

/**
 * Compares the values as displayed, so that the status never contradicts the numbers.
 * Returns null if `jump` has no value for the target's metric.
 */
export function evaluateTarget(
  target: TargetRule,
  jump: JumpMeasurements,
  units: LengthUnit,
): TargetResult | null {
  const { metric, comparator } = target;
  const value = getMetricValue(jump, metric);
  if (value === null) return null;
  const displayDifference =
    roundForDisplay(metric, value, units) - roundForDisplay(metric, target.value, units);
  const isMet = comparator === 'gte' ? displayDifference >= 0 : displayDifference <= 0;
  return { status: isMet ? 'met' : 'missed', displayDifference };
}

/** `missed` if `jump` misses any target. Null if no target applies to it. */
export function getTargetStatus(
  targets: readonly TargetRule[],
  jump: JumpMeasurements,
  units: LengthUnit,
): TargetStatus | null {
  const statuses = targets.flatMap(target => evaluateTarget(target, jump, units)?.status ?? []);
  if (statuses.length === 0) return null;
  return statuses.includes('missed') ? 'missed' : 'met';
}
