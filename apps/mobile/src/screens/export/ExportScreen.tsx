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
import { useExportPreview } from './components/useExportPreview';
import { useExportSource } from './components/useExportSource';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const selection = useExportSource(route.params);
  const [period, setPeriod] = useState<Period>({ kind: 'all' });
  // A session has one date, so a period could only hide it.
  const hasPeriod = selection.scope !== 'session';
  const range = hasPeriod ? resolvePeriod(period, clock.now()) : null;
  const preview = useExportPreview(selection.source, selection.records, range);

  return (
    <Screen
      header={<NavigationBar dismissKind="close" title={t('csvExport.title')} />}
      footer={<ShareFooter preview={preview} />}
    >
      <ScreenScrollView>
        <SourcePicker selection={selection} />
        {hasPeriod && (
          <>
            <SectionHeader title={t('csvExport.dates')} className="-mb-3" />
            <PeriodPicker period={period} onChange={setPeriod} />
          </>
        )}
        <ExportPreviewCard scope={selection.scope} preview={preview} />
      </ScreenScrollView>
    </Screen>
  );
}
