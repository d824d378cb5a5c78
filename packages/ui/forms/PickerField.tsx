import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Field, type FieldProps } from './Field';
import { getFrameClassName } from './FramedInput';

type PickerFieldProps = FieldProps & {
  value: string | null;
  placeholder: string;
  icon: LucideIcon;
  onPress: () => void;
};

/** A field whose value is chosen in a picker. */
export function PickerField({
  value,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const text = value ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={() => onPress()}
        className={getFrameClassName({
          isInvalid: Boolean(fieldProps.error),
          className: 'active:opacity-70',
        })}
      >
        <Text color={value === null ? 'muted' : 'foreground'} className="flex-1">
          {text}
        </Text>
        <Icon icon={icon} size={18} color="muted" />
      </Pressable>
    </Field>
  );
}
