import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Measurement, type MeasurementSize } from './Measurement';
import { Text } from './Text';

type StatisticProps = {
  label: string;
  value: string;
  unit?: string;
  size?: MeasurementSize;
  captions?: string[];
};

export function Statistic({
  label,
  value,
  unit,
  size = 'statistic',
  captions = [],
}: StatisticProps): ReactElement {
  const accessibleName = [`${label}: ${value} ${unit ?? ''}`.trim(), ...captions].join(', ');
  return (
    <View accessible role="group" aria-label={accessibleName} className="max-w-full grow gap-0.5">
      <Text variant="overline" color="muted" maxFontSizeMultiplier={1.2} className="mb-0.5">
        {label}
      </Text>
      <Measurement value={value} unit={unit} size={size} />
      {captions.map(caption => (
        <Text key={caption} variant="caption" color="muted">
          {caption}
        </Text>
      ))}
    </View>
  );
}

/** Lays out statistics side by side, and wraps them when the text is large. */
export function StatisticRow({ children }: PropsWithChildren): ReactElement {
  return <View className="flex-row flex-wrap gap-x-2 gap-y-3">{children}</View>;
}
