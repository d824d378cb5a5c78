import type { LucideIcon } from 'lucide-react-native';
import { use, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Spinner } from '../feedback/Spinner';
import { createVariants } from '../theme/variants';
import { TapHandlerContext } from './DoubleTapGuard';

const CONTENT_COLORS = {
  primary: 'accent-foreground',
  secondary: 'foreground',
  surface: 'foreground',
  soft: 'accent-text',
  danger: 'background',
  link: 'accent-text',
  plain: 'muted',
} as const;

const getButtonClassName = createVariants({
  base: 'flex-row items-center justify-center rounded-full active:opacity-70',
  variants: {
    size: {
      large: 'min-h-14 min-w-14 gap-2 px-5 py-2',
      medium: 'min-h-12 min-w-12 gap-2 px-3.5 py-1',
      small: 'min-h-11 min-w-11 gap-1.5 px-4 py-1',
    },
    variant: {
      primary: 'bg-accent',
      secondary: 'bg-inset',
      surface: 'bg-surface',
      soft: 'bg-accent-soft',
      danger: 'bg-danger',
      link: 'px-1',
      plain: 'px-1',
    },
    isIconOnly: { true: 'px-0' },
    isDisabled: { true: 'opacity-40' },
  },
});

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'large' | 'medium' | 'small';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Hides `label`, which remains the accessible name. */
  isIconOnly?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Inside a `DoubleTapGuard`, a tap on this button does not block the next tap. */
  isRepeatable?: boolean;
  accessibilityLabel?: string;
  numberOfLines?: number;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  isIconOnly = false,
  isDisabled = false,
  isLoading = false,
  isRepeatable = false,
  accessibilityLabel = label,
  numberOfLines = 2,
  className,
}: ButtonProps): ReactElement {
  const handleTap = use(TapHandlerContext);
  const color = CONTENT_COLORS[variant];
  const iconSize = isIconOnly ? 21 : 18;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => handleTap(onPress, isRepeatable)}
      className={getButtonClassName({ variant, size, isIconOnly, isDisabled, className })}
    >
      {isLoading && <Spinner color={color} />}
      {!isLoading && icon && <Icon icon={icon} size={iconSize} color={color} />}
      {!isIconOnly && (
        <Text
          variant={size === 'small' ? 'bodyStrong' : 'button'}
          color={color}
          numberOfLines={numberOfLines}
          maxFontSizeMultiplier={1.5}
          className="shrink text-center"
        >
          {label}
        </Text>
      )}
      {trailingIcon && <Icon icon={trailingIcon} size={iconSize} color={color} />}
    </Pressable>
  );
}

type IconButtonProps = ButtonProps & { icon: LucideIcon };

/** The round button of headers and rows. */
export function IconButton(props: IconButtonProps): ReactElement {
  return <Button variant="surface" size="small" isIconOnly {...props} />;
}
