import { Button, DoubleTapGuard, showToast } from '@airmark/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuth } from '@/hooks/useAuth';
import { useDescribeError } from '@/hooks/useDescribeError';

const TOAST_ID = 'resendCode';

type ResendCodeButtonProps = { email: string };

export function ResendCodeButton({ email }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const auth = useAuth();
  const describeError = useDescribeError();
  const { mutate, isPending } = useMutation({
    mutationFn: () => auth.requestPasswordReset({ email }),
    onSuccess: () =>
      showToast({
        id: TOAST_ID,
        tone: 'success',
        message: t('auth.confirmReset.resent'),
        description: t('auth.confirmReset.resentHint'),
      }),
    onError: error => showToast({ id: TOAST_ID, tone: 'danger', message: describeError(error) }),
  });

  // Each request invalidates the previous code, so a double tap must send only one.
  return (
    <DoubleTapGuard>
      <Button
        variant="link"
        size="small"
        label={t('auth.confirmReset.resend')}
        isLoading={isPending}
        onPress={mutate}
      />
    </DoubleTapGuard>
  );
}
