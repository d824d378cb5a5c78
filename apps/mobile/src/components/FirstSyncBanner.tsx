import { Banner } from '@airmark/ui';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '@/hooks/useSyncStatus';

/** Warns that the list may be incomplete until this phone has finished its first sync. */
export function FirstSyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { isFirstSync, state } = useSyncStatus();
  if (!isFirstSync) return null;
  return state === 'syncing' ? (
    <Banner tone="accent" icon={CloudDownload} message={t('rosters.firstSync.continuing')} />
  ) : (
    <Banner
      icon={CloudOff}
      title={t('rosters.firstSync.waitingTitle')}
      message={t('rosters.firstSync.waiting')}
    />
  );
}
