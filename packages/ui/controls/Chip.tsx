import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

type ChipProps = {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** Shows a chevron, for a chip that opens a picker. */
  hasMenu?: boolean;
  /** Has less padding, for chips that are stretched to share a row. */
  isCompact?: boolean;
  leading?: ReactNode;
  accessibilityLabel?: string;
};

/** A 36 pt pill inside a 44 pt touch target. */
export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  hasMenu = false,
  isCompact = false,
  leading,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const color = isSelected ? 'background' : 'foreground';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className="min-h-11 max-w-full min-w-11 shrink justify-center active:opacity-70"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full ${isCompact ? 'px-1.5' : 'px-3'} ${isSelected ? 'bg-foreground' : 'bg-surface'}`}
      >
        {leading}
        <Text
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          className="shrink"
        >
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} size={16} color={color} />}
      </View>
    </Pressable>
  );
}
