import { Card, Measurement, Sparkline, Text } from '@airmark/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useProtocolText } from '@/components/protocols/useProtocolText';
import { BaselineBadge } from '@/components/results/BaselineBadge';
import { joinCaption } from '@/components/results/joinText';
import type { PrimaryOverview } from '@/domain/history/metricOverview';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useMetricFormat } from '@/hooks/useMetricFormat';

const SPARKLINE_HEIGHT = 56;

type PrimaryMetricCardProps = { overview: PrimaryOverview };

export function PrimaryMetricCard({ overview }: PrimaryMetricCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatParts, formatText } = useMetricFormat();
  const { formatRelativeDay } = useDateLabels();
  const { getShortName } = useProtocolText();
  const [sparklineWidth, setSparklineWidth] = useState(0);
  const { metric, best, recent, trend, baseline } = overview;
  const title = joinCaption([t(`metrics.best.${metric}`), getShortName(best.result.protocol)]);
  const recentCaption = joinCaption([
    t('history.athlete.recent', { value: formatText(metric, recent.value) }),
    recent.result.protocol.id !== best.result.protocol.id && getShortName(recent.result.protocol),
    formatRelativeDay(recent.result.startedAtMs),
  ]);

  return (
    <Card variant="inverse">
      <View accessible role="group" aria-label={`${title}: ${formatText(metric, best.value)}`}>
        <Text variant="overline" color="muted">
          {title}
        </Text>
        <View className="my-3 flex-row items-center justify-between gap-5">
          <Measurement size="hero" {...formatParts(metric, best.value)} />
          <View
            className="max-w-56 flex-1"
            onLayout={event => setSparklineWidth(event.nativeEvent.layout.width)}
          >
            <Sparkline values={trend} width={sparklineWidth} height={SPARKLINE_HEIGHT} />
          </View>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="caption" color="muted" className="shrink">
          {recentCaption}
        </Text>
        {baseline && <BaselineBadge baseline={baseline} />}
      </View>
    </Card>
  );
}
