import { Dialog } from '@airmark/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuth } from '@/hooks/useAuth';
import { useOpenSession } from '@/hooks/useOpenSession';
import { useSaveOnce } from '@/hooks/useSave';
import { useSyncStatus } from '@/hooks/useSyncStatus';

type SignOutDialogProps = { onClose: () => void };

export function SignOutDialog({ onClose }: SignOutDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const auth = useAuth();
  const openSession = useOpenSession();
  const { pendingCount, failedRecords } = useSyncStatus();
  const saveOnce = useSaveOnce();
  const unsyncedCount = pendingCount + failedRecords.length;

  function showLiveSession(): void {
    onClose();
    navigation.navigate('LiveSession');
  }

  if (openSession) {
    return (
      <Dialog
        title={t('settings.signOut.openSessionTitle')}
        message={t('settings.signOut.openSessionMessage')}
        confirmAction={{ label: t('settings.signOut.goToSession'), onPress: showLiveSession }}
        onCancel={onClose}
      />
    );
  }
  return (
    <Dialog
      title={t('settings.signOut.title')}
      message={
        unsyncedCount > 0
          ? t('settings.signOut.unsyncedMessage', { count: unsyncedCount })
          : t('settings.signOut.syncedMessage')
      }
      confirmAction={{
        label: t('settings.signOut.confirm'),
        onPress: () => saveOnce(auth.signOut),
      }}
      onCancel={onClose}
    />
  );
}
