import { Screen, ScreenScrollView, SectionHeader } from '@airmark/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '@/components/NavigationBar';
import { PeriodPicker } from '@/components/periods/PeriodPicker';
import { resolvePeriod, type Period } from '@/domain/periods/period';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/screens/ScreenProps';

import { ExportPreviewCard } from './components/ExportPreviewCard';
import { ShareFooter } from './components/ShareFooter';
import { SourcePicker } from './components/SourcePicker';
import { useExportPreview } from './useExportPreview';
import { useExportSource } from './useExportSource';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const selection = useExportSource(route.params);
  const [period, setPeriod] = useState<Period>({ kind: 'all' });
  const range = resolvePeriod(period, clock.now());
  const preview = useExportPreview(selection.source, selection.records, range);

  return (
    <Screen
      header={<NavigationBar dismissKind="close" title={t('csvExport.title')} />}
      footer={<ShareFooter preview={preview} />}
    >
      <ScreenScrollView>
        <SourcePicker selection={selection} />
        <SectionHeader title={t('csvExport.dates')} className="-mb-3" />
        <PeriodPicker period={period} onChange={setPeriod} />
        <ExportPreviewCard scope={selection.scope} preview={preview} />
      </ScreenScrollView>
    </Screen>
  );
}
