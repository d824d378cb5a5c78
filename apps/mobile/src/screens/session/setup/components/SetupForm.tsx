import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { openLastSetup, openRosterChoices } from '@/application/session/setupChoices';
import { startSession } from '@/application/session/startSession';
import type { Protocol } from '@/domain/protocols/protocol';
import type { Athlete, Roster } from '@/domain/records/records';
import { useAccount } from '@/hooks/useAccount';
import { useSaveOnce } from '@/hooks/useSave';

import { useSetupDraft } from '../useSetupDraft';
import { OrderList } from './OrderList';
import { PlanCard } from './PlanCard';
import { SetupFrame } from './SetupFrame';
import { SetupPrerequisite } from './SetupPrerequisite';
import { SetupSheets, type SetupSheet } from './SetupSheets';
import { StartFooter } from './StartFooter';

type SetupFormProps = {
  roster: Roster;
  protocol: Protocol;
  onPressRoster: () => void;
  onSelectProtocol: (protocol: Protocol) => void;
  onStarted: () => void;
};

export function SetupForm({
  roster,
  protocol,
  onPressRoster,
  onSelectProtocol,
  onStarted,
}: SetupFormProps): ReactElement {
  const navigation = useNavigation();
  const { database, liveSession } = useAccount();
  const saveOnce = useSaveOnce();
  const rosterId = roster.id;
  const draft = useSetupDraft(rosterId);
  const [sheet, setSheet] = useState<SetupSheet | null>(null);
  const openMoveMenu = useCallback((athlete: Athlete) => setSheet({ name: 'move', athlete }), []);
  const editTarget = useCallback(
    (athlete: Athlete) => setSheet({ name: 'personalTarget', athlete }),
    [],
  );

  function submitSetup(): void {
    const isStarted = saveOnce(() => {
      openLastSetup(database).set({ rosterId, protocolId: protocol.id });
      openRosterChoices(database, rosterId).set(draft.choices);
      const athleteIds = [...draft.selectedIds];
      startSession(liveSession, { rosterId, athleteIds, protocol, targets: draft.selectedTargets });
    });
    if (isStarted) onStarted();
  }

  const planCard = (
    <PlanCard
      roster={roster}
      protocol={protocol}
      targets={draft.selectedTargets}
      onPressRoster={onPressRoster}
      onPressProtocol={() => setSheet({ name: 'protocol' })}
      onPressTargets={() => setSheet({ name: 'targets' })}
    />
  );

  return (
    <>
      {draft.athletes.length === 0 ? (
        <SetupPrerequisite
          kind="noAthletes"
          header={planCard}
          onContinue={() =>
            navigation.navigate('RosterDetail', { rosterId, continuesToSetup: true })
          }
        />
      ) : (
        <SetupFrame
          footer={<StartFooter selectedCount={draft.selectedIds.size} onStart={submitSetup} />}
        >
          <OrderList
            draft={draft}
            header={planCard}
            onOpenMoveMenu={openMoveMenu}
            onEditTarget={editTarget}
          />
        </SetupFrame>
      )}
      {sheet && (
        <SetupSheets
          sheet={sheet}
          draft={draft}
          protocol={protocol}
          onSelectProtocol={onSelectProtocol}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
