import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createVariants } from '../theme/variants';
import { Input, type InputProps } from './Input';

export const getFrameClassName = createVariants({
  base: 'min-h-13 flex-row items-center gap-2.5 rounded-field border border-border bg-surface px-4',
  variants: {
    isFocused: { true: 'border-accent-text' },
    isInvalid: { true: 'border-danger' },
  },
});

export type FramedInputProps = InputProps & {
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function FramedInput({
  isInvalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: FramedInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const heightClassName = inputProps.multiline ? 'max-h-56 min-h-32 py-3.5' : 'min-h-12.5';
  return (
    <View className={getFrameClassName({ isFocused, isInvalid })}>
      {leading}
      <Input
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        {...inputProps}
        className={`min-w-0 flex-1 px-0 font-medium text-body text-foreground ${heightClassName}`}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}
