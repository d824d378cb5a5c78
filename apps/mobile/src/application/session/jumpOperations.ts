import type { Jump } from '@/domain/records/records';

import { playJumpFeedback } from './playJumpFeedback';
import { saveJump, saveUnsavedJumps } from './saveJump';
import type { SessionContext } from './SessionContext';
import { completeSetIfFull } from './setLifecycle';

/** Saves an unconfirmed flight as the set's next jump, even past the protocol's `jumpCount`. */
export function countFlight(context: SessionContext, flightId: string): void {
  const { currentSet, pendingFlights } = context.store.getState();
  const flight = pendingFlights.find(({ id }) => id === flightId);
  if (!currentSet || !flight) return;
  saveJump(context, currentSet, flight);
  playJumpFeedback(context, currentSet, flight.measurements);
  completeSetIfFull(context, currentSet);
}

export function retryUnsavedJumps(context: SessionContext): void {
  const { currentSet } = context.store.getState();
  if (!currentSet) return;
  saveUnsavedJumps(context, currentSet);
  completeSetIfFull(context, currentSet);
}

/** Undoes the deletion of `jump`, also after the coach has left its set. */
export function restoreJump(context: SessionContext, jump: Jump): void {
  const { database, store } = context;
  const { currentSet } = store.getState();
  if (!database.sets.get(jump.setId)) {
    // The set was empty when the coach left it, so `closeSet` deleted it.
    database.sets.update(jump.setId, { state: 'complete' });
    database.sets.restore(jump.setId);
  }
  database.jumps.restore(jump.id);
  if (currentSet?.id === jump.setId) completeSetIfFull(context, currentSet);
}
