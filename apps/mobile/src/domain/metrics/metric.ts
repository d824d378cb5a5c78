export const METRICS = ['height', 'rsi', 'air', 'ground'] as const;

export type Metric = (typeof METRICS)[number];

export type JumpMeasurements = {
  heightCm: number;
  rsi: number | null;
  airMs: number;
  groundMs: number | null;
};

const FIELD_BY_METRIC = {
  height: 'heightCm',
  rsi: 'rsi',
  air: 'airMs',
  ground: 'groundMs',
} as const;

export function getMetricValue(jump: JumpMeasurements, metric: Metric): number | null {
  return jump[FIELD_BY_METRIC[metric]];
}

/** Positive when `value` is better than `reference`. Only ground time is better when lower. */
export function computeImprovement(metric: Metric, value: number, reference: number): number {
  return metric === 'ground' ? reference - value : value - reference;
}
