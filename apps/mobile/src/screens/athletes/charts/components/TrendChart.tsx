import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { ChartSeries } from '@/domain/charts/chartSeries';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import { ChartCanvas, type ChartScales } from './ChartCanvas';
import { ChartTooltip } from './ChartTooltip';
import { usePointSelection } from '../usePointSelection';

function useTextAlternative({ metric, points, firstPoint, lastPoint }: ChartSeries): string {
  const { t } = useTranslation();
  const { formatText } = useMetricFormat();
  const { formatDate } = useDateLabels();
  return t('charts.textAlternative', {
    metric: t(`metrics.fullName.${metric}`),
    count: points.length,
    firstValue: formatText(metric, firstPoint.value),
    firstDate: formatDate(firstPoint.timeMs, 'day'),
    lastValue: formatText(metric, lastPoint.value),
    lastDate: formatDate(lastPoint.timeMs, 'day'),
  });
}

type TrendChartProps = { series: ChartSeries };

export function TrendChart({ series }: TrendChartProps): ReactElement {
  const { units } = useMetricFormat();
  const textAlternative = useTextAlternative(series);
  const [scales, setScales] = useState<ChartScales>();
  const { selectedPoint, selectionGesture } = usePointSelection(series, scales);

  return (
    <GestureDetector gesture={selectionGesture}>
      <View collapsable={false} testID="trend-chart" className="mt-7 h-52 grow">
        <View
          accessible
          role="img"
          aria-label={textAlternative}
          className="pointer-events-none flex-1"
        >
          <ChartCanvas series={series} units={units} onScalesChange={setScales} />
        </View>
        {selectedPoint && scales && (
          <ChartTooltip point={selectedPoint} metric={series.metric} scales={scales} />
        )}
      </View>
    </GestureDetector>
  );
}
