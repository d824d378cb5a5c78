import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../display/Text';
import { MAX_ROW_FONT_SCALE } from '../lists/ListRow';
import { useIsNarrowWindow } from './useIsNarrowWindow';

type PageTitleProps = { title: string; subtitle?: string; action?: ReactNode; className?: string };

export function PageTitle({
  title,
  subtitle,
  action,
  className = '',
}: PageTitleProps): ReactElement {
  // In a narrow window a long word would break at the `title` size.
  const variant = useIsNarrowWindow() ? 'headline' : 'title';
  return (
    <View className={`flex-row items-center gap-3 pt-1.5 ${className}`}>
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant={variant}>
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
