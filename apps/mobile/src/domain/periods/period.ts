import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { sub } from 'date-fns/sub';

export const PERIOD_KINDS = ['7d', '30d', '90d', '1y', 'all', 'custom'] as const;

export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** Epoch milliseconds. Both ends are included. */
export type TimeRange = { startMs: number; endMs: number };

/** The ends of a custom period are any instants in its first and last local day. */
export type Period = { kind: Exclude<PeriodKind, 'custom'> } | { kind: 'custom'; range: TimeRange };

const DURATIONS = {
  '7d': { days: 7 },
  '30d': { days: 30 },
  '90d': { days: 90 },
  '1y': { years: 1 },
};

function expandToWholeDays({ startMs, endMs }: TimeRange): TimeRange {
  return { startMs: startOfDay(startMs).getTime(), endMs: endOfDay(endMs).getTime() };
}

/** Today counts as the last day, so `7d` is today and the six days before it. */
function getRecentRange(kind: keyof typeof DURATIONS, nowMs: number): TimeRange {
  return { startMs: addDays(sub(nowMs, DURATIONS[kind]), 1).getTime(), endMs: nowMs };
}

/** Returns the whole local days that `period` covers, or null if it has no limits. */
export function resolvePeriod(period: Period, nowMs: number): TimeRange | null {
  if (period.kind === 'all') return null;
  return expandToWholeDays(
    period.kind === 'custom' ? period.range : getRecentRange(period.kind, nowMs),
  );
}

export function isInRange(timeMs: number, range: TimeRange | null): boolean {
  return range === null || (timeMs >= range.startMs && timeMs <= range.endMs);
}

/** A custom period starts with the days of `period`, or with the last 90 if it has no limits. */
export function changePeriodKind(period: Period, kind: PeriodKind, nowMs: number): Period {
  if (kind !== 'custom') return { kind };
  return { kind, range: resolvePeriod(period, nowMs) ?? getRecentRange('90d', nowMs) };
}

/** Moves one bound of `range`, and the other with it if they would otherwise cross. */
export function moveRangeBound(
  range: TimeRange,
  bound: keyof TimeRange,
  timeMs: number,
): TimeRange {
  return bound === 'startMs'
    ? { startMs: timeMs, endMs: Math.max(timeMs, range.endMs) }
    : { startMs: Math.min(timeMs, range.startMs), endMs: timeMs };
}
