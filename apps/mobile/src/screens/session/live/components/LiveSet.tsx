import { DoubleTapGuard } from '@airmark/ui';
import { memo, useCallback, useState, type ReactElement } from 'react';

import { useCaptureNotices } from '@/features/live-session/useCaptureNotices';

import type { Overlay } from '../Overlay';
import { useLiveFocus } from '../useLiveFocus';
import { LiveFrame } from './LiveFrame';
import { LiveOverlay } from './LiveOverlay';
import { ControlsSection, HeaderSection, ListsSection, PanelSection } from './LiveSections';
import { SessionTopBar } from './SessionTopBar';

type LiveSetProps = { onEndSession: () => void };

export const LiveSet = memo(function LiveSet({ onEndSession }: LiveSetProps): ReactElement {
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const closeOverlay = useCallback(() => setOverlay(null), []);
  useLiveFocus(setOverlay);
  useCaptureNotices();

  return (
    <>
      <DoubleTapGuard>
        <LiveFrame
          topBar={<SessionTopBar openOverlay={setOverlay} />}
          header={<HeaderSection openOverlay={setOverlay} />}
          panel={<PanelSection />}
          lists={<ListsSection openOverlay={setOverlay} />}
          controls={<ControlsSection openOverlay={setOverlay} />}
        />
      </DoubleTapGuard>
      {overlay && (
        <LiveOverlay
          overlay={overlay}
          openOverlay={setOverlay}
          onEndSession={onEndSession}
          onClose={closeOverlay}
        />
      )}
    </>
  );
});
