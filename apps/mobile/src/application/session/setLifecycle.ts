import { getProtocol } from '@/application/protocols/protocolQueries';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { applyMatEvent, reassignJumper } from '@/domain/capture/jumpDetector';
import { INITIAL_SET_PROGRESS, type CurrentSet } from '@/stores/liveSessionStore';

import { openSavedPosition } from './savedPosition';
import { saveUnsavedJumps } from './saveJump';
import type { SessionContext } from './SessionContext';

type SetChanges = Partial<Pick<CurrentSet, 'athleteId' | 'protocol'>>;

export function countJumps(database: LocalDatabase, setId: string): number {
  return database.jumps.listBy('setId', setId).length;
}

/** It differs from the set's `athleteId` after the stored set was moved to another athlete. */
export function getSetOwnerId(database: LocalDatabase, { id, athleteId }: CurrentSet): string {
  return database.sets.get(id)?.athleteId ?? athleteId;
}

function isSetFull(database: LocalDatabase, { id, protocol }: CurrentSet): boolean {
  return protocol.jumpCount !== null && countJumps(database, id) >= protocol.jumpCount;
}

/** A new set uses the latest version of its protocol, or the given one if that was deleted. */
export function buildNextSet(
  { services, database }: SessionContext,
  fields: Omit<CurrentSet, 'id'>,
): CurrentSet {
  const protocol = getProtocol(database, fields.protocol.id) ?? fields.protocol;
  return { ...fields, id: services.generateId(), protocol };
}

export function savePosition(database: LocalDatabase, currentSet: CurrentSet): void {
  const { id: setId, sessionId, athleteId, protocol } = currentSet;
  openSavedPosition(database).set({ sessionId, athleteId, protocolId: protocol.id, setId });
}

/** Makes `currentSet` the set on screen. It writes nothing. */
export function openSet({ store }: SessionContext, currentSet: CurrentSet): void {
  const { sessionId, athleteId, protocol } = currentSet;
  const event = { type: 'setStarted', athleteId } as const;
  const detector = applyMatEvent(store.getState().detector, event, protocol).state;
  store.setState({ ...INITIAL_SET_PROGRESS, sessionId, currentSet, detector });
}

/** Like `openSet`, for a set that may have stored jumps. */
export function reopenSet(context: SessionContext, currentSet: CurrentSet): void {
  const { database, store } = context;
  const indexes = database.jumps.listBy('setId', currentSet.id).map(jump => jump.index);
  const isStoredAsComplete = database.sets.get(currentSet.id)?.state === 'complete';
  openSet(context, currentSet);
  store.setState({
    lastJumpIndex: Math.max(0, ...indexes),
    isSetComplete: isStoredAsComplete || isSetFull(database, currentSet),
  });
}

function markSetComplete(database: LocalDatabase, setId: string): void {
  const isRunning = database.sets.get(setId)?.state === 'running';
  if (isRunning) database.sets.update(setId, { state: 'complete' });
}

/** Opens Set Summary, even if the write fails: `closeSet` repeats it. */
export function completeSet({ database, store }: SessionContext, setId: string): void {
  store.setState({ isSetComplete: true, countdown: null, restEndsAtMs: null });
  markSetComplete(database, setId);
}

export function completeSetIfFull(context: SessionContext, currentSet: CurrentSet): void {
  if (isSetFull(context.database, currentSet)) completeSet(context, currentSet.id);
}

/** Stores the final state of a set that the coach leaves. An empty set leaves no record. */
export function closeSet(context: SessionContext, currentSet: CurrentSet): void {
  const { database } = context;
  saveUnsavedJumps(context, currentSet);
  if (countJumps(database, currentSet.id) > 0) markSetComplete(database, currentSet.id);
  else database.sets.delete(currentSet.id);
}

/** Closes the current set and starts an empty one, with the same owner and protocol by default. */
export function startNextSet(context: SessionContext, changes: SetChanges = {}): void {
  const { database, store } = context;
  const { currentSet, detector } = store.getState();
  if (!currentSet) return;
  const ownerId = getSetOwnerId(database, currentSet);
  const nextSet = buildNextSet(context, { ...currentSet, athleteId: ownerId, ...changes });
  closeSet(context, currentSet);
  savePosition(database, nextSet);
  store.setState({ detector: reassignJumper(detector, ownerId) });
  openSet(context, nextSet);
}
