import { Button, IconButton, Screen, ScreenScrollView, showToast } from '@airmark/ui';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeleteAthleteDialog } from '@/components/athletes/DeleteAthleteDialog';
import { FormExitGuard } from '@/components/forms/FormExitGuard';
import { NavigationBar } from '@/components/NavigationBar';
import { formatLocalDate } from '@/domain/periods/localDate';
import type { Athlete } from '@/domain/records/records';
import {
  createAthleteFormSchema,
  toAthleteFormValues,
  type AthleteDetails,
} from '@/domain/rosters/athleteForm';
import { formatAthleteName } from '@/domain/rosters/athleteName';
import { useAccount } from '@/hooks/useAccount';
import { useAthleteFormMessages } from '@/hooks/useAthleteFormMessages';
import { useSaveOnce } from '@/hooks/useSave';
import { useServices } from '@/hooks/useServices';

import { AthleteFields } from './AthleteFields';

type AthleteFormProps = {
  rosterId: string;
  /** Undefined for a new athlete. */
  athlete: Athlete | undefined;
  onDeleted: () => void;
};

export function AthleteForm({ rosterId, athlete, onDeleted }: AthleteFormProps): ReactElement {
  const { t } = useTranslation();
  const { athletes } = useAccount().database;
  const { clock } = useServices();
  const saveOnce = useSaveOnce();
  const messages = useAthleteFormMessages();
  const [isSaved, setIsSaved] = useState(false);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const form = useForm({
    defaultValues: toAthleteFormValues(athlete),
    resolver: zodResolver(createAthleteFormSchema(messages, formatLocalDate(clock.now()))),
  });

  function addAthlete(details: AthleteDetails): void {
    athletes.create({ ...details, rosterId });
    const message = t('athletes.form.added', { name: formatAthleteName(details) });
    showToast({ id: 'athletesAdded', tone: 'success', message });
  }

  function saveAthlete(details: AthleteDetails): void {
    const hasSaved = saveOnce(() =>
      athlete ? athletes.update(athlete.id, details) : addAthlete(details),
    );
    if (hasSaved) setIsSaved(true);
  }

  return (
    <Screen
      header={
        <NavigationBar
          dismissKind="close"
          title={t(athlete ? 'athletes.edit' : 'athletes.form.newTitle')}
          actions={
            athlete && (
              <IconButton
                icon={Trash}
                label={t('athletes.deleteNamed', { name: formatAthleteName(athlete) })}
                onPress={() => setIsConfirmingDelete(true)}
              />
            )
          }
        />
      }
      footer={
        <Button
          label={t('athletes.form.save')}
          onPress={() => void form.handleSubmit(saveAthlete)()}
        />
      }
    >
      <ScreenScrollView>
        <AthleteFields form={form} autoFocus={athlete === undefined} />
      </ScreenScrollView>
      <FormExitGuard isDirty={form.formState.isDirty} isSaved={isSaved} />
      {athlete && isConfirmingDelete && (
        <DeleteAthleteDialog
          athlete={athlete}
          onDeleted={onDeleted}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}
