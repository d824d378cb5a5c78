import { Button, showToast } from '@airmark/ui';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { addWalkIn, appendToQueue } from '@/application/session/addWalkIn';
import { selectAthlete } from '@/application/session/queueOperations';
import { NAME_INPUT_PROPS } from '@/components/athletes/athleteInputProps';
import { FormSheet } from '@/components/forms/FormSheet';
import { FormTextField } from '@/components/forms/FormTextField';
import type { Athlete } from '@/domain/records/records';
import { formatAthleteName, type AthleteIdentity } from '@/domain/rosters/athleteName';
import { useAccount } from '@/hooks/useAccount';
import { useSaveOnce } from '@/hooks/useSave';

import { RosterSuggestions } from './RosterSuggestions';
import { useWalkInForm } from './useWalkInForm';

type WalkInSheetProps = { sessionId: string; initialName: string; onClose: () => void };

export function WalkInSheet({ sessionId, initialName, onClose }: WalkInSheetProps): ReactElement {
  const { t } = useTranslation();
  const { database, liveSession } = useAccount();
  const saveOnce = useSaveOnce();
  const { form, unqueuedAthletes } = useWalkInForm(sessionId, initialName);
  const { control, handleSubmit, formState } = form;
  const typedName = useWatch({ control, name: 'name' });

  function saveAndClose(write: () => void): void {
    if (saveOnce(write)) onClose();
  }

  function testWalkIn(identity: AthleteIdentity): void {
    saveAndClose(() => selectAthlete(liveSession, addWalkIn(database, sessionId, identity).id));
  }

  function queueWalkIn(identity: AthleteIdentity): void {
    saveAndClose(() => {
      const name = formatAthleteName(addWalkIn(database, sessionId, identity));
      showToast({ id: 'walkInAdded', tone: 'success', message: t('live.walkIn.added', { name }) });
    });
  }

  function testRosterAthlete(athlete: Athlete): void {
    saveAndClose(() => {
      appendToQueue(database, sessionId, athlete.id);
      selectAthlete(liveSession, athlete.id);
    });
  }

  return (
    <FormSheet
      title={t('live.walkIn.title')}
      subtitle={t('live.walkIn.subtitle')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        {...NAME_INPUT_PROPS}
        control={control}
        name="name"
        label={t('live.walkIn.name')}
        placeholder={t('live.walkIn.placeholder')}
        hint={t('live.walkIn.hint')}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void handleSubmit(queueWalkIn)()}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          className="grow px-3"
          label={t('live.walkIn.addToEnd')}
          onPress={() => void handleSubmit(queueWalkIn)()}
        />
        <Button
          className="grow px-3"
          label={t('live.walkIn.testNow')}
          onPress={() => void handleSubmit(testWalkIn)()}
        />
      </View>
      <RosterSuggestions
        athletes={unqueuedAthletes}
        query={typedName}
        onSelect={testRosterAthlete}
      />
    </FormSheet>
  );
}
