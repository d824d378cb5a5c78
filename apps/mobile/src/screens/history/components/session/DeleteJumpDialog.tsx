import { Dialog } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Jump } from '@/domain/records/records';
import { useAccount } from '@/hooks/useAccount';
import { useMetricFormat } from '@/hooks/useMetricFormat';
import { useSaveOnce } from '@/hooks/useSave';

type DeleteJumpDialogProps = { jump: Jump; onClose: () => void };

export function DeleteJumpDialog({ jump, onClose }: DeleteJumpDialogProps): ReactElement {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { formatText } = useMetricFormat();
  const saveOnce = useSaveOnce();

  function deleteJump(): void {
    if (saveOnce(() => database.jumps.delete(jump.id))) onClose();
  }

  return (
    <Dialog
      title={t('history.sets.deleteJumpTitle', { index: jump.index })}
      message={t('history.sets.deleteJumpMessage', { height: formatText('height', jump.heightCm) })}
      confirmAction={{
        label: t('common.delete'),
        variant: 'danger',
        onPress: deleteJump,
      }}
      onCancel={onClose}
    />
  );
}
