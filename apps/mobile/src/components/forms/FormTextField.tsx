import { PasswordField, TextField, type TextFieldProps } from '@airmark/ui';
import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

type FormTextFieldProps<Input extends FieldValues, Output> = TextFieldProps & {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  isPassword?: boolean;
};

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  isPassword = false,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): ReactElement {
  const Component = isPassword ? PasswordField : TextField;
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Component
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...fieldProps}
        />
      )}
    />
  );
}
