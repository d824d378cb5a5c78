import { useMemo, useState } from 'react';

import { listTestedProtocols, type Aggregate, type ChartFilter } from '@/domain/charts/chartSeries';
import type { AthleteResult } from '@/domain/history/athleteResult';
import { findLatestProtocol } from '@/domain/history/trends';
import type { Metric } from '@/domain/metrics/metric';
import { resolvePeriod, type Period } from '@/domain/periods/period';
import { getPrimaryMetric, type Protocol } from '@/domain/protocols/protocol';
import { useServices } from '@/hooks/useServices';

export type ChartSelection = {
  /** Until it is chosen, the primary metric of the protocol. */
  metric?: Metric;
  /** Until it is chosen, the athlete's latest protocol. Null is every protocol. */
  protocolId?: string | null;
  aggregate: Aggregate;
  period: Period;
};

type ChartFilterState = {
  filter: ChartFilter;
  period: Period;
  testedProtocols: Protocol[];
  updateSelection: (change: Partial<ChartSelection>) => void;
};

export function useChartFilter(results: readonly AthleteResult[]): ChartFilterState {
  const { clock } = useServices();
  const [selection, setSelection] = useState<ChartSelection>({
    aggregate: 'best',
    period: { kind: '90d' },
  });
  const testedProtocols = useMemo(() => listTestedProtocols(results), [results]);

  const filter = useMemo(() => {
    const { protocolId = findLatestProtocol(results)?.id, aggregate, period } = selection;
    const protocol = testedProtocols.find(({ id }) => id === protocolId) ?? null;
    const metric = selection.metric ?? (protocol ? getPrimaryMetric(protocol) : 'height');
    return { metric, protocol, aggregate, range: resolvePeriod(period, clock.now()) };
  }, [clock, results, selection, testedProtocols]);

  return {
    filter,
    period: selection.period,
    testedProtocols,
    updateSelection: change => setSelection(previous => ({ ...previous, ...change })),
  };
}
