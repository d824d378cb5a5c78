import { SectionHeader } from '@airmark/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodPicker } from '@/components/periods/PeriodPicker';
import { resolvePeriod, type Period } from '@/domain/periods/period';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/screens/ScreenProps';

import { ExportLayout } from './components/ExportLayout';
import { SourcePicker } from './components/SourcePicker';
import { useExportSource } from './useExportSource';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const selection = useExportSource(route.params);
  const [period, setPeriod] = useState<Period>({ kind: 'all' });

  return (
    <ExportLayout selection={selection} range={resolvePeriod(period, clock.now())}>
      <SourcePicker selection={selection} />
      <SectionHeader title={t('csvExport.dates')} className="-mb-3" />
      <PeriodPicker period={period} onChange={setPeriod} />
    </ExportLayout>
  );
}
