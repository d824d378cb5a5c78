import { computeImprovement, type Metric } from './metric';

export type MetricSummary = { best: number; mean: number; jumpCount: number };

/** `values` must not be empty. */
export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The sample standard deviation. `values` must have at least two elements. */
export function computeStandardDeviation(values: readonly number[]): number {
  const mean = computeMean(values);
  const sumOfSquares = values.reduce((sum, value) => sum + (value - mean) ** 2, 0);
  return Math.sqrt(sumOfSquares / (values.length - 1));
}

export function sortBestFirst(metric: Metric, values: readonly number[]): number[] {
  return [...values].sort((left, right) => computeImprovement(metric, right, left));
}

/** Returns null if `values` is empty. */
export function summarizeValues(metric: Metric, values: readonly number[]): MetricSummary | null {
  if (values.length === 0) return null;
  const best = values.reduce((left, right) =>
    computeImprovement(metric, right, left) > 0 ? right : left,
  );
  return { best, mean: computeMean(values), jumpCount: values.length };
}
