import {
  Card,
  ProgressBar,
  Spinner,
  Statistic,
  StatisticRow,
  StatusView,
  Text,
  Tile,
} from '@airmark/ui';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ExportScope } from '@/application/export/exportSource';

import type { ExportPreview } from '../useExportPreview';

const TOTAL_NAMES = ['jumpCount', 'athleteCount', 'sessionCount'] as const;

type ExportPreviewCardProps = { scope: ExportScope; preview: ExportPreview };

export function ExportPreviewCard({ scope, preview }: ExportPreviewCardProps): ReactElement | null {
  const { t } = useTranslation();
  if (preview.status === 'noSource') return null;
  if (preview.status === 'noJumps' || preview.status === 'noJumpsInRange') {
    return (
      <Card>
        <StatusView
          isCompact
          icon={FileSpreadsheet}
          tone="neutral"
          title={t('csvExport.empty.title')}
          message={t(`csvExport.empty.${preview.status === 'noJumps' ? scope : 'period'}`)}
        />
      </Card>
    );
  }

  const isReady = preview.status === 'ready';
  return (
    <Card variant="inverse" className="gap-4">
      <View className="flex-row items-center gap-3">
        <Tile tone="neutral" icon={isReady ? FileSpreadsheet : undefined}>
          <Spinner />
        </Tile>
        <View className="flex-1">
          <Text variant="bodyStrong">{isReady ? preview.fileName : t('csvExport.loading')}</Text>
          <Text variant="caption" color="muted">
            {t('csvExport.contents')}
          </Text>
        </View>
      </View>
      <StatisticRow>
        {TOTAL_NAMES.map(name => (
          <Statistic
            key={name}
            label={t(`csvExport.totals.${name}`)}
            value={
              isReady
                ? t('csvExport.total', { total: preview.totals[name] })
                : t('metrics.missingValue')
            }
          />
        ))}
      </StatisticRow>
      {preview.status === 'loading' && preview.fraction > 0 && (
        <ProgressBar label={t('csvExport.loading')} fraction={preview.fraction} />
      )}
    </Card>
  );
}
