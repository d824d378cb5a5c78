import { Button, StatusView } from '@airmark/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/useAccount';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Until the first sync completes, an empty history may just not have been downloaded. */
export function NoSessions(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const { isFirstSync, state } = useSyncStatus();

  if (!isFirstSync) {
    return (
      <StatusView
        icon={CalendarDays}
        title={t('history.empty.title')}
        message={t('history.empty.message')}
      />
    );
  }
  if (state === 'syncing') {
    return (
      <StatusView
        isPulsing
        icon={CloudDownload}
        title={t('history.firstSync.title')}
        message={t('history.firstSync.message')}
      />
    );
  }
  return (
    <StatusView
      icon={CloudOff}
      tone="warning"
      title={t('history.firstSync.waitingTitle')}
      message={t('history.firstSync.waitingMessage')}
    >
      <Button variant="secondary" label={t('common.tryAgain')} onPress={sync.syncNow} />
    </StatusView>
  );
}
