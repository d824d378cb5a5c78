import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { TEXT_COLOR_CLASS_NAMES, type TextColor } from './Text';

const FONT_SIZES = {
  bar: 14,
  tile: 19,
  row: 24,
  statistic: 34,
  large: 52,
  hero: 76,
  summary: 104,
  live: 148,
} as const;
const MIN_UNIT_FONT_SIZE = 12;
const UNIT_FONT_RATIO = 0.18;
// Below the font's natural line height, iOS clips the top of the digits.
const LINE_HEIGHT_RATIO = 1.2;

export type MeasurementSize = keyof typeof FONT_SIZES;

type MeasurementProps = {
  value: string;
  unit?: string;
  /** A named size, or a font size in points for a number that is fitted to its container. */
  size?: MeasurementSize | number;
  color?: TextColor;
  testID?: string;
};

export function Measurement({
  value,
  unit,
  size = 'row',
  color = 'foreground',
  testID,
}: MeasurementProps): ReactElement {
  const fontSize = typeof size === 'number' ? size : FONT_SIZES[size];
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);
  const unitFontSize = Math.max(MIN_UNIT_FONT_SIZE, fontSize * UNIT_FONT_RATIO);
  const isScalable = typeof size !== 'number' && fontSize <= FONT_SIZES.statistic;
  return (
    <NativeText
      testID={testID}
      numberOfLines={1}
      maxFontSizeMultiplier={isScalable ? 1.4 : 1}
      className={`font-measurement tabular-nums ${TEXT_COLOR_CLASS_NAMES[color]}`}
      style={{ fontSize, lineHeight, marginVertical: (fontSize - lineHeight) / 2, flexShrink: 0 }}
    >
      {value}
      {unit ? (
        <NativeText className="font-semibold text-muted" style={{ fontSize: unitFontSize }}>
          {` ${unit}`}
        </NativeText>
      ) : null}
    </NativeText>
  );
}
