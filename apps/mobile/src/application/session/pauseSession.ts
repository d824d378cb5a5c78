import { freezeCountdown, resumeCountdown } from '@/domain/capture/countdown';
import { applyMatEvent, type DetectorEvent } from '@/domain/capture/jumpDetector';

import { attemptWrite } from './attemptWrite';
import type { SessionContext } from './SessionContext';

function updateDetector({ store }: SessionContext, event: DetectorEvent): void {
  const { currentSet, detector } = store.getState();
  if (!currentSet) return;
  store.setState({ detector: applyMatEvent(detector, event, currentSet.protocol).state });
}

/** Prevents the next event from being paired with an earlier one. */
export function interruptCapture(context: SessionContext): void {
  updateDetector(context, { type: 'captureInterrupted' });
}

/** Takes effect even if storage is full. */
export function pauseSession(context: SessionContext): void {
  const { store, database, services } = context;
  const { sessionId, isPaused, countdown } = store.getState();
  if (sessionId === null || isPaused) return;
  store.setState({ isPaused: true, countdown: freezeCountdown(countdown, services.clock.now()) });
  attemptWrite(context, () => database.sessions.update(sessionId, { state: 'paused' }));
}

/** Requires a connected mat. Takes effect even if storage is full. */
export function resumeSession(context: SessionContext): void {
  const { store, database, services, mat } = context;
  const { currentSet, isPaused, countdown } = store.getState();
  if (!currentSet || !isPaused || mat.store.getState().status !== 'connected') return;
  // Decides whether a step-off is still expected, before the interruption erases the last event.
  updateDetector(context, { type: 'setStarted', athleteId: currentSet.athleteId });
  interruptCapture(context);
  store.setState({ isPaused: false, countdown: resumeCountdown(countdown, services.clock.now()) });
  attemptWrite(context, () => database.sessions.update(currentSet.sessionId, { state: 'live' }));
}

/**
 * Capture continues by itself once the mat reconnects. A started countdown waits for Resume
 * instead, so that its time does not run out before the athlete is ready.
 */
export function handleLinkLoss(context: SessionContext): void {
  interruptCapture(context);
  if (context.store.getState().countdown !== null) pauseSession(context);
}
