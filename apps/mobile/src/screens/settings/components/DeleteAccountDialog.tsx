import { Banner, Dialog, showToast } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CURRENT_PASSWORD_INPUT_PROPS } from '@/components/forms/credentialInputProps';
import { FormTextField } from '@/components/forms/FormTextField';
import { useAccount } from '@/hooks/useAccount';
import { useAuth } from '@/hooks/useAuth';
import { useCredentialSchemas } from '@/hooks/useCredentialSchemas';
import { useServerForm } from '@/hooks/useServerForm';

type DeleteAccountDialogProps = { onClose: () => void };

export function DeleteAccountDialog({ onClose }: DeleteAccountDialogProps): ReactElement {
  const { t } = useTranslation();
  const auth = useAuth();
  const account = useAccount();
  const { password } = useCredentialSchemas();
  const form = useServerForm({
    schema: z.object({ password }),
    defaultValues: { password: '' },
    sendRequest: values => auth.deleteAccount(account, values),
    fieldByErrorCode: { wrong_password: 'password' },
    onSuccess: () =>
      showToast({
        id: 'accountDeleted',
        tone: 'success',
        message: t('settings.deleteAccount.deleted'),
      }),
  });

  function cancelDeletion(): void {
    // A request that was sent cannot be cancelled, so the dialog stays to show its result.
    if (!form.isSubmitting) onClose();
  }

  return (
    <Dialog
      title={t('settings.deleteAccount.title')}
      message={t('settings.deleteAccount.message')}
      confirmAction={{
        label: t('settings.deleteAccount.confirm'),
        variant: 'danger',
        isLoading: form.isSubmitting,
        onPress: form.submit,
      }}
      onCancel={cancelDeletion}
    >
      <FormTextField
        {...CURRENT_PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('auth.password')}
        returnKeyType="done"
      />
      {form.formError ? <Banner tone="danger" message={form.formError} /> : null}
    </Dialog>
  );
}
