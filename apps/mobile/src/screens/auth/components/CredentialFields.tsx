import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  EMAIL_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from '@/components/forms/credentialInputProps';
import { FormTextField } from '@/components/forms/FormTextField';

type CredentialFieldProps<Input extends FieldValues, Output> = Pick<
  ComponentProps<typeof FormTextField<Input, Output>>,
  'control' | 'name' | 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
> & { label?: string };

export function EmailField<Input extends FieldValues, Output>(
  props: CredentialFieldProps<Input, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...EMAIL_INPUT_PROPS}
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      {...props}
    />
  );
}

export function NewPasswordField<Input extends FieldValues, Output>(
  props: CredentialFieldProps<Input, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...NEW_PASSWORD_INPUT_PROPS}
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint')}
      returnKeyType="go"
      {...props}
    />
  );
}
