import {
  filterByProtocol,
  summarizeResults,
  type AthleteResult,
} from '@/domain/history/athleteResult';
import { listSessionPoints, type SessionPoint } from '@/domain/history/trends';
import { computeImprovement, type Metric } from '@/domain/metrics/metric';
import type { MetricSummary } from '@/domain/metrics/statistics';
import { roundForDisplay, toStoredValue, type LengthUnit } from '@/domain/metrics/units';
import { isInRange, type TimeRange } from '@/domain/periods/period';
import { getPrimaryMetric, type Protocol } from '@/domain/protocols/protocol';

export type Aggregate = 'best' | 'mean';

export type ChartFilter = {
  metric: Metric;
  /** Null joins every protocol. */
  protocol: Protocol | null;
  aggregate: Aggregate;
  range: TimeRange | null;
};

/** `value` is in the metric's stored unit. */
export type ChartPoint = { sessionId: string; timeMs: number; value: number; jumpCount: number };

/** The best jump under the filter's protocol, on any date. */
type AllTimeBest = ChartPoint & { isPersonalBest: boolean };

export type ChartSeries = {
  metric: Metric;
  aggregate: Aggregate;
  /** One per session, oldest first. */
  points: ChartPoint[];
  firstPoint: ChartPoint;
  lastPoint: ChartPoint;
  /** Over the counted jumps of `points`. */
  summary: MetricSummary;
  /** Null until there are two sessions to compare. */
  allTimeBest: AllTimeBest | null;
};

function toChartPoint(point: SessionPoint, aggregate: Aggregate): ChartPoint {
  const { sessionId, startedAtMs, jumpCount } = point;
  return { sessionId, timeMs: startedAtMs, value: point[aggregate], jumpCount };
}

/** Values are compared as displayed, and a tie goes to the session that reached the value first. */
function findAllTimeBest(
  points: readonly SessionPoint[],
  { metric, protocol }: ChartFilter,
  units: LengthUnit,
): AllTimeBest | null {
  if (points.length < 2) return null;
  const roundBest = (point: SessionPoint): number => roundForDisplay(metric, point.best, units);
  const bestPoint = points.reduce((best, point) =>
    computeImprovement(metric, roundBest(point), roundBest(best)) > 0 ? point : best,
  );
  const isPrimaryMetric = protocol !== null && getPrimaryMetric(protocol) === metric;
  return {
    ...toChartPoint(bestPoint, 'best'),
    isPersonalBest: isPrimaryMetric && bestPoint !== points[0],
  };
}

/** Plots an athlete's `results` (oldest first). Returns null if no value passes `filter`. */
export function buildChartSeries(
  results: readonly AthleteResult[],
  filter: ChartFilter,
  units: LengthUnit,
): ChartSeries | null {
  const { metric, protocol, aggregate, range } = filter;
  const protocolResults = protocol === null ? results : filterByProtocol(results, protocol.id);
  const sessionPoints = listSessionPoints(protocolResults, metric);
  const points = sessionPoints
    .filter(point => isInRange(point.startedAtMs, range))
    .map(point => toChartPoint(point, aggregate));
  const summary = summarizeResults(
    protocolResults.filter(result => isInRange(result.startedAtMs, range)),
    metric,
  );
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (summary === null || firstPoint === undefined || lastPoint === undefined) return null;
  const allTimeBest = findAllTimeBest(sessionPoints, filter, units);
  return { metric, aggregate, points, firstPoint, lastPoint, summary, allTimeBest };
}

export function findNearestPoint({ points }: ChartSeries, timeMs: number): ChartPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.timeMs - timeMs) < Math.abs(nearest.timeMs - timeMs) ? point : nearest,
  );
}

/** The last displayed value minus the first, in the metric's stored unit. */
export function computeChange(
  { metric, firstPoint, lastPoint }: ChartSeries,
  units: LengthUnit,
): number {
  const change =
    roundForDisplay(metric, lastPoint.value, units) -
    roundForDisplay(metric, firstPoint.value, units);
  return toStoredValue(metric, change, units);
}

/** The latest snapshot of each protocol in `results` (oldest first), in order of first use. */
export function listTestedProtocols(results: readonly AthleteResult[]): Protocol[] {
  return [...new Map(results.map(({ protocol }) => [protocol.id, protocol])).values()];
}
