import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../display/Text';
import { MAX_ROW_FONT_SCALE } from './ListRow';

type SectionHeaderProps = { title: string; action?: ReactNode; className?: string };

export function SectionHeader({ title, action, className = '' }: SectionHeaderProps): ReactElement {
  return (
    <View className={`flex-row items-center justify-between gap-2 pl-1 ${className}`}>
      <Text
        role="heading"
        variant="overline"
        color="muted"
        maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
        className="shrink py-2"
      >
        {title}
      </Text>
      {action}
    </View>
  );
}
