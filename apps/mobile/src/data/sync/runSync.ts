import { runInSlices } from '@/data/local/runInSlices';
import type { SyncStore } from '@/data/local/syncStore';
import { ApiError } from '@/data/remote/ApiError';
import type { Schemas } from '@/data/remote/Schemas';
import { collectPushPage } from './collectPushPage';

type SyncRequest = Schemas['SyncRequest'];
type SyncResponse = Schemas['SyncResponse'];

/** The server's limit on records per request. */
const MAX_PUSH_PAGE_SIZE = 1000;

/** Calls `POST /sync`, and rejects with an `ApiError`. */
export type PostSync = (request: SyncRequest) => Promise<SyncResponse>;

export type SyncProgress = { pushedCount: number; pulledCount: number };

type SyncOptions = {
  syncStore: SyncStore;
  postSync: PostSync;
  pushPageSize?: number;
  /** Once it is aborted, nothing more is sent or written. */
  signal?: AbortSignal;
  /** A response is not stored while it returns true. */
  isPaused?: () => boolean;
  /** Receives the totals of this run after each page. */
  onProgress?: (progress: SyncProgress) => void;
};

async function syncPage({
  syncStore,
  postSync,
  pushPageSize = MAX_PUSH_PAGE_SIZE,
  signal,
  isPaused,
}: SyncOptions): Promise<SyncResponse> {
  const changes = await runInSlices(collectPushPage(syncStore.scanPendingChanges(), pushPageSize), {
    signal,
  });
  if (signal?.aborted) throw new Error('runSync was aborted by its signal');
  const response = await postSync({ cursor: syncStore.getCursor(), changes });
  // A proxy can answer 200 with a page of its own.
  if (response.pushResults?.length !== changes.length) {
    throw new ApiError(`Expected ${changes.length} pushResults in the response`, {
      kind: 'http',
      status: 200,
    });
  }
  await runInSlices(syncStore.applyResponse(response), { signal, isPaused });
  return response;
}

/** The server refuses the cursor if its database was restored from an earlier backup. */
async function syncPageWithResync(options: SyncOptions): Promise<SyncResponse> {
  try {
    return await syncPage(options);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'cursor_invalid')) throw error;
    await runInSlices(options.syncStore.queueFullResync(), { signal: options.signal });
    return syncPage(options);
  }
}

/**
 * Pushes and pulls pages until nothing is pending and the server has no more changes.
 * The caller runs one at a time per database. A failed run can be repeated safely.
 */
export async function runSync(options: SyncOptions): Promise<void> {
  let pushedCount = 0;
  let pulledCount = 0;
  let hasMore = true;
  while (hasMore || options.syncStore.getPendingCount() > 0) {
    const response = await syncPageWithResync(options);
    pushedCount += response.pushResults.length;
    pulledCount += response.changes.length;
    hasMore = response.hasMore;
    options.onProgress?.({ pushedCount, pulledCount });
  }
}
