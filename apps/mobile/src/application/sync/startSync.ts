import debounce from 'lodash.debounce';
import type { AppStateStatic } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '@/platform/connectivity/Connectivity';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { createSyncQuery, type SyncDependencies } from './syncQuery';
import type { SyncStatus } from './syncStatus';

const WRITE_DEBOUNCE_MS = 2000;

/** Bounds the wait during a long set, whose jumps come faster than the debounce. */
const WRITE_MAX_WAIT_MS = 15_000;

/** After a local write, such as a jump, sync leaves the thread to the render that shows it. */
const WRITE_PAUSE_MS = 60;

export type SyncController = {
  getStatus: () => SyncStatus;
  subscribe: (onStatusChange: () => void) => Unsubscribe;
  /** Syncs at once, and pushes the failed records again. */
  syncNow: () => void;
  /** After this call nothing is sent, and a late response writes nothing. */
  stop: () => void;
};

type StartSyncOptions = SyncDependencies & {
  connectivity: Connectivity;
  appState: Pick<AppStateStatic, 'addEventListener'>;
};

/** Syncs now, after writes, and whenever the network or the app's foreground state returns. */
export function startSync({
  connectivity,
  appState,
  ...dependencies
}: StartSyncOptions): SyncController {
  const { syncStore } = dependencies.database;
  let isOnline = true;
  let pausedUntilMs = 0;

  const syncQuery = createSyncQuery({
    ...dependencies,
    isOnline: () => isOnline,
    isPaused: () => performance.now() < pausedUntilMs,
    onChange: publishStatus,
  });
  const statusStore = createStore(syncQuery.computeStatus);
  const scheduleSync = debounce(startIfOnline, WRITE_DEBOUNCE_MS, { maxWait: WRITE_MAX_WAIT_MS });

  function publishStatus(): void {
    statusStore.setState(syncQuery.computeStatus());
  }

  function startIfOnline(): void {
    if (isOnline) syncQuery.startIfIdle();
  }

  const unsubscribeFromWrites = syncStore.subscribeToLocalWrites(() => {
    pausedUntilMs = performance.now() + WRITE_PAUSE_MS;
    publishStatus();
    scheduleSync();
  });
  const unsubscribeFromConnectivity = connectivity.subscribe(nextIsOnline => {
    if (nextIsOnline === isOnline) return;
    isOnline = nextIsOnline;
    if (isOnline) syncQuery.startImmediately();
    publishStatus();
  });
  const appStateSubscription = appState.addEventListener('change', state => {
    // Timers stop in the background, so waiting writes are pushed on the way there.
    if (state !== 'active') scheduleSync.flush();
    else if (isOnline) syncQuery.startImmediately();
  });
  startIfOnline();

  return {
    getStatus: statusStore.getState,
    subscribe: statusStore.subscribe,
    syncNow() {
      try {
        syncStore.retryFailedChanges();
      } catch {
        // Storage is refusing writes. The records stay listed as failed, and the others are pushed.
      }
      syncQuery.startImmediately();
      publishStatus();
    },
    stop() {
      unsubscribeFromWrites();
      unsubscribeFromConnectivity();
      appStateSubscription.remove();
      scheduleSync.cancel();
      syncQuery.destroy();
    },
  };
}
