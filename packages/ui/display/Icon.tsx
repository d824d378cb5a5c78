import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useThemeColors, type ColorName } from '../theme/ThemeColors';

type IconProps = { icon: LucideIcon; size?: number; color?: ColorName };

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
}: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} />
    </View>
  );
});
