import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import { openLastSyncTime } from '@/data/local/lastSyncTime';
import type { LocalDatabase } from '@/data/local/localDatabase';
import { isUnauthorized } from '@/data/remote/ApiError';
import { runSync, type PostSync, type SyncProgress } from '@/data/sync/runSync';
import type { Clock } from '@/platform/clock/Clock';
import { listFailedRecords } from './listFailedRecords';
import { deriveSyncState, type SyncStatus } from './syncStatus';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** On a slow uplink a full page can exceed the request timeout on every attempt. */
const RETRY_PUSH_PAGE_SIZE = 100;

export type SyncDependencies = {
  database: LocalDatabase;
  postSync: PostSync;
  queryClient: QueryClient;
  clock: Clock;
};

type SyncQueryOptions = SyncDependencies & {
  isOnline: () => boolean;
  isPaused: () => boolean;
  onChange: () => void;
};

type SyncQuery = {
  computeStatus: () => SyncStatus;
  /** Starts a sync unless one is running or waiting for its retry. */
  startIfIdle: () => void;
  /** Starts a sync unless one is running, and resets the backoff. */
  startImmediately: () => void;
  /** Aborts a running sync, and ignores later starts. */
  destroy: () => void;
};

/** Wraps `runSync` in a query, which runs one sync at a time and retries it with backoff. */
export function createSyncQuery(options: SyncQueryOptions): SyncQuery {
  const { database, postSync, queryClient, clock, isOnline, isPaused, onChange } = options;
  const { syncStore } = database;
  const queryKey = ['sync', database.accountId];
  const storedSyncTime = openLastSyncTime(database.deviceStore);
  let progress: SyncProgress | null = null;

  function setProgress(nextProgress: SyncProgress | null): void {
    progress = nextProgress;
    if (observer.hasListeners()) onChange();
  }

  async function attemptSync(signal: AbortSignal): Promise<number> {
    const pushPageSize =
      observer.getCurrentResult().failureCount > 0 ? RETRY_PUSH_PAGE_SIZE : undefined;
    setProgress({ pushedCount: 0, pulledCount: 0 });
    try {
      await runSync({
        syncStore,
        postSync,
        pushPageSize,
        signal,
        isPaused,
        onProgress: setProgress,
      });
      const syncedAtMs = clock.now();
      storedSyncTime.set(syncedAtMs);
      return syncedAtMs;
    } finally {
      // The query reports the outcome next. Reporting now would show a failed sync as up to date.
      progress = null;
    }
  }

  const observer: QueryObserver<number | null> = new QueryObserver<number | null>(queryClient, {
    queryKey,
    queryFn: ({ signal }) => attemptSync(signal),
    initialData: storedSyncTime.get() ?? null,
    enabled: false,
    gcTime: Infinity,
    // The system can report a working network as offline, so an explicit start always tries.
    networkMode: 'always',
    retry: (_failureCount, error) => isOnline() && !isUnauthorized(error),
    retryDelay: failureCount =>
      Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
  });
  const unsubscribe = observer.subscribe(onChange);

  function startQuery({ cancelRefetch }: { cancelRefetch: boolean }): void {
    if (observer.hasListeners()) void observer.refetch({ cancelRefetch });
  }

  return {
    computeStatus() {
      const {
        data: lastSyncedAtMs = null,
        failureReason: error,
        isFetching,
      } = observer.getCurrentResult();
      const pendingCount = syncStore.getPendingCount();
      // `isFetching` also covers the wait before a retry, which is when `error` is set.
      const isRunning = progress !== null || (isFetching && error === null);
      return {
        state: deriveSyncState({ isRunning, isOnline: isOnline(), error, pendingCount }),
        isFirstSync: lastSyncedAtMs === null,
        lastSyncedAtMs,
        pendingCount,
        failedRecords: listFailedRecords(database),
        progress,
      };
    },
    startIfIdle: () => startQuery({ cancelRefetch: false }),
    startImmediately: () => startQuery({ cancelRefetch: progress === null }),
    destroy() {
      unsubscribe();
      queryClient.removeQueries({ queryKey });
    },
  };
}
