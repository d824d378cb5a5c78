import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/forms/FormTextField';
import { NavigationBar } from '@/components/NavigationBar';
import { useAuth } from '@/hooks/useAuth';
import { useCredentialSchemas } from '@/hooks/useCredentialSchemas';
import { useServerForm } from '@/hooks/useServerForm';

import { AuthForm } from './AuthForm';
import { NewPasswordField } from './CredentialFields';
import { ResendCodeButton } from './ResendCodeButton';

type ConfirmResetFormProps = { email: string };

export function ConfirmResetForm({ email }: ConfirmResetFormProps): ReactElement {
  const { t } = useTranslation();
  const auth = useAuth();
  const { code, newPassword } = useCredentialSchemas();
  const form = useServerForm({
    schema: z.object({ code, newPassword }),
    defaultValues: { code: '', newPassword: '' },
    sendRequest: values => auth.confirmPasswordReset({ email, ...values }),
    fieldByErrorCode: { reset_code_invalid: 'code' },
  });

  return (
    <AuthForm
      form={form}
      header={<NavigationBar />}
      title={t('auth.confirmReset.title')}
      subtitle={t('auth.confirmReset.subtitle', { email })}
      submitLabel={t('auth.confirmReset.submit')}
    >
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.confirmReset.code')}
        labelAction={<ResendCodeButton email={email} />}
        placeholder={t('auth.confirmReset.codePlaceholder')}
        inputMode="numeric"
        autoComplete="one-time-code"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={form.submit} />
    </AuthForm>
  );
}
