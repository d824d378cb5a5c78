import { useState, type ReactElement } from 'react';

import { listProtocols } from '@/application/protocols/protocolQueries';
import { listRosters } from '@/application/rosters/rosterQueries';
import { openLastSetup } from '@/application/session/setupChoices';
import { RosterNameSheet } from '@/components/rosters/RosterNameSheet';
import { RosterPickerSheet } from '@/components/rosters/RosterPickerSheet';
import { COUNTERMOVEMENT } from '@/domain/protocols/defaultProtocols';
import { useAccount } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { ScreenProps } from '@/screens/ScreenProps';

import { SetupForm } from './components/SetupForm';
import { SetupPrerequisite } from './components/SetupPrerequisite';

export function SessionSetupScreen({
  navigation,
  route,
}: ScreenProps<'SessionSetup'>): ReactElement {
  const { database } = useAccount();
  const [lastSetup] = useState(() => openLastSetup(database).get());
  const [protocolId, setProtocolId] = useState(route.params?.protocolId ?? lastSetup?.protocolId);
  const [sheet, setSheet] = useState<'pickRoster' | 'createRoster' | null>(null);
  const rosters = useLocalQuery(listRosters);
  const protocols = useLocalQuery(listProtocols);

  const selectedRosterId = route.params?.rosterId ?? lastSetup?.rosterId;
  const roster = rosters.find(({ id }) => id === selectedRosterId) ?? rosters[0];
  const protocol = protocols.find(({ id }) => id === protocolId) ?? COUNTERMOVEMENT;

  return (
    <>
      {roster ? (
        <SetupForm
          key={roster.id}
          roster={roster}
          protocol={protocol}
          onPressRoster={() => setSheet('pickRoster')}
          onSelectProtocol={({ id }) => setProtocolId(id)}
          onStarted={() => navigation.replace('LiveSession')}
        />
      ) : (
        <SetupPrerequisite kind="noRoster" onContinue={() => setSheet('createRoster')} />
      )}
      {sheet === 'pickRoster' && (
        <RosterPickerSheet
          rosterId={roster?.id}
          onSelect={rosterId => navigation.setParams({ rosterId })}
          onCreate={() => setSheet('createRoster')}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'createRoster' && (
        <RosterNameSheet
          onSaved={({ id: rosterId }) => {
            navigation.setParams({ rosterId });
            navigation.navigate('RosterDetail', { rosterId, continuesToSetup: true });
          }}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
