import { Statistic, StatisticRow, type MeasurementSize } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SetSummary } from '@/domain/metrics/setSummary';
import type { Protocol } from '@/domain/protocols/protocol';
import { useMetricFormat } from '@/hooks/useMetricFormat';

type SetStatisticsProps = {
  summary: SetSummary;
  protocol: Protocol;
  size: MeasurementSize;
  showsBest?: boolean;
};

/** A figure that needs more jumps than the set has shows a dash. */
export function SetStatistics({
  summary,
  protocol,
  size,
  showsBest = false,
}: SetStatisticsProps): ReactElement {
  const { t } = useTranslation();
  const { formatParts } = useMetricFormat();
  const { metric, best, mean, bestNMean, dropOffPercent } = summary;
  return (
    <StatisticRow>
      {showsBest && (
        <Statistic size={size} label={t('history.sets.best')} {...formatParts(metric, best)} />
      )}
      <Statistic size={size} label={t('history.sets.mean')} {...formatParts(metric, mean)} />
      {protocol.bestN !== null && (
        <Statistic
          size={size}
          label={t('history.sets.bestN', { count: protocol.bestN })}
          {...formatParts(metric, bestNMean)}
        />
      )}
      {protocol.showDropOff && (
        <Statistic
          size={size}
          label={t('history.sets.fatigueIndex')}
          value={dropOffPercent?.toFixed(1) ?? t('metrics.missingValue')}
          unit={dropOffPercent === null ? undefined : t('metrics.unit.percent')}
        />
      )}
    </StatisticRow>
  );
}
