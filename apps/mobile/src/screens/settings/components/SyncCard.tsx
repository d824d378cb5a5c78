import { Badge, ListGroup, ListRow, ProgressBar, Spinner, Text, Tile } from '@airmark/ui';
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
  const { icon, tone, title, detail } = useSyncSummary(status);
  const { progress, pendingCount } = status;
  const pushedCount = progress?.pushedCount ?? 0;

  return (
    <View className="gap-2.5 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <Tile tone={tone} icon={progress ? undefined : icon}>
          {progress && <Spinner />}
        </Tile>
        <View className="flex-1 flex-row flex-wrap items-center gap-x-1">
          <View accessible className="shrink grow basis-36">
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          </View>
          <Pressable
            role="button"
            onPress={sync.syncNow}
            className="min-h-11 justify-center active:opacity-70"
          >
            <Badge tone="accent" label={t('settings.sync.syncNow')} />
          </Pressable>
        </View>
      </View>
      {/* A push of one page shows no bar, so that changing a setting does not move the rows. */}
      {pushedCount > 0 && pendingCount > 0 && (
        <ProgressBar
          label={t('settings.sync.progress')}
          fraction={pushedCount / (pushedCount + pendingCount)}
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
