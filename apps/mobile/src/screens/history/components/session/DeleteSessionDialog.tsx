import { Dialog, showToast } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import { useLiveSessionState } from '@/hooks/useLiveSessionState';
import { useSaveOnce } from '@/hooks/useSave';

type DeleteSessionDialogProps = { sessionId: string; jumpCount: number; onClose: () => void };

export function DeleteSessionDialog({
  sessionId,
  jumpCount,
  onClose,
}: DeleteSessionDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useAccount();
  const saveOnce = useSaveOnce();
  const isOpen = useLiveSessionState(state => state.sessionId === sessionId);

  function deleteSession(): void {
    if (!saveOnce(() => database.sessions.delete(sessionId))) return;
    showToast({ id: 'sessionDeleted', message: t('history.session.deleted') });
    navigation.goBack();
  }

  if (isOpen) {
    return (
      <Dialog
        title={t('history.session.openTitle')}
        message={t('history.session.openMessage')}
        cancelLabel={t('common.close')}
        onCancel={onClose}
      />
    );
  }
  return (
    <Dialog
      title={t('history.session.deleteTitle')}
      message={jumpCount > 0 ? t('history.session.deleteMessage', { count: jumpCount }) : undefined}
      confirmAction={{
        label: t('common.delete'),
        variant: 'danger',
        onPress: deleteSession,
      }}
      onCancel={onClose}
    />
  );
}
