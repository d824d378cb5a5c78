import type { LocalDatabase } from '@/data/local/localDatabase';

import type { SessionContext } from './SessionContext';
import { closeSet, countJumps } from './setLifecycle';

export function resetSessionState({ store }: SessionContext): void {
  store.setState(store.getInitialState());
}

export function markSessionEnded({ database, services }: SessionContext, sessionId: string): void {
  const endedAt = new Date(services.clock.now()).toISOString();
  database.sessions.update(sessionId, { state: 'ended', endedAt });
}

export function endSession(context: SessionContext): void {
  const { currentSet } = context.store.getState();
  if (!currentSet) return;
  closeSet(context, currentSet);
  markSessionEnded(context, currentSet.sessionId);
  resetSessionState(context);
}

export function hasRecordedJumps(database: LocalDatabase, sessionId: string): boolean {
  return database.sets
    .listBy('sessionId', sessionId)
    .some(set => set.state !== 'discarded' && countJumps(database, set.id) > 0);
}
