import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { NavigationBar } from '@/components/NavigationBar';
import { useAuth } from '@/hooks/useAuth';
import { useCredentialSchemas } from '@/hooks/useCredentialSchemas';
import { useServerForm } from '@/hooks/useServerForm';

import { AuthForm } from './AuthForm';
import { EmailField } from './CredentialFields';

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
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </AuthForm>
  );
}
