import type { ReactElement } from 'react';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { useThemeColors } from '../theme/ThemeColors';

const PADDING = 4;

type SparklineProps = { values: readonly number[]; width: number; height: number };

export function Sparkline({ values, width, height }: SparklineProps): ReactElement | null {
  const color = useThemeColors()['accent-text'];
  if (values.length < 2) return null;

  const maxValue = Math.max(...values);
  const range = maxValue - Math.min(...values);
  const points = values.map((value, index) => ({
    cx: PADDING + (index / (values.length - 1)) * (width - 2 * PADDING),
    cy: PADDING + (range === 0 ? 0.5 : (maxValue - value) / range) * (height - 2 * PADDING),
  }));

  return (
    <Svg aria-hidden width={width} height={height}>
      <Polyline
        points={points.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle {...points.at(-1)} r={3} fill={color} />
    </Svg>
  );
}
