import type { Schemas } from '@/data/remote/Schemas';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { AccountFiles } from './accountFiles';
import { createCascade } from './cascade';
import { toChange, toTypedRecord, type Change } from './changes';
import { CURSOR_KEY } from './keys';
import type { LocalWriter } from './localWriter';
import type { OutboxEntry, RejectionError } from './outbox';

type Cursor = Schemas['Cursor'];
type PushResult = Schemas['PushResult'];
type SyncResponse = Schemas['SyncResponse'];

/** Records written between two yields. */
const BATCH_SIZE = 25;

type FailedChange = { change: Change; error: RejectionError };

/** The side of the local database that sync uses. Its generators yield between write batches. */
export type SyncStore = {
  getCursor: () => Cursor | null;
  getPendingCount: () => number;
  scanPendingChanges: () => Generator<Change, void>;
  listFailedChanges: () => FailedChange[];
  /** Makes every failed change pending again. */
  retryFailedChanges: () => void;
  applyResponse: (response: SyncResponse) => Generator<void, void>;
  /** Puts every record in the outbox, then clears the cursor. It deletes nothing. */
  queueFullResync: () => Generator<void, void>;
  subscribeToLocalWrites: (listener: () => void) => Unsubscribe;
};

export function createSyncStore(
  files: AccountFiles,
  writer: LocalWriter,
  generateId: () => string,
): SyncStore {
  const { recordsFile, records, outbox, tracker } = files;
  const cascade = createCascade(files, writer, generateId);

  function getCursor(): Cursor | null {
    return (recordsFile.get(CURSOR_KEY) as Cursor | undefined) ?? null;
  }

  function writeCursor(cursor: Cursor | undefined): void {
    writer.finishRollback();
    recordsFile.write([{ key: CURSOR_KEY, value: cursor }]);
  }

  function* writeInBatches<T>(
    items: Iterable<T>,
    writeBatch: (batch: T[]) => void,
  ): Generator<void, void> {
    let batch: T[] = [];
    writer.finishRollback();
    for (const item of items) {
      batch.push(item);
      if (batch.length < BATCH_SIZE) continue;
      writeBatch(batch);
      batch = [];
      yield;
      writer.finishRollback();
    }
    writeBatch(batch);
  }

  /** An entry with another changeId was edited during the push, and is still pending. */
  function findPushedEntry({ type, id, changeId }: PushResult): OutboxEntry | undefined {
    const entry = outbox.get(type, id);
    return entry?.record.changeId === changeId ? entry : undefined;
  }

  /** A failed write may have reached only the outbox, and the server returns no pushed record. */
  function storePushedRecords(results: PushResult[]): void {
    records.merge(results.map(findPushedEntry).filter(entry => entry !== undefined));
  }

  /**
   * Runs before the pushed entries are removed and the cursor advances, so that it is repeated after
   * a kill. The children of a pulled tombstone are left to the phone that pushed it. A pulled
   * undeleted record is never tombstoned, or phones that disagree on its parent would not converge.
   */
  function* cascadeDeletions(changes: Change[], results: PushResult[]): Generator<void, void> {
    for (const change of changes) {
      const { type, id, deletedAt } = change;
      if (deletedAt === null) yield* cascade.updateChildren({ type, record: change });
      else cascade.updateRecord(type, id);
      yield;
    }
    for (const result of results) {
      const entry = findPushedEntry(result);
      // Other phones never see a rejected write, so they would undo its cascade.
      if (entry === undefined || result.status === 'rejected') continue;
      cascade.updateRecord(entry.type, entry.record.id);
      yield* cascade.updateChildren(entry);
      yield;
    }
  }

  function applyPushResults(results: PushResult[]): void {
    const acknowledgedEntries: OutboxEntry[] = [];
    const rejectedEntries: OutboxEntry[] = [];
    for (const result of results) {
      const entry = findPushedEntry(result);
      if (entry === undefined) continue;
      const { status, error = { field: '', reason: status } } = result;
      if (status === 'rejected') rejectedEntries.push({ ...entry, error });
      else acknowledgedEntries.push(entry);
    }
    outbox.put(rejectedEntries);
    outbox.remove(acknowledgedEntries);
  }

  return {
    getCursor,
    getPendingCount: outbox.getPendingCount,
    *scanPendingChanges() {
      for (const entry of outbox.scanPendingEntries()) {
        if (!writer.isAwaitingRollback(entry.record.changeId)) yield toChange(entry);
      }
    },
    listFailedChanges: () =>
      outbox
        .listFailedEntries()
        .flatMap(entry => (entry.error ? [{ change: toChange(entry), error: entry.error }] : [])),
    retryFailedChanges() {
      writer.finishRollback();
      // A pull may have replaced the rejected version with a newer one that the server accepts.
      outbox.put(
        outbox
          .listFailedEntries()
          .map(({ type, record }) => ({ type, record: records.get(type, record.id) ?? record })),
      );
      tracker.notifyListeners();
    },
    *applyResponse({ pushResults, changes, cursor }) {
      try {
        // The checkpoint goes first, so that a server restore which drops these writes is detected.
        // The version goes last, so that an interrupted page is pulled again.
        writeCursor({
          syncVersion: getCursor()?.syncVersion ?? 0,
          checkpointId: cursor.checkpointId,
        });
        yield* writeInBatches(changes, batch => records.merge(batch.map(toTypedRecord)));
        yield* writeInBatches(pushResults, storePushedRecords);
        yield* cascadeDeletions(changes, pushResults);
        yield* writeInBatches(pushResults, applyPushResults);
        writeCursor(cursor);
      } finally {
        tracker.notifyListeners();
      }
    },
    *queueFullResync() {
      yield* writeInBatches(records.scanRecords(), outbox.merge);
      writeCursor(undefined);
      tracker.notifyListeners();
    },
    subscribeToLocalWrites: writer.subscribe,
  };
}
