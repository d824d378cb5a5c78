import type { CurrentSet } from '@/stores/liveSessionStore';

import { attemptWrite } from './attemptWrite';
import { markSessionEnded, resetSessionState } from './endSession';
import { findAdjacentAthlete } from './queueOperations';
import type { SessionContext } from './SessionContext';
import { buildNextSet, completeSet, getSetOwnerId, openSet, savePosition } from './setLifecycle';

function skipDeletedAthlete(context: SessionContext, currentSet: CurrentSet): void {
  const { database, store } = context;
  const nextAthlete = findAdjacentAthlete(database, currentSet, 1);
  if (!nextAthlete) {
    resetSessionState(context);
    attemptWrite(context, () => markSessionEnded(context, currentSet.sessionId));
    return;
  }
  const nextSet = buildNextSet(context, { ...currentSet, athleteId: nextAthlete.id });
  openSet(context, nextSet);
  // The deleted athlete may still be jumping, and those jumps must not get the next one's name.
  store.setState({ isPaused: true, notice: { kind: 'athleteDeleted' } });
  attemptWrite(context, () => savePosition(database, nextSet));
}

/**
 * Adapts the open session to records that another screen or phone changed. Each branch updates
 * the store before it writes, because a write calls this function again.
 */
export function reconcileSession(context: SessionContext): void {
  const { database, store } = context;
  const { currentSet, isSetComplete } = store.getState();
  if (!currentSet) return;

  const session = database.sessions.get(currentSet.sessionId);
  if (!session || session.state === 'ended') {
    resetSessionState(context);
  } else if (!database.athletes.get(currentSet.athleteId)) {
    skipDeletedAthlete(context, currentSet);
  } else if (!isSetComplete && getSetOwnerId(database, currentSet) !== currentSet.athleteId) {
    attemptWrite(context, () => completeSet(context, currentSet.id));
  }
}
