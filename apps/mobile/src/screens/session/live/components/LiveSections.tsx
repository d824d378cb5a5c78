import type { ReactElement } from 'react';
import { View } from 'react-native';

import { JumpAnnouncement } from '@/features/live-session/jumps/JumpAnnouncement';
import { ReadyPanel } from '@/features/live-session/stage/ReadyPanel';
import { ResultHeadline } from '@/features/live-session/stage/ResultHeadline';
import { useLiveLayout } from '@/features/live-session/useLiveLayout';

import type { OpenOverlay } from '../Overlay';
import { useSetStates } from '../SetStateProvider';
import { AthleteControls } from './AthleteControls';
import { CaptureControls } from './CaptureControls';
import { PhasePanel } from './PhasePanel';
import { SetHeader } from './SetHeader';
import { SetLists } from './SetLists';

type SectionProps = { openOverlay: OpenOverlay };

export function HeaderSection({ openOverlay }: SectionProps): ReactElement {
  const { current, deferred } = useSetStates();
  const headlineJump = current.phase === 'result' ? current.view.jumps.at(-1) : undefined;
  const announcedJump = deferred.view.jumps.at(-1);
  return (
    <>
      <SetHeader
        view={deferred.view}
        isSetComplete={deferred.phase === 'summary'}
        openOverlay={openOverlay}
      />
      {headlineJump && <ResultHeadline view={current.view} jump={headlineJump} />}
      {announcedJump && <JumpAnnouncement view={deferred.view} jump={announcedJump} />}
    </>
  );
}

/** A landing that changes the phase removes the old panel at once, so that nothing shifts. */
export function PanelSection(): ReactElement {
  const { current, deferred } = useSetStates();
  const isSamePhase = current.phase === deferred.phase;
  return (
    <>
      <ReadyPanel protocol={current.view.protocol} isVisible={current.phase === 'ready'} />
      <PhasePanel {...(isSamePhase ? deferred : current)} showsDetails={isSamePhase} />
    </>
  );
}

export function ListsSection({ openOverlay }: SectionProps): ReactElement {
  const { current, deferred } = useSetStates();
  const { isSplit } = useLiveLayout();
  // In one column, the lists move once the panel above them has its details.
  const isAboutToMove = !isSplit && current.phase !== deferred.phase;
  return (
    <View collapsable={false} className={isAboutToMove ? 'gap-3 opacity-0' : 'gap-3'}>
      <SetLists {...deferred} openOverlay={openOverlay} />
    </View>
  );
}

export function ControlsSection({ openOverlay }: SectionProps): ReactElement {
  const { view, phase } = useSetStates().deferred;
  return (
    <>
      <CaptureControls isVisible={phase !== 'summary'} openOverlay={openOverlay} />
      <AthleteControls
        currentSet={view.currentSet}
        ownerId={view.athlete?.id}
        hasJumps={view.jumps.length > 0}
        phase={phase}
      />
    </>
  );
}
