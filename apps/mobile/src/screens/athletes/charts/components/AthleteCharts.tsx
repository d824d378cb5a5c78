import { Card, ScreenScrollView } from '@airmark/ui';
import { useMemo, type ReactElement } from 'react';

import { PeriodPicker } from '@/components/periods/PeriodPicker';
import { buildChartSeries } from '@/domain/charts/chartSeries';
import type { AthleteResult } from '@/domain/history/athleteResult';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import { ChartPanel } from './ChartPanel';
import { ChartFilterBar } from './ChartFilterBar';
import { ChartSummary } from './ChartSummary';
import { EmptyChart } from './EmptyChart';
import { useChartFilter } from '../useChartFilter';

type AthleteChartsProps = { athleteId: string; results: readonly AthleteResult[] };

export function AthleteCharts({ athleteId, results }: AthleteChartsProps): ReactElement {
  const { units } = useMetricFormat();
  const { filter, period, testedProtocols, updateSelection } = useChartFilter(results);
  const series = useMemo(() => buildChartSeries(results, filter, units), [results, filter, units]);
  return (
    <ScreenScrollView>
      <ChartFilterBar filter={filter} protocols={testedProtocols} onChange={updateSelection} />
      {/* One height for both states, so that the period chips stay under the finger. */}
      <Card className="min-h-96">
        {series ? (
          <ChartPanel series={series} />
        ) : (
          <EmptyChart results={results} filter={filter} onChange={updateSelection} />
        )}
      </Card>
      <PeriodPicker
        period={period}
        onChange={nextPeriod => updateSelection({ period: nextPeriod })}
      />
      {series && (
        <ChartSummary athleteId={athleteId} protocolId={filter.protocol?.id} series={series} />
      )}
    </ScreenScrollView>
  );
}
