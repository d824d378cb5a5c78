import { Card, Statistic, StatisticRow } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AthleteOverview } from '@/application/history/athleteOverview';
import { useProtocolText } from '@/components/protocols/useProtocolText';
import type { MetricOverview } from '@/domain/history/metricOverview';
import type { Metric } from '@/domain/metrics/metric';
import { COUNTERMOVEMENT } from '@/domain/protocols/defaultProtocols';
import type { Protocol } from '@/domain/protocols/protocol';
import { useMetricFormat } from '@/hooks/useMetricFormat';

type OtherMetricsCardProps = { metrics: AthleteOverview['otherMetrics'] };

export function OtherMetricsCard({ metrics }: OtherMetricsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatParts } = useMetricFormat();
  const { getShortName } = useProtocolText();

  function abbreviateProtocol(protocol: Protocol): string {
    return protocol.id === COUNTERMOVEMENT.id
      ? t('history.athlete.countermovementAbbreviation')
      : getShortName(protocol);
  }

  function listCaptions(metric: Metric, { best, recent }: MetricOverview): string[] {
    const captions = [
      abbreviateProtocol(best.result.protocol),
      t('history.athlete.recent', { value: formatParts(metric, recent.value).value }),
    ];
    const isSameProtocol = recent.result.protocol.id === best.result.protocol.id;
    return isSameProtocol
      ? captions
      : [...captions, `(${abbreviateProtocol(recent.result.protocol)})`];
  }

  return (
    <Card>
      <StatisticRow>
        {metrics.map(({ metric, overview }) => (
          <Statistic
            key={metric}
            label={t(`history.athlete.bestLabels.${metric}`)}
            captions={
              overview ? listCaptions(metric, overview) : [t('history.athlete.notMeasured')]
            }
            {...formatParts(metric, overview?.best.value ?? null)}
          />
        ))}
      </StatisticRow>
    </Card>
  );
}
