import { useCallback, useState, type ReactElement } from 'react';

import { HideableView } from '@/features/live-session/HideableView';
import { JumpAnnouncement } from '@/features/live-session/jumps/JumpAnnouncement';
import { ReadyPanel } from '@/features/live-session/stage/ReadyPanel';
import { ResultHeadline } from '@/features/live-session/stage/ResultHeadline';
import { useCaptureNotices } from '@/features/live-session/useCaptureNotices';
import { useSetView } from '@/features/live-session/useSetView';
import type { CurrentSet } from '@/stores/liveSessionStore';

import type { Overlay } from '../Overlay';
import { useDeferredSetState } from '../useDeferredSetState';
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
  const phase = useSetPhase(view.jumps.length > 0);
  const headlineJump = phase === 'result' ? view.jumps.at(-1) : undefined;
  const deferred = useDeferredSetState(view, phase);
  const announcedJump = deferred.view.jumps.at(-1);
  const isSetComplete = deferred.phase === 'summary';
  // A landing that changes the phase removes the old panel at once, so that nothing shifts.
  const isPanelComplete = deferred.phase === phase;
  useLiveFocus(setOverlay);
  useCaptureNotices();

  return (
    <>
      <LiveFrame
        scrollResetKey={headlineJump?.id ?? `${currentSet.id}/${phase}`}
        isPanelComplete={isPanelComplete}
        topBar={<SessionTopBar protocolName={view.protocol.name} openOverlay={setOverlay} />}
        header={
          <>
            <SetHeader
              view={deferred.view}
              isSetComplete={isSetComplete}
              openOverlay={setOverlay}
            />
            {headlineJump && <ResultHeadline view={view} jump={headlineJump} />}
          </>
        }
        panel={
          <>
            <ReadyPanel protocol={view.protocol} isVisible={phase === 'ready'} />
            <PhasePanel
              view={isPanelComplete ? deferred.view : view}
              phase={phase}
              showsDetails={isPanelComplete}
            />
          </>
        }
        lists={<SetLists {...deferred} openOverlay={setOverlay} />}
        controls={
          <>
            <HideableView isVisible={!isSetComplete}>
              <CaptureControls openOverlay={setOverlay} />
            </HideableView>
            <AthleteControls
              currentSet={currentSet}
              ownerId={view.athlete?.id}
              isSetComplete={isSetComplete}
            />
          </>
        }
      />
      {announcedJump && <JumpAnnouncement view={deferred.view} jump={announcedJump} />}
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
