import { Dialog } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

type DiscardChangesDialogProps = { onDiscard: () => void; onCancel: () => void };

export function DiscardChangesDialog({
  onDiscard,
  onCancel,
}: DiscardChangesDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmAction={{ label: t('common.discard.confirm'), variant: 'danger', onPress: onDiscard }}
      cancelLabel={t('common.discard.cancel')}
      onCancel={onCancel}
    />
  );
}
