import type { AppStateStatic } from 'react-native';

import { createLiveSessionStore } from '@/stores/liveSessionStore';

import { handleMatEvent, reportWarning } from './handleMatEvent';
import { handleLinkLoss, interruptCapture, pauseSession } from './pauseSession';
import { reconcileSession } from './reconcileSession';
import { restoreSession } from './restoreSession';
import type { SessionContext } from './SessionContext';
import { watchCountdown } from './watchCountdown';

export type LiveSession = SessionContext & { stop: () => void };

type LiveSessionOptions = Omit<SessionContext, 'store'> & {
  appState: Pick<AppStateStatic, 'addEventListener'>;
};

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
