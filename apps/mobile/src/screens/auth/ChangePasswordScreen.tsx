import { showToast } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CURRENT_PASSWORD_INPUT_PROPS } from '@/components/forms/credentialInputProps';
import { FormExitGuard } from '@/components/forms/FormExitGuard';
import { FormTextField } from '@/components/forms/FormTextField';
import { NavigationBar } from '@/components/NavigationBar';
import { useAccount } from '@/hooks/useAccount';
import { useCredentialSchemas } from '@/hooks/useCredentialSchemas';
import { useServerForm } from '@/hooks/useServerForm';

import { AuthForm } from './components/AuthForm';
import { NewPasswordField } from './components/CredentialFields';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { password, newPassword } = useCredentialSchemas();
  const form = useServerForm({
    schema: z.object({ currentPassword: password, newPassword }),
    defaultValues: { currentPassword: '', newPassword: '' },
    sendRequest: api.changePassword,
    fieldByErrorCode: { wrong_password: 'currentPassword' },
    onSuccess: () =>
      showToast({
        id: 'passwordChanged',
        tone: 'success',
        message: t('auth.changePassword.saved'),
      }),
  });

  return (
    <AuthForm
      form={form}
      header={<NavigationBar />}
      title={t('auth.changePassword.title')}
      subtitle={t('auth.changePassword.subtitle')}
      submitLabel={t('auth.changePassword.submit')}
    >
      <FormTextField
        {...CURRENT_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="currentPassword"
        label={t('auth.currentPassword')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={form.submit} />
      <FormExitGuard isDirty={form.formState.isDirty} isSaved={form.isSuccess} />
    </AuthForm>
  );
}
