import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { NavigationBar } from '@/components/NavigationBar';
import { useAuth } from '@/hooks/useAuth';
import { useCredentialSchemas } from '@/hooks/useCredentialSchemas';
import { useServerForm } from '@/hooks/useServerForm';

import { AuthForm } from './components/AuthForm';
import { EmailField, NewPasswordField } from './components/CredentialFields';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const auth = useAuth();
  const { email, newPassword } = useCredentialSchemas();
  const form = useServerForm({
    schema: z.object({ email, password: newPassword }),
    defaultValues: { email: '', password: '' },
    sendRequest: auth.signUp,
    fieldByErrorCode: { email_taken: 'email', invalid_request: 'email' },
  });

  return (
    <AuthForm
      form={form}
      header={<NavigationBar />}
      title={t('auth.signUp.title')}
      subtitle={t('auth.signUp.subtitle')}
      submitLabel={t('auth.signUp.submit')}
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        onSubmitEditing={form.submit}
      />
    </AuthForm>
  );
}
