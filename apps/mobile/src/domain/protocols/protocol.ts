import type { Metric } from '@/domain/metrics/metric';

export type JumpType = 'standard' | 'depth' | 'hurdle';

export type Protocol = {
  id: string;
  isDefault: boolean;
  name: string;
  jumpType: JumpType;
  boxHeightCm: number | null;
  hurdleHeightCm: number | null;
  mode: 'count' | 'duration';
  jumpCount: number | null;
  durationSec: number | null;
  restSec: number;
  /** At least one. The first is the primary metric. */
  metrics: Metric[];
  excludeFirst: boolean;
  bestN: number | null;
  showDropOff: boolean;
};

export function getPrimaryMetric(protocol: Pick<Protocol, 'metrics'>): Metric {
  return protocol.metrics[0] ?? 'height';
}
