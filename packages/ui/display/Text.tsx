import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { VariantProps } from 'tailwind-variants';

import { createVariants } from '../theme/variants';

export const TEXT_COLOR_CLASS_NAMES = {
  foreground: 'text-foreground',
  background: 'text-background',
  muted: 'text-muted',
  'accent-foreground': 'text-accent-foreground',
  'accent-text': 'text-accent-text',
  success: 'text-success',
  danger: 'text-danger',
  warning: 'text-warning',
  'personal-best': 'text-personal-best',
} as const;

export type TextColor = keyof typeof TEXT_COLOR_CLASS_NAMES;

const getTextClassName = createVariants({
  variants: {
    variant: {
      display: 'font-bold text-display leading-16 tracking-tight',
      title: 'font-bold text-title leading-9.5 tracking-tight',
      headline: 'font-bold text-headline leading-8.5 tracking-tight',
      heading: 'font-bold text-heading leading-7 tracking-tight',
      subheading: 'font-semibold text-subheading leading-5.5',
      button: 'font-semibold text-button leading-5',
      body: 'font-medium text-body leading-5',
      bodyStrong: 'font-semibold text-body leading-5',
      caption: 'font-medium text-caption leading-4.5',
      captionStrong: 'font-semibold text-caption leading-4.5',
      overline: 'font-semibold text-overline leading-4 tracking-wider uppercase',
      footnote: 'font-semibold text-overline leading-4',
    },
    color: TEXT_COLOR_CLASS_NAMES,
  },
});

type TextProps = NativeTextProps & VariantProps<typeof getTextClassName>;

const LARGE_VARIANTS = new Set(['display', 'title', 'headline', 'heading']);

export function Text({
  variant = 'body',
  color = 'foreground',
  className,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={LARGE_VARIANTS.has(variant) ? 1.4 : 2}
      className={getTextClassName({ variant, color, className })}
      {...props}
    />
  );
}
