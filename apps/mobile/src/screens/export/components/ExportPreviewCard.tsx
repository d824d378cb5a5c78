import {
  Card,
  MAX_ROW_FONT_SCALE,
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

type EmptyCardProps = { title: string; message: string };

function EmptyCard({ title, message }: EmptyCardProps): ReactElement {
  return (
    <Card>
      <StatusView isCompact icon={FileSpreadsheet} tone="neutral" title={title} message={message} />
    </Card>
  );
}

type ExportPreviewCardProps = { scope: ExportScope; preview: ExportPreview };

export function ExportPreviewCard({ scope, preview }: ExportPreviewCardProps): ReactElement {
  const { t } = useTranslation();
  if (preview.status === 'noSource') {
    return (
      <EmptyCard
        title={t('csvExport.unselected.title')}
        message={t('csvExport.unselected.message')}
      />
    );
  }
  if (preview.status === 'noJumps' || preview.status === 'noJumpsInRange') {
    return (
      <EmptyCard
        title={t('csvExport.empty.title')}
        message={t(`csvExport.empty.${preview.status === 'noJumps' ? scope : 'period'}`)}
      />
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
          <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
            {isReady ? preview.fileName : t('csvExport.loading')}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}>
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
