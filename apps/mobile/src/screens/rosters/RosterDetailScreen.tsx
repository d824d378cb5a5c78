import { Button, IconButton, Screen } from '@airmark/ui';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listRosterAthletes } from '@/application/rosters/rosterQueries';
import { NavigationBar } from '@/components/NavigationBar';
import { MissingRosterScreen } from '@/components/rosters/MissingRosterScreen';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { ScreenProps } from '@/screens/ScreenProps';

import { RosterContent } from './components/RosterContent';
import { RosterMenu, type RosterMenuStep } from './components/RosterMenu';
import { PasteNamesFlow } from './paste-names/PasteNamesFlow';

export function RosterDetailScreen({
  navigation,
  route,
}: ScreenProps<'RosterDetail'>): ReactElement {
  const { t } = useTranslation();
  const { rosterId, continuesToSetup } = route.params;
  const [menuStep, setMenuStep] = useState<RosterMenuStep>('closed');
  const [isPasting, setIsPasting] = useState(false);
  const { roster, athletes } = useLocalQuery(
    useCallback(
      (database: LocalDatabase) => ({
        roster: database.rosters.get(rosterId),
        athletes: listRosterAthletes(database, rosterId),
      }),
      [rosterId],
    ),
  );
  if (roster === undefined) return <MissingRosterScreen />;

  const hasAthletes = athletes.length > 0;
  const actions = (
    <>
      {hasAthletes && (
        <IconButton
          icon={Share}
          label={t('rosters.export')}
          onPress={() => navigation.navigate('Export', { scope: 'roster', id: rosterId })}
        />
      )}
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        onPress={() => setMenuStep('menu')}
      />
    </>
  );
  const footer = continuesToSetup && hasAthletes && (
    <Button
      label={t('rosters.detail.continueToSetup')}
      trailingIcon={ChevronRight}
      onPress={() => navigation.popTo('SessionSetup', { rosterId }, { merge: true })}
    />
  );

  return (
    <Screen header={<NavigationBar actions={actions} />} footer={footer}>
      <RosterContent roster={roster} athletes={athletes} onPasteNames={() => setIsPasting(true)} />
      <RosterMenu
        roster={roster}
        athleteCount={athletes.length}
        step={menuStep}
        onStepChange={setMenuStep}
        onDeleted={() => navigation.goBack()}
      />
      {isPasting && (
        <PasteNamesFlow
          rosterId={rosterId}
          rosterAthletes={athletes}
          onClose={() => setIsPasting(false)}
        />
      )}
    </Screen>
  );
}
