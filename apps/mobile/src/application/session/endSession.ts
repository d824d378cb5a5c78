import type { LocalDatabase } from '@/data/local/localDatabase';

import type { SessionContext } from './SessionContext';
import { closeSet, countJumps } from './setLifecycle';

export function resetSessionState({ store }: SessionContext): void {
  store.setState(store.getInitialState());
}

export function endSession(context: SessionContext): void {
  const { database, services, store } = context;
  const { currentSet } = store.getState();
  if (!currentSet) return;
  closeSet(context, currentSet);
  const endedAt = new Date(services.clock.now()).toISOString();
  database.sessions.update(currentSet.sessionId, { state: 'ended', endedAt });
  resetSessionState(context);
}

export function hasRecordedJumps(database: LocalDatabase, sessionId: string): boolean {
  return database.sets
    .listBy('sessionId', sessionId)
    .some(set => set.state !== 'discarded' && countJumps(database, set.id) > 0);
}
