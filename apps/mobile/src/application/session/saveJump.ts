import { createProtocolSnapshot } from '@/domain/protocols/protocolSnapshot';
import type { CurrentSet, PendingFlight } from '@/stores/liveSessionStore';

import type { SessionContext } from './SessionContext';

export function dismissFlight({ store }: SessionContext, flightId: string): void {
  store.setState(state => ({
    pendingFlights: state.pendingFlights.filter(flight => flight.id !== flightId),
  }));
}

/** Stores `flight` as a jump of `currentSet`, and the set itself with its first jump. */
export function saveJump(
  context: SessionContext,
  currentSet: CurrentSet,
  flight: PendingFlight,
): void {
  const { database, store } = context;
  const { id: setId, sessionId, athleteId, protocol } = currentSet;
  const { lastJumpIndex, isSetComplete } = store.getState();
  const { measurements, takeoffAt } = flight;
  if (!database.sets.get(setId)) {
    database.sets.create(
      {
        sessionId,
        athleteId,
        protocolId: protocol.id,
        protocolSnapshot: createProtocolSnapshot(protocol),
        startedAt: takeoffAt,
        state: isSetComplete ? 'complete' : 'running',
      },
      setId,
    );
  }
  const index = flight.reservedIndex ?? lastJumpIndex + 1;
  database.jumps.create({ setId, index, takeoffAt, ...measurements }, flight.id);
  store.setState({ lastJumpIndex: Math.max(lastJumpIndex, index) });
  dismissFlight(context, flight.id);
}

/** Repeats the write of each valid jump that is not stored yet, oldest first. */
export function saveUnsavedJumps(context: SessionContext, currentSet: CurrentSet): void {
  context.store
    .getState()
    .pendingFlights.filter(flight => flight.reservedIndex !== null)
    .forEach(flight => saveJump(context, currentSet, flight));
}
