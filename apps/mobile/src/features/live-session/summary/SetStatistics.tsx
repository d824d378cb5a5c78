import { Statistic, StatisticRow } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SetSummary } from '@/domain/metrics/setSummary';
import type { Protocol } from '@/domain/protocols/protocol';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import { useLiveLayout } from '../useLiveLayout';

type SetStatisticsProps = { summary: SetSummary; protocol: Protocol };

/** A figure that needs more jumps than the set has shows a dash. */
export function SetStatistics({ summary, protocol }: SetStatisticsProps): ReactElement {
  const { t } = useTranslation();
  const { formatParts } = useMetricFormat();
  const { statisticSize } = useLiveLayout();
  const { metric, mean, bestNMean, dropOffPercent } = summary;
  return (
    <StatisticRow>
      <Statistic
        label={t('live.summary.mean')}
        size={statisticSize}
        {...formatParts(metric, mean)}
      />
      {protocol.bestN !== null && (
        <Statistic
          label={t('live.summary.bestN', { bestN: protocol.bestN })}
          size={statisticSize}
          {...formatParts(metric, bestNMean)}
        />
      )}
      {protocol.showDropOff && (
        <Statistic
          label={t('live.summary.fatigueIndex')}
          size={statisticSize}
          value={dropOffPercent?.toFixed(1) ?? t('metrics.missingValue')}
          unit={dropOffPercent === null ? undefined : t('metrics.unit.percent')}
        />
      )}
    </StatisticRow>
  );
}
