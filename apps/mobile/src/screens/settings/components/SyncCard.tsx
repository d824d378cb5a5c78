import {
  Badge,
  Button,
  ListGroup,
  ListRow,
  ProgressBar,
  Spinner,
  Tile,
  useIsNarrowWindow,
} from '@airmark/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { FailedRecord } from '@/application/sync/listFailedRecords';
import type { SyncStatus } from '@/application/sync/syncStatus';
import { useAccount } from '@/hooks/useAccount';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { FailedRecordsSheet } from './FailedRecordsSheet';
import { useSyncSummary } from './useSyncSummary';

type SyncStatusRowProps = { status: SyncStatus };

function SyncStatusRow({ status }: SyncStatusRowProps): ReactElement {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const isNarrow = useIsNarrowWindow();
  const { icon, tone, title, detail } = useSyncSummary(status);
  const { progress, pendingCount } = status;
  const pushedCount = progress?.pushedCount ?? 0;

  return (
    <View className="py-1">
      <ListRow
        accessible
        title={title}
        subtitle={detail}
        leading={
          <Tile tone={tone} icon={progress ? undefined : icon}>
            {progress && <Spinner />}
          </Tile>
        }
        action={
          !isNarrow && (
            <Pressable
              role="button"
              onPress={sync.syncNow}
              className="min-h-11 justify-center pr-2 active:opacity-70"
            >
              <Badge tone="accent" label={t('settings.sync.syncNow')} />
            </Pressable>
          )
        }
      />
      {/* A push of one page shows no bar, so that changing a setting does not move the rows. */}
      {pushedCount > 0 && pendingCount > 0 && (
        <View className="px-4 pb-3">
          <ProgressBar
            label={t('settings.sync.progress')}
            fraction={pushedCount / (pushedCount + pendingCount)}
          />
        </View>
      )}
      {isNarrow && (
        <Button
          variant="soft"
          size="small"
          label={t('settings.sync.syncNow')}
          onPress={sync.syncNow}
          className="mx-4 mb-3"
        />
      )}
    </View>
  );
}

export function SyncCard(): ReactElement {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const [listedRecords, setListedRecords] = useState<FailedRecord[] | null>(null);
  const { failedRecords } = status;

  return (
    <>
      <ListGroup>
        <SyncStatusRow status={status} />
        {failedRecords.length > 0 && (
          <ListRow
            hasChevron
            title={t('settings.failed.title', { count: failedRecords.length })}
            titleColor="danger"
            onPress={() => setListedRecords(failedRecords)}
          />
        )}
      </ListGroup>
      {listedRecords && (
        <FailedRecordsSheet records={listedRecords} onClose={() => setListedRecords(null)} />
      )}
    </>
  );
}
