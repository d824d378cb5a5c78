import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '../display/Text';

/** In points at the default text size. In a narrower window a long word would break. */
const MIN_WIDTH_FOR_LARGE_TITLE = 360;

type PageTitleProps = { title: string; subtitle?: string; action?: ReactNode; className?: string };

export function PageTitle({
  title,
  subtitle,
  action,
  className = '',
}: PageTitleProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const variant = width / fontScale < MIN_WIDTH_FOR_LARGE_TITLE ? 'headline' : 'title';
  return (
    <View className={`flex-row items-center gap-3 pt-1.5 ${className}`}>
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant={variant}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}
