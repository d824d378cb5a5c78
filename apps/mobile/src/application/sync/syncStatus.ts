import { ApiError } from '@/data/remote/ApiError';
import type { SyncProgress } from '@/data/sync/runSync';
import type { FailedRecord } from './listFailedRecords';

/**
 * `syncing` includes the short wait after a write. `offline` means that the phone has no network,
 * and `unreachable` that it has one but the server did not answer.
 */
export type SyncState =
  'upToDate' | 'syncing' | 'offline' | 'unreachable' | 'serverError' | 'storageError';

export type SyncStatus = {
  state: SyncState;
  /** True until a sync of this account has completed on this phone. */
  isFirstSync: boolean;
  lastSyncedAtMs: number | null;
  /** Records that wait for a push, excluding `failedRecords`. */
  pendingCount: number;
  failedRecords: FailedRecord[];
  /** Null unless a sync is running. The total number of records to pull is not known. */
  progress: SyncProgress | null;
};

type SyncConditions = {
  isRunning: boolean;
  isOnline: boolean;
  error: Error | null;
  pendingCount: number;
};

export function deriveSyncState({
  isRunning,
  isOnline,
  error,
  pendingCount,
}: SyncConditions): SyncState {
  if (isRunning) return 'syncing';
  if (!isOnline) return 'offline';
  if (error instanceof ApiError) return error.kind === 'network' ? 'unreachable' : 'serverError';
  if (error !== null) return 'storageError';
  return pendingCount > 0 ? 'syncing' : 'upToDate';
}
