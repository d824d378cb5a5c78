import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';

import { Icon } from '../display/Icon';
import { Text, type TextColor } from '../display/Text';

/** At a larger scale, a long word breaks between a tile and a chevron on a 360 pt phone. */
export const MAX_ROW_FONT_SCALE = 1.5;

const ROW_CLASS_NAME = 'min-h-14.5 flex-row items-center gap-3 px-4 py-2';

type ListRowProps = AccessibilityProps & {
  /** A string, or a `Text` element with its own style. */
  title: string | ReactElement;
  titleColor?: TextColor;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A separate control after the row, such as a menu button. */
  action?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  action,
  hasChevron = false,
  onPress,
  onLongPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        {typeof title === 'string' ? (
          <Text
            variant="bodyStrong"
            color={titleColor}
            numberOfLines={4}
            maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
          >
            {title}
          </Text>
        ) : (
          title
        )}
        {subtitle ? (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="muted" />}
    </>
  );
  const className = action ? `${ROW_CLASS_NAME} flex-1` : ROW_CLASS_NAME;
  const row = onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      onLongPress={onLongPress}
      className={`${className} active:opacity-60`}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  ) : (
    <View className={className} {...accessibilityProps}>
      {content}
    </View>
  );
  if (!action) return row;
  return (
    <View className="flex-row items-center">
      {row}
      <View className="-ml-3 pr-2">{action}</View>
    </View>
  );
}
