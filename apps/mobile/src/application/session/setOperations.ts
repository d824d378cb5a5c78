import type { Protocol } from '@/domain/protocols/protocol';
import type { CurrentSet } from '@/stores/liveSessionStore';

import { saveUnsavedJumps } from './saveJump';
import type { SessionContext } from './SessionContext';
import { completeSet, countJumps, reopenSet, savePosition, startNextSet } from './setLifecycle';

/** Opens Set Summary. A set without jumps starts over instead. */
export function endSet(context: SessionContext): void {
  const { currentSet, isSetComplete } = context.store.getState();
  if (!currentSet || isSetComplete) return;
  saveUnsavedJumps(context, currentSet);
  if (countJumps(context.database, currentSet.id) > 0) {
    completeSet(context, currentSet.id);
  } else {
    startNextSet(context);
    context.store.setState({ notice: { kind: 'emptySet' } });
  }
}

export function switchProtocol(context: SessionContext, protocol: Protocol): void {
  const isSameProtocol = context.store.getState().currentSet?.protocol.id === protocol.id;
  if (!isSameProtocol) startNextSet(context, { protocol });
}

/** Discards the completed set and starts it again. Returns the discarded set, for `undoRedoSet`. */
export function redoSet(context: SessionContext): CurrentSet | undefined {
  const { database, store } = context;
  const { currentSet, isSetComplete } = store.getState();
  if (!currentSet || !isSetComplete) return undefined;
  startNextSet(context);
  if (!database.sets.get(currentSet.id)) return undefined;
  database.sets.update(currentSet.id, { state: 'discarded' });
  return currentSet;
}

/** Makes `discardedSet` count again, and returns to its summary unless the coach has moved on. */
export function undoRedoSet(context: SessionContext, discardedSet: CurrentSet): void {
  const { database, store } = context;
  const { athleteId } = database.sets.update(discardedSet.id, { state: 'complete' });

  const { currentSet, lastJumpIndex } = store.getState();
  const isReplacementUnused =
    currentSet?.athleteId === athleteId &&
    currentSet.protocol.id === discardedSet.protocol.id &&
    currentSet.sessionId === discardedSet.sessionId &&
    lastJumpIndex === 0;
  if (!isReplacementUnused) return;
  savePosition(database, discardedSet);
  reopenSet(context, discardedSet);
}
