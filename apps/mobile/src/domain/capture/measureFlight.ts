import { computeHeightCm, computeRsi } from '@/domain/metrics/jumpMetrics';
import type { JumpMeasurements } from '@/domain/metrics/metric';

import type { FlightTimes } from './flightRules';

export function measureFlight({ airMs, groundMs }: FlightTimes): JumpMeasurements {
  const rsi = groundMs === null ? null : computeRsi(airMs, groundMs);
  return { airMs, groundMs, heightCm: computeHeightCm(airMs), rsi };
}
