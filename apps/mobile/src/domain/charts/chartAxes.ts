import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Metric } from '@/domain/metrics/metric';
import type { TimeRange } from '@/domain/periods/period';

/** In display units. It keeps a nearly flat line flat, and neighboring tick labels distinct. */
const MIN_VALUE_MARGINS: Record<Metric, number> = { height: 1.5, rsi: 0.05, air: 5, ground: 5 };
const VALUE_MARGIN_RATIO = 0.1;
const MAX_DAY_PRECISION_SPAN_DAYS = 300;
/** As many as fit on a 320 pt phone at the default text size. */
const MAX_INTERVAL_COUNTS = { day: 3, month: 2 };

type TimeAxis = { ticksMs: number[]; precision: 'hour' | 'day' | 'month' };

/** `values` are in display units, and must not be empty. */
export function computeValueDomain(metric: Metric, values: readonly number[]): [number, number] {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const margin = Math.max(MIN_VALUE_MARGINS[metric], (maxValue - minValue) * VALUE_MARGIN_RATIO);
  return [Math.max(0, minValue - margin), maxValue + margin];
}

/**
 * Puts a tick at each end of the range, and between them on evenly spaced, distinct days.
 * `labelScale` is the labels' font size relative to the default, and must not exceed 2.
 */
export function buildTimeAxis({ startMs, endMs }: TimeRange, labelScale: number): TimeAxis {
  if (startMs === endMs) return { ticksMs: [startMs], precision: 'day' };
  const spanDays = differenceInCalendarDays(endMs, startMs);
  if (spanDays === 0) return { ticksMs: [startMs, endMs], precision: 'hour' };

  const precision = spanDays > MAX_DAY_PRECISION_SPAN_DAYS ? 'month' : 'day';
  const maxIntervalCount = Math.floor(MAX_INTERVAL_COUNTS[precision] / labelScale);
  // An interval spans about two days or more, or rounding to whole days would crowd the labels.
  const intervalCount = Math.min(Math.ceil(spanDays / 2), maxIntervalCount);
  const leadingTicksMs = Array.from({ length: intervalCount }, (_, index) =>
    addDays(startMs, Math.round((index * spanDays) / intervalCount)).getTime(),
  );
  return { ticksMs: [...leadingTicksMs, endMs], precision };
}
