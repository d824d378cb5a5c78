import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useThemeColors, type ColorName } from '../theme/ThemeColors';

type StatusDotProps = { color: ColorName };

export function StatusDot({ color }: StatusDotProps): ReactElement {
  const colors = useThemeColors();
  return <View className="size-2 rounded-full" style={{ backgroundColor: colors[color] }} />;
}
