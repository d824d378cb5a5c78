import { useCallback, useState, type ReactElement } from 'react';

import { JumpAnnouncement } from '@/features/live-session/jumps/JumpAnnouncement';
import { ResultHeadline } from '@/features/live-session/stage/ResultHeadline';
import { useCaptureNotices } from '@/features/live-session/useCaptureNotices';
import { useSetView } from '@/features/live-session/useSetView';
import type { CurrentSet } from '@/stores/liveSessionStore';

import type { Overlay } from '../Overlay';
import { useLiveFocus } from '../useLiveFocus';
import { useSetPhase } from '../useSetPhase';
import { AthleteControls } from './AthleteControls';
import { CaptureControls } from './CaptureControls';
import { LiveFrame } from './LiveFrame';
import { LiveOverlay } from './LiveOverlay';
import { PhasePanel } from './PhasePanel';
import { SessionTopBar } from './SessionTopBar';
import { SetHeader } from './SetHeader';
import { SetLists } from './SetLists';

type LiveSetProps = { currentSet: CurrentSet; onEndSession: () => void };

export function LiveSet({ currentSet, onEndSession }: LiveSetProps): ReactElement {
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = useCallback(() => setOverlay(null), []);
  const view = useSetView(currentSet);
  const lastJump = view.jumps.at(-1);
  const phase = useSetPhase(lastJump);
  const isSetComplete = phase.name === 'summary';
  useLiveFocus(setOverlay);
  useCaptureNotices();

  return (
    <>
      <LiveFrame
        scrollResetKey={phase.name === 'result' ? phase.jump.id : `${currentSet.id}/${phase.name}`}
        topBar={<SessionTopBar protocolName={view.protocol.name} openOverlay={setOverlay} />}
        header={
          <>
            <SetHeader view={view} isSetComplete={isSetComplete} openOverlay={setOverlay} />
            {phase.name === 'result' && <ResultHeadline view={view} jump={phase.jump} />}
          </>
        }
        panel={<PhasePanel view={view} phase={phase} />}
        lists={<SetLists view={view} phase={phase} openOverlay={setOverlay} />}
        controls={
          <>
            {!isSetComplete && <CaptureControls openOverlay={setOverlay} />}
            <AthleteControls
              currentSet={currentSet}
              ownerId={view.athlete?.id}
              isSetComplete={isSetComplete}
            />
          </>
        }
      />
      {lastJump && <JumpAnnouncement view={view} jump={lastJump} />}
      {overlay && (
        <LiveOverlay
          overlay={overlay}
          view={view}
          openOverlay={setOverlay}
          onEndSession={onEndSession}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
