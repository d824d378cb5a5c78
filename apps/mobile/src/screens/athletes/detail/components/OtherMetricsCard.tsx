import { Card, ListGroup, ListRow, Measurement, Statistic, useIsNarrowWindow } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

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
  const isNarrow = useIsNarrowWindow();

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

  const statistics = metrics.map(({ metric, overview }) => ({
    label: t(`history.athlete.bestLabels.${metric}`),
    captions: overview ? listCaptions(metric, overview) : [t('history.athlete.notMeasured')],
    ...formatParts(metric, overview?.best.value ?? null),
  }));

  if (isNarrow) {
    return (
      <ListGroup>
        {statistics.map(({ label, captions, value, unit }) => (
          <ListRow
            key={label}
            accessible
            title={label}
            subtitle={captions.join('\n')}
            trailing={<Measurement value={value} unit={unit} />}
          />
        ))}
      </ListGroup>
    );
  }
  return (
    <Card className="flex-row gap-3">
      {statistics.map(statistic => (
        <View key={statistic.label} className="flex-1">
          <Statistic {...statistic} />
        </View>
      ))}
    </Card>
  );
}
