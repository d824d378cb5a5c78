import { StatusView } from '@airmark/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncBanner } from '@/components/FirstSyncBanner';
import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Until the first sync completes, an empty history may just not have been downloaded. */
export function NoSessions(): ReactElement {
  const { t } = useTranslation();
  const { isFirstSync, state } = useSyncStatus();

  if (isFirstSync && state === 'syncing') {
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
    <>
      <FirstSyncBanner />
      <StatusView
        icon={CalendarDays}
        title={t('history.empty.title')}
        message={t('history.empty.message')}
      />
    </>
  );
}
