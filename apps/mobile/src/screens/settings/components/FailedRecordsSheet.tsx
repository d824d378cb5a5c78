import { Badge, Button, ListGroupItem, ListRow, ListSheet } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FailedRecord } from '@/application/sync/listFailedRecords';
import { useAccount } from '@/hooks/useAccount';

import { describeFailure } from './describeFailure';

type FailedRecordsSheetProps = { records: FailedRecord[]; onClose: () => void };

export function FailedRecordsSheet({ records, onClose }: FailedRecordsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sync } = useAccount();

  function retryRecords(): void {
    onClose();
    sync.syncNow();
  }

  return (
    <ListSheet<FailedRecord>
      title={t('settings.failed.title', { count: records.length })}
      subtitle={t('settings.failed.subtitle')}
      onClose={onClose}
      list={{
        data: records,
        keyExtractor: record => `${record.type}/${record.id}`,
        renderItem: ({ item, index }) => {
          const typeLabel = t(`settings.failed.types.${item.type}`);
          return (
            <ListGroupItem isFirst={index === 0} isLast={index === records.length - 1}>
              <ListRow
                accessible
                title={item.name || typeLabel}
                subtitle={describeFailure(t, item)}
                trailing={item.name ? <Badge label={typeLabel} /> : null}
              />
            </ListGroupItem>
          );
        },
      }}
      footer={<Button label={t('common.tryAgain')} onPress={retryRecords} />}
    />
  );
}
