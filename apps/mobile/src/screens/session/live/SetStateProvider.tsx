import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { useSetView, type SetView } from '@/features/live-session/useSetView';
import { runAfterPaint } from '@/hooks/runAfterPaint';
import type { CurrentSet } from '@/stores/liveSessionStore';

import { useSetPhase, type SetPhase } from './useSetPhase';

type SetState = { view: SetView; phase: SetPhase };

type SetStates = {
  current: SetState;
  /**
   * Equals `current`, except in the frame that shows a new jump's number, where it is the previous
   * state. Memoized components that receive it do not delay that frame.
   */
  deferred: SetState;
};

const SetStateContext = createContext<SetStates | null>(null);

// `useDeferredValue` would start its render before the frame is drawn, and restart it on every
// countdown tick.
function useDeferredState(current: SetState): SetState {
  const [painted, setPainted] = useState(current);
  useEffect(() => runAfterPaint(() => setPainted(current)), [current]);
  const hasNewJump =
    current.view.currentSet === painted.view.currentSet &&
    current.view.jumps.length > painted.view.jumps.length;
  return hasNewJump ? painted : current;
}

type SetStateProviderProps = PropsWithChildren<{ currentSet: CurrentSet }>;

/** A landing renders the consumers of this state, but not the layout around them. */
export function SetStateProvider({ currentSet, children }: SetStateProviderProps): ReactElement {
  const view = useSetView(currentSet);
  const phase = useSetPhase(view.jumps.length > 0);
  const current = useMemo(() => ({ view, phase }), [view, phase]);
  const deferred = useDeferredState(current);
  const states = useMemo(() => ({ current, deferred }), [current, deferred]);
  return <SetStateContext value={states}>{children}</SetStateContext>;
}

export function useSetStates(): SetStates {
  const states = use(SetStateContext);
  if (!states) throw new Error('useSetStates requires a SetStateProvider ancestor');
  return states;
}
