import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  EMAIL_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from '@/components/forms/credentialInputProps';
import { FormTextField } from '@/components/forms/FormTextField';
import { NavigationBar } from '@/components/NavigationBar';
import { useAuth } from '@/hooks/useAuth';
import { useCredentialSchemas } from '@/hooks/useCredentialSchemas';
import { useServerForm } from '@/hooks/useServerForm';

import { AuthForm } from './components/AuthForm';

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
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...NEW_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </AuthForm>
  );
}
