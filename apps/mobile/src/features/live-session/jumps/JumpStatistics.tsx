import { Statistic, type MeasurementSize } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMetricValue, type JumpMeasurements, type Metric } from '@/domain/metrics/metric';
import { useMetricFormat } from '@/hooks/useMetricFormat';

type JumpStatisticsProps = {
  jump: JumpMeasurements;
  metrics: readonly Metric[];
  size: MeasurementSize;
};

export function JumpStatistics({ jump, metrics, size }: JumpStatisticsProps): ReactElement[] {
  const { t } = useTranslation();
  const { formatParts } = useMetricFormat();
  return metrics.map(metric => (
    <Statistic
      key={metric}
      label={t(`metrics.name.${metric}`)}
      size={size}
      {...formatParts(metric, getMetricValue(jump, metric))}
    />
  ));
}
