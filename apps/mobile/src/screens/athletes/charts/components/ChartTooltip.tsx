import { Measurement, Text, useThemeColors } from '@airmark/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import type { ChartPoint } from '@/domain/charts/chartSeries';
import type { Metric } from '@/domain/metrics/metric';
import { roundForDisplay } from '@/domain/metrics/units';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import type { ChartScales } from './ChartCanvas';

type ChartTooltipProps = { point: ChartPoint; metric: Metric; scales: ChartScales };

/** Drawn over the canvas, so that moving it does not redraw the chart. */
export function ChartTooltip({
  point,
  metric,
  scales: { xScale, yScale },
}: ChartTooltipProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { units, formatText } = useMetricFormat();
  const { formatDate } = useDateLabels();
  const [width, setWidth] = useState(0);
  const x = xScale(point.timeMs);
  const y = yScale(roundForDisplay(metric, point.value, units));
  const plotRight = Math.max(...xScale.range());
  const plotBottom = Math.max(...yScale.range());
  const translateX = Math.max(0, Math.min(x - width / 2, plotRight - width));

  return (
    <View className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Line x1={x} x2={x} y1={0} y2={plotBottom} stroke={colors.muted} strokeDasharray={[2, 4]} />
        <Circle cx={x} cy={y} r={9} fill="none" stroke={colors['accent-text']} strokeWidth={2} />
      </Svg>
      <View
        className="absolute -top-6 left-0 items-center rounded-tile bg-foreground px-3 py-1.5"
        style={{ transform: [{ translateX }], opacity: width === 0 ? 0 : 1 }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
      >
        <Measurement value={formatText(metric, point.value)} size="tile" color="background" />
        <Text variant="footnote" color="background" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {`${formatDate(point.timeMs, 'day')} · ${t('common.jumpCount', { count: point.jumpCount })}`}
        </Text>
      </View>
    </View>
  );
}
