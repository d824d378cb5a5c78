import { Button, StatusView } from '@airmark/ui';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { buildChartSeries, type ChartFilter } from '@/domain/charts/chartSeries';
import type { AthleteResult } from '@/domain/history/athleteResult';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import type { ChartSelection } from '../useChartFilter';

type EmptyChartProps = {
  results: readonly AthleteResult[];
  filter: ChartFilter;
  onChange: (change: Partial<ChartSelection>) => void;
};

/** Says which part of `filter` leaves no points, and offers to change it. */
export function EmptyChart({ results, filter, onChange }: EmptyChartProps): ReactElement {
  const { t } = useTranslation();
  const { units } = useMetricFormat();
  const { formatDate } = useDateLabels();

  const allDatesSeries = buildChartSeries(results, { ...filter, range: null }, units);
  if (allDatesSeries !== null) {
    const date = formatDate(allDatesSeries.lastPoint.timeMs, 'day');
    return (
      <StatusView
        isCompact
        icon={ChartLine}
        title={t('charts.empty.period')}
        message={t('charts.empty.periodHint', { date })}
      >
        <Button
          variant="soft"
          size="small"
          label={t('charts.empty.showAll')}
          onPress={() => onChange({ period: { kind: 'all' } })}
        />
      </StatusView>
    );
  }

  const heightSeries = buildChartSeries(
    results,
    { ...filter, range: null, metric: 'height' },
    units,
  );
  if (heightSeries !== null) {
    return (
      <StatusView
        isCompact
        icon={ChartLine}
        title={t('charts.empty.metric')}
        message={t('charts.empty.metricHint')}
      >
        <Button
          variant="soft"
          size="small"
          label={t('charts.empty.showHeight')}
          onPress={() => onChange({ metric: 'height' })}
        />
      </StatusView>
    );
  }

  return (
    <StatusView
      isCompact
      icon={ChartLine}
      title={t('charts.empty.period')}
      message={t('charts.empty.untestedHint')}
    />
  );
}
