import { MAX_ROW_FONT_SCALE, Statistic, Text } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChartSeries } from '@/domain/charts/chartSeries';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import { ChangeBadge } from './ChangeBadge';
import { TrendChart } from './TrendChart';

type ChartPanelProps = { series: ChartSeries };

function AllTimeBestLegend({
  series: { metric, points, allTimeBest },
}: ChartPanelProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatText } = useMetricFormat();
  const { formatDate } = useDateLabels();
  if (allTimeBest === null) return null;

  const isPlotted = points.some(point => point.sessionId === allTimeBest.sessionId);
  const label = t(allTimeBest.isPersonalBest ? 'metrics.personalBest' : 'charts.allTimeBest');
  return (
    <View className="mt-2 flex-row items-center justify-center gap-2">
      {isPlotted && <View className="size-3 rounded-full border-2 border-foreground bg-gold" />}
      <Text
        variant="caption"
        color="muted"
        maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
        className="shrink"
      >
        {`${label} ${formatText(metric, allTimeBest.value)} · ${formatDate(allTimeBest.timeMs, 'day')}`}
      </Text>
    </View>
  );
}

export function ChartPanel({ series }: ChartPanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatParts } = useMetricFormat();
  const { formatDate } = useDateLabels();
  return (
    <>
      <View className="flex-row items-start gap-3">
        <Statistic
          label={t(`charts.latest.${series.aggregate}`)}
          size="large"
          {...formatParts(series.metric, series.lastPoint.value)}
        />
        {series.points.length > 1 && (
          <View className="shrink items-end gap-1">
            <ChangeBadge series={series} />
            <Text
              variant="caption"
              color="muted"
              maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
              className="text-right"
            >
              {t('charts.since', { date: formatDate(series.firstPoint.timeMs, 'day') })}
            </Text>
          </View>
        )}
      </View>
      <TrendChart series={series} />
      <AllTimeBestLegend series={series} />
    </>
  );
}
