import { useEffect, useState } from 'react';

import type { SetView } from '@/features/live-session/useSetView';
import { runAfterPaint } from '@/hooks/runAfterPaint';

import type { SetPhase } from './useSetPhase';

type SetState = { view: SetView; phase: SetPhase };

/**
 * Returns `view` and `phase`, except in the frame that shows a new jump: there it returns their
 * previous values, so that memoized details do not delay the number. `useDeferredValue` would start
 * its render before that frame is drawn, and every countdown tick would restart it.
 */
export function useDeferredSetState(view: SetView, phase: SetPhase): SetState {
  const [paintedState, setPaintedState] = useState({ view, phase });
  useEffect(() => runAfterPaint(() => setPaintedState({ view, phase })), [view, phase]);
  const hasNewJump =
    view.currentSet === paintedState.view.currentSet &&
    view.jumps.length > paintedState.view.jumps.length;
  return hasNewJump ? paintedState : { view, phase };
}
