import { Button, StatusView, useIsNarrowWindow } from '@airmark/ui';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstSyncBanner } from '@/components/FirstSyncBanner';
import { useSyncStatus } from '@/hooks/useSyncStatus';

type NoRostersProps = { onCreate: () => void };

/** During a first sync the account's rosters may still arrive, so this shows its progress. */
export function NoRosters({ onCreate }: NoRostersProps): ReactElement {
  const { t } = useTranslation();
  const { isFirstSync, state, progress } = useSyncStatus();
  const isNarrow = useIsNarrowWindow();

  if (isFirstSync && state === 'syncing') {
    const count = progress?.pulledCount ?? 0;
    return (
      <StatusView
        isPulsing
        icon={CloudDownload}
        title={t('rosters.firstSync.title')}
        message={
          count === 0 ? t('rosters.firstSync.starting') : t('rosters.firstSync.progress', { count })
        }
      />
    );
  }
  return (
    <>
      <FirstSyncBanner />
      <StatusView
        isCompact={isFirstSync && isNarrow}
        icon={Users}
        title={t('rosters.empty.title')}
        message={t('rosters.empty.message')}
      >
        <Button icon={Plus} label={t('rosters.create')} onPress={onCreate} />
      </StatusView>
    </>
  );
}
