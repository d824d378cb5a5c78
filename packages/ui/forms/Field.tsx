import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../display/Text';
import { FieldError } from './FieldError';

export type FieldProps = {
  label: string;
  /** A link at the end of the label's line. */
  labelAction?: ReactNode;
  hint?: string;
  error?: string;
  className?: string;
  children?: ReactNode;
};

/** A label above a control, with its hint or error below. */
export function Field({
  label,
  labelAction,
  hint,
  error,
  className = '',
  children,
}: FieldProps): ReactElement {
  return (
    <View className={`gap-2 ${className}`}>
      <View className="flex-row flex-wrap items-center justify-between pl-1">
        <Text variant="overline" color="muted">
          {label}
        </Text>
        {labelAction ? <View className="-my-2">{labelAction}</View> : null}
      </View>
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" color="muted" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
