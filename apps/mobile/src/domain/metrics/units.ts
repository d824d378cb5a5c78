import type { Metric } from './metric';

export type LengthUnit = 'cm' | 'in';

const CM_PER_UNIT: Record<LengthUnit, number> = { cm: 1, in: 2.54 };
const DECIMAL_PLACES: Record<Metric, number> = { height: 1, rsi: 2, air: 0, ground: 0 };

export function convertFromCm(lengthCm: number, units: LengthUnit): number {
  return lengthCm / CM_PER_UNIT[units];
}

export function convertToCm(length: number, units: LengthUnit): number {
  return length * CM_PER_UNIT[units];
}

/** Converts a number in the display unit to the metric's stored unit. */
export function toStoredValue(metric: Metric, displayValue: number, units: LengthUnit): number {
  return metric === 'height' ? convertToCm(displayValue, units) : displayValue;
}

/** Formats a stored (metric) value in the display unit, without the unit symbol. */
export function formatMetricValue(metric: Metric, value: number, units: LengthUnit): string {
  const displayValue = metric === 'height' ? convertFromCm(value, units) : value;
  return displayValue.toFixed(DECIMAL_PLACES[metric]);
}

/** Returns the number that `formatMetricValue` displays. */
export function roundForDisplay(metric: Metric, value: number, units: LengthUnit): number {
  return Number(formatMetricValue(metric, value, units));
}
