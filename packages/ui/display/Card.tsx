import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { ThemeScope } from '../theme/ThemeColors';
import { createVariants } from '../theme/variants';

const getCardClassName = createVariants({
  variants: {
    variant: {
      surface: 'rounded-card bg-surface p-4.5 shadow-surface',
      inverse: 'rounded-hero bg-inverse p-5',
    },
  },
});

type CardProps = ViewProps & { variant?: 'surface' | 'inverse' };

export function Card({
  variant = 'surface',
  className,
  children,
  ...props
}: CardProps): ReactElement {
  return (
    <View className={getCardClassName({ variant, className })} {...props}>
      {variant === 'inverse' ? <ThemeScope theme="dark">{children}</ThemeScope> : children}
    </View>
  );
}
