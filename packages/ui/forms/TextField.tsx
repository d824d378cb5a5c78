import type { ReactElement } from 'react';

import { Field, type FieldProps } from './Field';
import { FramedInput, type FramedInputProps } from './FramedInput';

export type TextFieldProps = FieldProps & FramedInputProps;

export function TextField({
  label,
  labelAction,
  hint,
  error,
  className,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} labelAction={labelAction} hint={hint} error={error} className={className}>
      <FramedInput aria-label={label} isInvalid={Boolean(error)} {...inputProps} />
    </Field>
  );
}
