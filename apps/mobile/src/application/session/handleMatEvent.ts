import { advanceCountdown, isAfterDeadline } from '@/domain/capture/countdown';
import type { FlightTimes, Outcome } from '@/domain/capture/flightRules';
import { applyMatEvent, isOutOfOrder } from '@/domain/capture/jumpDetector';
import type { MatEvent } from '@/domain/capture/matEvent';
import { measureFlight } from '@/domain/capture/measureFlight';
import type { CaptureNotice, CurrentSet, PendingFlight } from '@/stores/liveSessionStore';

import { attemptWrite } from './attemptWrite';
import { retryUnsavedJumps } from './jumpOperations';
import { playJumpFeedback } from './playJumpFeedback';
import type { SessionContext } from './SessionContext';
import { completeSet } from './setLifecycle';

export function reportWarning({ store, services }: SessionContext, notice: CaptureNotice): void {
  store.setState({ notice });
  services.haptics.playHaptic('warning');
}

function buildPendingFlight({ services }: SessionContext, times: FlightTimes): PendingFlight {
  return {
    id: services.generateId(),
    measurements: measureFlight(times),
    takeoffAt: new Date(services.clock.now() - times.airMs).toISOString(),
    reservedIndex: null,
  };
}

/** Queues the jump before it writes, so that a failed write can be repeated. */
function recordJump(context: SessionContext, currentSet: CurrentSet, times: FlightTimes): void {
  const { store, services } = context;
  const { restSec } = currentSet.protocol;
  const { lastJumpIndex, pendingFlights } = store.getState();
  const flight = { ...buildPendingFlight(context, times), reservedIndex: lastJumpIndex + 1 };
  store.setState({
    lastJumpIndex: flight.reservedIndex,
    pendingFlights: [...pendingFlights, flight],
    restEndsAtMs: restSec > 0 ? services.clock.now() + restSec * 1000 : null,
  });
  attemptWrite(context, () => {
    retryUnsavedJumps(context);
    playJumpFeedback(context, currentSet, flight.measurements);
  });
}

function recordOutcome(context: SessionContext, currentSet: CurrentSet, outcome: Outcome): void {
  if (outcome.kind === 'jump') {
    recordJump(context, currentSet, outcome);
  } else if (outcome.kind === 'unconfirmed') {
    const flight = buildPendingFlight(context, outcome);
    context.store.setState(state => ({ pendingFlights: [...state.pendingFlights, flight] }));
  } else if (outcome.kind === 'invalid') {
    reportWarning(context, { kind: 'invalidContact', reason: outcome.reason });
  }
}

export function handleMatEvent(context: SessionContext, event: MatEvent): void {
  const { store, services } = context;
  const { currentSet, detector, isPaused, isSetComplete } = store.getState();
  if (!currentSet) return;

  // The detector also follows the mat while nothing is recorded, to know who has stepped off.
  const { state, outcome } = applyMatEvent(detector, event, currentSet.protocol);
  store.setState({ detector: state });
  if (isSetComplete || isPaused) {
    const kind = isSetComplete ? 'jumpAfterSet' : 'jumpWhilePaused';
    if (outcome.kind === 'jump') reportWarning(context, { kind });
    return;
  }

  const isEventOutOfOrder = isOutOfOrder(detector, event);
  if (isEventOutOfOrder) reportWarning(context, { kind: 'signalError' });

  const { durationSec } = currentSet.protocol;
  if (durationSec !== null) {
    const countdown = advanceCountdown(store.getState().countdown, {
      event,
      outcome,
      isOutOfOrder: isEventOutOfOrder,
      durationMs: durationSec * 1000,
      nowMs: services.clock.now(),
    });
    store.setState({ countdown });
    if (isAfterDeadline(countdown, event)) {
      attemptWrite(context, () => completeSet(context, currentSet.id));
      return;
    }
  }
  recordOutcome(context, currentSet, outcome);
}
