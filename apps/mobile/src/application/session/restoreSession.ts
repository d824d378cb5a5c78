import { getProtocol } from '@/application/protocols/protocolQueries';
import type { LocalDatabase } from '@/data/local/localDatabase';
import type { Countdown } from '@/domain/capture/countdown';
import { COUNTERMOVEMENT } from '@/domain/protocols/defaultProtocols';
import type { JumpSet } from '@/domain/records/records';

import { reconcileSession } from './reconcileSession';
import { openSavedPosition } from './savedPosition';
import type { SessionContext } from './SessionContext';
import { reopenSet } from './setLifecycle';

/** A timed set continues with its duration minus its stored jumps. Rests are not stored. */
function restoreCountdown(database: LocalDatabase, set: JumpSet): Countdown | null {
  const { durationSec } = set.protocolSnapshot;
  const jumps = database.jumps.listBy('setId', set.id);
  if (durationSec === null || set.state !== 'running' || jumps.length === 0) return null;
  // Timestamps would include the time of a pause, so the measured durations are summed.
  // The contact before jump 1 precedes the countdown.
  const elapsedMs = jumps.reduce(
    (sum, { index, airMs, groundMs }) => sum + airMs + (index === 1 ? 0 : (groundMs ?? 0)),
    0,
  );
  return { status: 'frozen', remainingMs: Math.max(0, durationSec * 1000 - elapsedMs) };
}

/** Reopens, paused, the session that was open on this phone when the app last ran. */
export function restoreSession(context: SessionContext): void {
  const { database, store } = context;
  const position = openSavedPosition(database).get();
  if (!position) return;
  const { sessionId, athleteId, protocolId, setId } = position;
  const session = database.sessions.get(sessionId);
  if (!session || session.state === 'ended') return;

  const storedSet = database.sets.get(setId);
  const protocol =
    storedSet?.protocolSnapshot ?? getProtocol(database, protocolId) ?? COUNTERMOVEMENT;
  reopenSet(context, { id: setId, sessionId, athleteId, protocol });
  const countdown = storedSet ? restoreCountdown(database, storedSet) : null;
  store.setState({ isPaused: true, countdown });
  reconcileSession(context);
}
