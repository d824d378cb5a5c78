import { Dialog, showToast, TextField } from '@airmark/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { foldText } from '@/domain/text/foldText';
import { useSaveOnce } from '@/hooks/useSave';

type TypedDeleteDialogProps = {
  recordType: 'roster' | 'athlete';
  name: string;
  /** States what else is deleted. Undefined while that is being counted. */
  message: string | undefined;
  isInOpenSession: boolean;
  /** Performs the local write, which may throw. */
  onDelete: () => void;
  onClose: () => void;
};

/** Deletes a record once the coach has typed the confirmation word, unless it is being tested. */
export function TypedDeleteDialog({
  recordType,
  name,
  message,
  isInOpenSession,
  onDelete,
  onClose,
}: TypedDeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  const saveOnce = useSaveOnce();
  const [typedText, setTypedText] = useState('');
  const word = t('rosters.deletion.word');
  const isConfirmed = message !== undefined && foldText(typedText) === foldText(word);

  function deleteRecord(): void {
    if (!isConfirmed || !saveOnce(onDelete)) return;
    onClose();
    showToast({ id: 'recordDeleted', message: t('rosters.deletion.done', { name }) });
  }

  if (isInOpenSession) {
    return (
      <Dialog
        title={t('rosters.deletion.blockedTitle', { name })}
        message={t(`rosters.deletion.${recordType}.blocked`)}
        cancelLabel={t('common.close')}
        onCancel={onClose}
      />
    );
  }
  return (
    <Dialog
      title={t('rosters.deletion.title', { name })}
      message={message ?? t('rosters.deletion.counting')}
      confirmAction={{
        label: t(`rosters.deletion.${recordType}.action`),
        variant: 'danger',
        isDisabled: !isConfirmed,
        onPress: deleteRecord,
      }}
      onCancel={onClose}
    >
      <TextField
        label={t('rosters.deletion.prompt', { word })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={deleteRecord}
      />
    </Dialog>
  );
}
