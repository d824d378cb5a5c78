import type { Jump } from '@/domain/records/records';
import { useLiveSessionState } from '@/hooks/useLiveSessionState';
import { useMatState } from '@/hooks/useMatState';

export type SetPhase =
  | { name: 'summary' }
  | { name: 'matLost' }
  | { name: 'paused' }
  | { name: 'ready' }
  | { name: 'result'; jump: Jump };

export function useSetPhase(lastJump: Jump | undefined): SetPhase {
  const isSetComplete = useLiveSessionState(state => state.isSetComplete);
  const isPaused = useLiveSessionState(state => state.isPaused);
  const isMatConnected = useMatState(state => state.status === 'connected');
  if (isSetComplete) return { name: 'summary' };
  if (!isMatConnected) return { name: 'matLost' };
  if (isPaused) return { name: 'paused' };
  return lastJump ? { name: 'result', jump: lastJump } : { name: 'ready' };
}
