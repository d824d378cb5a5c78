import { Banner, Button, ProgressBar, Text } from '@airmark/ui';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCsvExport } from './useCsvExport';
import type { ExportPreview } from './useExportPreview';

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
      {state.status === 'writing' && state.writtenRowCount > 0 && (
        <View className="gap-2 px-1 pb-1">
          <Text variant="caption" color="muted" className="text-center">
            {t('csvExport.progress', {
              writtenCount: state.writtenRowCount,
              totalCount: state.rowCount,
            })}
          </Text>
          <ProgressBar
            label={t('csvExport.writing')}
            fraction={Math.min(1, state.writtenRowCount / state.rowCount)}
          />
        </View>
      )}
      <Button
        icon={Share}
        label={t('csvExport.share')}
        isDisabled={preview.status !== 'ready'}
        isLoading={state.status === 'writing' || state.status === 'sharing'}
        onPress={() => {
          if (preview.status === 'ready') void shareCsv(preview.request);
        }}
      />
    </>
  );
}
