import { Measurement, Text } from '@airmark/ui';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

type DayTileProps = { timeMs: number };

export function DayTile({ timeMs }: DayTileProps): ReactElement {
  return (
    <View className="min-w-9 items-center gap-0.5 py-1">
      <Measurement value={format(timeMs, 'd')} />
      <Text variant="overline" color="muted" maxFontSizeMultiplier={1.2}>
        {format(timeMs, 'EEE')}
      </Text>
    </View>
  );
}
