import { useLiveSessionState } from '@/hooks/useLiveSessionState';
import { useMatState } from '@/hooks/useMatState';

export type SetPhase = 'summary' | 'matLost' | 'paused' | 'ready' | 'result';

export function useSetPhase(hasJump: boolean): SetPhase {
  const isSetComplete = useLiveSessionState(state => state.isSetComplete);
  const isPaused = useLiveSessionState(state => state.isPaused);
  const isMatConnected = useMatState(state => state.status === 'connected');
  if (isSetComplete) return 'summary';
  if (!isMatConnected) return 'matLost';
  if (isPaused) return 'paused';
  return hasJump ? 'result' : 'ready';
}
