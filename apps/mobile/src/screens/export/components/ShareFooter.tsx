import { Banner, Button } from '@airmark/ui';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCsvExport } from '../useCsvExport';
import type { ExportPreview } from '../useExportPreview';

type ShareFooterProps = { preview: ExportPreview };

export function ShareFooter({ preview }: ShareFooterProps): ReactElement {
  const { t } = useTranslation();
  const { state, shareCsv } = useCsvExport();
  return (
    <>
      {state.status === 'failed' && (
        <Banner
          tone="danger"
          title={t(`csvExport.failure.${state.step}.title`)}
          message={t(`csvExport.failure.${state.step}.message`)}
        />
      )}
      <Button
        icon={Share}
        label={t('csvExport.share')}
        isDisabled={preview.status !== 'ready'}
        isLoading={state.status === 'running'}
        onPress={() => {
          if (preview.status === 'ready') void shareCsv(preview.fileName, preview.sessions);
        }}
      />
    </>
  );
}
