import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '../theme/ThemeColors';

export function BrandMark(): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Svg width={64} height={64}>
        <Rect width={64} height={64} rx={18} fill={colors.accent} />
        <Path
          d="M15 47Q32 7 49 47"
          fill="none"
          stroke={colors['accent-foreground']}
          strokeWidth={5.5}
          strokeLinecap="round"
        />
        <Circle cx={32} cy={15.5} r={4.5} fill={colors.gold} />
      </Svg>
    </View>
  );
}
