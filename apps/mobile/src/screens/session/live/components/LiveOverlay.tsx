import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { saveTargets } from '@/application/session/saveTargets';
import { switchProtocol } from '@/application/session/setOperations';
import { ProtocolPickerSheet } from '@/components/protocols/ProtocolPickerSheet';
import { getPrimaryMetric } from '@/domain/protocols/protocol';
import { QueueFlow } from '@/features/live-session/queue/QueueFlow';
import { useQueue } from '@/features/live-session/queue/useQueue';
import { TargetsSheet } from '@/features/live-session/targets/TargetsSheet';
import { useSessionTargets } from '@/features/live-session/targets/useSessionTargets';
import { MoveSetSheet } from '@/features/move-set/MoveSetSheet';
import { useAccount } from '@/hooks/useAccount';
import { useSave } from '@/hooks/useSave';
import type { CurrentSet } from '@/stores/liveSessionStore';

import type { OpenOverlay, Overlay } from '../Overlay';
import { useSetStates } from '../SetStateProvider';
import { ExitDialog } from './ExitDialog';
import { SetMenuSheet } from './SetMenuSheet';

type SessionTargetsSheetProps = { currentSet: CurrentSet; onClose: () => void };

function SessionTargetsSheet({ currentSet, onClose }: SessionTargetsSheetProps): ReactElement {
  const { database } = useAccount();
  const { sessionId, protocol } = currentSet;
  const targets = useSessionTargets(sessionId);
  const athletes = useQueue(sessionId);
  return (
    <TargetsSheet
      targets={targets}
      athletes={athletes}
      defaultMetric={getPrimaryMetric(protocol)}
      onChange={changedTargets => saveTargets(database, sessionId, changedTargets)}
      onClose={onClose}
    />
  );
}

type LiveOverlayProps = {
  overlay: Overlay;
  openOverlay: OpenOverlay;
  onEndSession: () => void;
  onClose: () => void;
};

export function LiveOverlay({
  overlay,
  openOverlay,
  onEndSession,
  onClose,
}: LiveOverlayProps): ReactElement | null {
  const { t } = useTranslation();
  const { liveSession } = useAccount();
  const save = useSave();
  const { view } = useSetStates().deferred;
  const { currentSet, recordedSet } = view;

  switch (overlay) {
    case 'exit':
      return <ExitDialog onEndSession={onEndSession} onClose={onClose} />;
    case 'queue':
      return <QueueFlow currentSet={currentSet} onClose={onClose} />;
    case 'targets':
      return <SessionTargetsSheet currentSet={currentSet} onClose={onClose} />;
    case 'setMenu':
      return <SetMenuSheet view={view} openOverlay={openOverlay} onClose={onClose} />;
    case 'moveSet':
      return recordedSet ? <MoveSetSheet set={recordedSet} onClose={onClose} /> : null;
    case 'protocol':
      return (
        <ProtocolPickerSheet
          title={t('live.switchProtocol')}
          subtitle={recordedSet && t('live.switchProtocolHint')}
          selectedId={currentSet.protocol.id}
          onSelect={protocol => save(() => switchProtocol(liveSession, protocol))}
          onClose={onClose}
        />
      );
  }
}
