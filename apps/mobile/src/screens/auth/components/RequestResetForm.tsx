import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EMAIL_INPUT_PROPS } from '@/components/forms/credentialInputProps';
import { FormTextField } from '@/components/forms/FormTextField';
import { NavigationBar } from '@/components/NavigationBar';
import { useAuth } from '@/hooks/useAuth';
import { useCredentialSchemas } from '@/hooks/useCredentialSchemas';
import { useServerForm } from '@/hooks/useServerForm';

import { AuthForm } from './AuthForm';

type RequestResetFormProps = { initialEmail: string; onSent: (email: string) => void };

export function RequestResetForm({ initialEmail, onSent }: RequestResetFormProps): ReactElement {
  const { t } = useTranslation();
  const auth = useAuth();
  const { email } = useCredentialSchemas();
  const form = useServerForm({
    schema: z.object({ email }),
    defaultValues: { email: initialEmail },
    sendRequest: auth.requestPasswordReset,
    fieldByErrorCode: { invalid_request: 'email' },
    onSuccess: values => onSent(values.email),
  });

  return (
    <AuthForm
      form={form}
      header={<NavigationBar />}
      title={t('auth.requestReset.title')}
      subtitle={t('auth.requestReset.subtitle')}
      submitLabel={t('auth.requestReset.submit')}
    >
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </AuthForm>
  );
}
