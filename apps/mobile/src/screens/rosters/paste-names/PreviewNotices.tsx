import { Banner } from '@airmark/ui';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IgnoredColumn } from '@/domain/rosters/parseAthleteList';

import { formatExcerpt } from './formatExcerpt';

const MAX_NAMED_COLUMN_COUNT = 20;
const MAX_COLUMN_LABEL_LENGTH = 24;

type PreviewNoticesProps = { unreadableCount: number; ignoredColumns: IgnoredColumn[] };

export function PreviewNotices({
  unreadableCount,
  ignoredColumns,
}: PreviewNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  if (unreadableCount === 0 && ignoredColumns.length === 0) return null;

  function formatColumn({ columnNumber, header, sample }: IgnoredColumn): string {
    const label = formatExcerpt(header || sample, MAX_COLUMN_LABEL_LENGTH);
    return header ? label : t('rosters.preview.unnamedColumn', { columnNumber, sample: label });
  }

  const columnLabels = ignoredColumns.slice(0, MAX_NAMED_COLUMN_COUNT).map(formatColumn);
  const remainingCount = ignoredColumns.length - columnLabels.length;
  if (remainingCount > 0)
    columnLabels.push(t('rosters.preview.moreColumns', { count: remainingCount }));

  return (
    <View className="gap-2 pb-3">
      {unreadableCount > 0 && (
        <Banner message={t('rosters.preview.unreadable', { count: unreadableCount })} />
      )}
      {columnLabels.length > 0 && (
        <Banner
          tone="neutral"
          icon={Columns3}
          message={t('rosters.preview.ignoredColumns', { columns: columnLabels.join(', ') })}
        />
      )}
    </View>
  );
}
