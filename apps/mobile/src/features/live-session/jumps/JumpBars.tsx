import { Measurement, useThemeColors } from '@airmark/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { getMetricValue, type Metric } from '@/domain/metrics/metric';
import type { Jump } from '@/domain/records/records';
import { evaluateTarget, type TargetRule } from '@/domain/targets/targets';
import { useMetricFormat } from '@/hooks/useMetricFormat';

import { TARGET_APPEARANCE } from '../targets/targetAppearance';

/** In points. A narrower bar has no room for its value. */
const MIN_LABELED_BAR_WIDTH = 29;
const MIN_LABEL_FONT_SIZE = 14;
const LABEL_SIZE_RATIO = 0.25;

type JumpBarsProps = {
  jumps: readonly Jump[];
  metric: Metric;
  targets: readonly TargetRule[];
  width: number;
  height: number;
};

/** One bar per jump, from zero. It is hidden from screen readers: the jump list says the same. */
export function JumpBars({ jumps, metric, targets, width, height }: JumpBarsProps): ReactElement {
  const colors = useThemeColors();
  const { units, formatParts } = useMetricFormat();
  const target = targets.find(candidate => candidate.metric === metric);
  const bars = jumps.flatMap(jump => {
    const value = getMetricValue(jump, metric);
    const status = target && evaluateTarget(target, jump, units)?.status;
    const color = colors[status ? TARGET_APPEARANCE[status].color : 'accent-text'];
    return value === null ? [] : { id: jump.id, value, color };
  });
  const pointsPerUnit = (height - 1) / Math.max(target?.value ?? 0, ...bars.map(bar => bar.value));
  const targetY = target && height - target.value * pointsPerUnit;
  const hasWideBars = width / bars.length >= MIN_LABELED_BAR_WIDTH;
  const labelFontSize = Math.max(
    MIN_LABEL_FONT_SIZE,
    Math.min(width / bars.length, height) * LABEL_SIZE_RATIO,
  );

  return (
    <View
      aria-hidden
      className={`flex-row items-end ${hasWideBars ? 'gap-1.5' : 'gap-0.75'}`}
      style={{ width, height }}
    >
      {bars.map(({ id, value, color }) => (
        <View
          key={id}
          className="flex-1 items-center justify-end rounded-md"
          style={{ height: value * pointsPerUnit, backgroundColor: color }}
        >
          {hasWideBars && value * pointsPerUnit >= 2 * labelFontSize && (
            <View className="pb-1.5">
              <Measurement
                value={formatParts(metric, value).value}
                size={labelFontSize}
                color="background"
              />
            </View>
          )}
        </View>
      ))}
      {targetY !== undefined && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Line
            x2={width}
            y1={targetY}
            y2={targetY}
            stroke={colors.foreground}
            strokeDasharray="3 4"
          />
        </Svg>
      )}
    </View>
  );
}
