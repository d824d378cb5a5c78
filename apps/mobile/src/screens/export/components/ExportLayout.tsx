import { Screen, ScreenScrollView } from '@airmark/ui';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '@/components/NavigationBar';
import type { TimeRange } from '@/domain/periods/period';

import { useExportPreview } from '../useExportPreview';
import type { SourceSelection } from '../useExportSource';
import { ExportPreviewCard } from './ExportPreviewCard';
import { ShareFooter } from './ShareFooter';

type ExportLayoutProps = PropsWithChildren<{ selection: SourceSelection; range: TimeRange | null }>;

/** Loads the preview here, so that its progress does not render the pickers in `children`. */
export function ExportLayout({ selection, range, children }: ExportLayoutProps): ReactElement {
  const { t } = useTranslation();
  const preview = useExportPreview(selection.source, selection.records, range);
  return (
    <Screen
      header={<NavigationBar dismissKind="close" title={t('csvExport.title')} />}
      footer={<ShareFooter preview={preview} />}
    >
      <ScreenScrollView>
        {children}
        <ExportPreviewCard scope={selection.scope} preview={preview} />
      </ScreenScrollView>
    </Screen>
  );
}
