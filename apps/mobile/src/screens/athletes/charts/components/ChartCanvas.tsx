import { BODY_FONT_ASSET, useThemeColors } from '@airmark/ui';
import { useFont } from '@shopify/react-native-skia';
import { format } from 'date-fns/format';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Area, CartesianChart, Line, Scatter } from 'victory-native';

import { buildTimeAxis, computeValueDomain } from '@/domain/charts/chartAxes';
import type { ChartSeries } from '@/domain/charts/chartSeries';
import { formatMetricValue, roundForDisplay, type LengthUnit } from '@/domain/metrics/units';

const AXIS_FONT_SIZE = 11;
const MAX_LABEL_SCALE = 1.5;
const TOOLTIP_CLEARANCE = 22;
/** With more points, their markers would merge into a band. */
const MAX_MARKER_COUNT = 32;

/** The members of a d3 linear scale that are in use. victory-native does not ship d3's types. */
type Scale = {
  (value: number): number;
  invert: (position: number) => number;
  range: () => number[];
};

/** Convert epoch milliseconds and display values to points from the canvas's top left corner. */
export type ChartScales = { xScale: Scale; yScale: Scale };

type ChartCanvasProps = {
  series: ChartSeries;
  units: LengthUnit;
  onScalesChange: (scales: ChartScales) => void;
};

export const ChartCanvas = memo(function ChartCanvas({
  series,
  units,
  onScalesChange,
}: ChartCanvasProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  // Skia's text does not follow the system's text size.
  const labelScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  const font = useFont(BODY_FONT_ASSET, AXIS_FONT_SIZE * labelScale);
  const { metric, firstPoint, lastPoint, allTimeBest } = series;
  const data = series.points.map(({ timeMs, value }) => ({
    timeMs,
    value: roundForDisplay(metric, value, units),
  }));
  const values = data.map(({ value }) => value);
  const timeAxis = buildTimeAxis(
    { startMs: firstPoint.timeMs, endMs: lastPoint.timeMs },
    labelScale,
  );
  const hasMarkers = data.length <= MAX_MARKER_COUNT;
  const lineColor = colors['accent-text'];
  const labelStyle = { font, labelColor: colors.muted, labelOffset: 8 };

  return (
    <CartesianChart
      data={data}
      xKey="timeMs"
      yKeys={['value']}
      domain={{ y: computeValueDomain(metric, values) }}
      padding={{ top: TOOLTIP_CLEARANCE * labelScale }}
      domainPadding={{ left: 10, right: 10 }}
      xAxis={{
        ...labelStyle,
        lineWidth: 0,
        tickValues: timeAxis.ticksMs,
        formatXLabel: timeMs => format(timeMs, t(`charts.axisPatterns.${timeAxis.precision}`)),
      }}
      yAxis={[
        {
          ...labelStyle,
          lineColor: colors.border,
          lineWidth: 1,
          tickCount: 4,
          formatYLabel: value =>
            metric === 'rsi' ? formatMetricValue(metric, value, units) : String(value),
        },
      ]}
      onScaleChange={(xScale: Scale, yScale: Scale) => onScalesChange({ xScale, yScale })}
    >
      {({ points: { value: points }, chartBounds }) => {
        const markerPoints = hasMarkers ? points : [];
        const bestPoints = points.filter(point => point.xValue === allTimeBest?.timeMs);
        return (
          <>
            <Area points={points} y0={chartBounds.bottom} color={lineColor} opacity={0.09} />
            <Line
              points={points}
              color={lineColor}
              strokeWidth={hasMarkers ? 2.5 : 1.5}
              strokeJoin="round"
            />
            <Scatter points={markerPoints} radius={5.5} color={colors.surface} />
            <Scatter
              points={markerPoints}
              radius={points.length === 1 ? 5.5 : 3.5}
              color={lineColor}
            />
            <Scatter points={bestPoints} radius={7.5} color={colors.foreground} />
            <Scatter points={bestPoints} radius={5.5} color={colors.gold} />
          </>
        );
      }}
    </CartesianChart>
  );
});
