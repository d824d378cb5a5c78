import type { AppStateStatic } from 'react-native';

import { getCloseDelayMs } from '@/domain/capture/countdown';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { createLiveSessionStore } from '@/stores/liveSessionStore';

import { attemptWrite } from './attemptWrite';
import { handleMatEvent, reportWarning } from './handleMatEvent';
import { handleLinkLoss, interruptCapture, pauseSession } from './pauseSession';
import { reconcileSession } from './reconcileSession';
import { restoreSession } from './restoreSession';
import type { SessionContext } from './SessionContext';
import { completeSet } from './setLifecycle';

export type LiveSession = SessionContext & { stop: () => void };

type LiveSessionOptions = Omit<SessionContext, 'store'> & {
  appState: Pick<AppStateStatic, 'addEventListener'>;
};

/** Completes a timed set in which no landing arrives after the deadline. */
function watchCountdown(context: SessionContext): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = context.store.subscribe(({ countdown, currentSet }, previousState) => {
    if (countdown === previousState.countdown) return;
    clearTimeout(timer);
    const delayMs = getCloseDelayMs(countdown, context.services.clock.now());
    if (delayMs === null || !currentSet) return;
    timer = setTimeout(
      () => attemptWrite(context, () => completeSet(context, currentSet.id)),
      delayMs,
    );
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Connects the mat to the database, and reopens the session that was open on this phone. */
export function createLiveSession({ appState, ...dependencies }: LiveSessionOptions): LiveSession {
  const context = { ...dependencies, store: createLiveSessionStore() };
  const { services, database, mat } = context;
  restoreSession(context);

  const appStateSubscription = appState.addEventListener('change', state => {
    // iOS drops the mat's notifications in the background, although the link stays up.
    if (state === 'background') pauseSession(context);
  });
  const unsubscribeFunctions = [
    () => appStateSubscription.remove(),
    services.matClient.onEvent(event => handleMatEvent(context, event)),
    services.matClient.onMalformedNotification(() => {
      interruptCapture(context);
      const { currentSet, isPaused } = context.store.getState();
      if (currentSet && !isPaused) reportWarning(context, { kind: 'signalError' });
    }),
    mat.store.subscribe((state, previousState) => {
      const isLinkLost = previousState.status === 'connected' && state.status !== 'connected';
      if (isLinkLost) handleLinkLoss(context);
    }),
    database.tracker.subscribe(() => reconcileSession(context)),
    watchCountdown(context),
  ];

  return { ...context, stop: () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe()) };
}
