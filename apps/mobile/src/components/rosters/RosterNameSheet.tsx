import { Button } from '@airmark/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createRoster } from '@/application/rosters/createRoster';
import { FormSheet } from '@/components/forms/FormSheet';
import { FormTextField } from '@/components/forms/FormTextField';
import { MAX_NAME_LENGTH } from '@/domain/records/limits';
import type { Roster } from '@/domain/records/records';
import { createRosterFormSchema, type RosterFormValues } from '@/domain/rosters/rosterForm';
import { useAccount } from '@/hooks/useAccount';
import { useSaveOnce } from '@/hooks/useSave';
import { useServices } from '@/hooks/useServices';

type RosterNameSheetProps = {
  /** The roster to rename. Without it, the sheet creates a roster. */
  roster?: Roster;
  onClose: () => void;
  /** Called after `onClose`. */
  onSaved?: (roster: Roster) => void;
};

export function RosterNameSheet({ roster, onClose, onSaved }: RosterNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { clock } = useServices();
  const saveOnce = useSaveOnce();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: roster?.name ?? '' },
    resolver: zodResolver(
      createRosterFormSchema({
        required: t('rosters.form.nameRequired'),
        tooLong: t('athletes.errors.tooLong', { max: MAX_NAME_LENGTH }),
      }),
    ),
  });

  function saveRoster({ name }: RosterFormValues): void {
    saveOnce(() => {
      const savedRoster = roster
        ? database.rosters.update(roster.id, { name })
        : createRoster(database, clock, name);
      onClose();
      onSaved?.(savedRoster);
    });
  }

  const submitForm = (): void => void handleSubmit(saveRoster)();

  return (
    <FormSheet
      title={t(roster ? 'rosters.rename' : 'rosters.create')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('rosters.form.name')}
        placeholder={t('rosters.form.namePlaceholder')}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button label={t(roster ? 'common.save' : 'rosters.form.create')} onPress={submitForm} />
    </FormSheet>
  );
}
