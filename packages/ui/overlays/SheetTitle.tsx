import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../display/Text';
import { MAX_ROW_FONT_SCALE } from '../lists/ListRow';

export type SheetTitleProps = { title: string; subtitle?: string; action?: ReactNode };

export function SheetTitle({ title, subtitle, action }: SheetTitleProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}
