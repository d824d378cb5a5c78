import { Button, IconButton } from '@airmark/ui';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/FormSheet';
import type { Athlete } from '@/domain/records/records';
import {
  hasSameScope,
  upsertTarget,
  type TargetRule,
  type TargetScope,
} from '@/domain/targets/targets';
import { useSaveOnce } from '@/hooks/useSave';

import { TargetFields } from './TargetFields';
import { useTargetForm } from './useTargetForm';

export type TargetEditorProps = {
  targets: readonly TargetRule[];
  athletes: readonly Athlete[];
  /** Receives the whole new list. It throws if saving fails. */
  onChange: (targets: TargetRule[]) => void;
  onClose: () => void;
};

type TargetFormSheetProps = TargetEditorProps & {
  /** The target to edit, or the initial scope of a new one. */
  subject: TargetRule | TargetScope;
};

export function TargetFormSheet({
  subject,
  targets,
  athletes,
  onChange,
  onClose,
}: TargetFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveOnce = useSaveOnce();
  const editedTarget = 'value' in subject ? subject : undefined;
  const otherTargets = targets.filter(
    target => !(editedTarget && hasSameScope(target, editedTarget)),
  );
  const { control, handleSubmit, formState } = useTargetForm(subject, editedTarget);

  function saveTargets(changedTargets: TargetRule[]): void {
    if (saveOnce(() => onChange(changedTargets))) onClose();
  }

  function submitForm(): void {
    void handleSubmit(target => saveTargets(upsertTarget(otherTargets, target)))();
  }

  return (
    <FormSheet
      title={t(editedTarget ? 'targets.edit' : 'targets.add')}
      action={
        editedTarget && (
          <IconButton
            icon={Trash}
            label={t('targets.remove')}
            onPress={() => saveTargets(otherTargets)}
          />
        )
      }
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <TargetFields
        control={control}
        athletes={athletes}
        otherTargets={otherTargets}
        onSubmit={submitForm}
      />
      <Button label={t('targets.save')} onPress={submitForm} />
    </FormSheet>
  );
}
