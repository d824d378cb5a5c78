import type { TypedRecord } from './changes';
import type { ChangeTracker } from './changeTracker';
import type { CountedStore } from './countedStore';
import { buildRecordKey, isRecordKey } from './keys';
import { isNewerVersion } from './versions';

/** Queries track the outbox as a whole. */
const OUTBOX_TRACKING_KEY = 'outbox';

/** Why the server rejected a record. */
export type RejectionError = { field: string; reason: string };

export type OutboxEntry = TypedRecord & { error?: RejectionError };

/** An undefined `value` removes the entry. */
type EntryUpdate = { key: string; value: OutboxEntry | undefined };

/** A copy of each record that the server has not acknowledged. */
export type Outbox = {
  get: (type: string, id: string) => OutboxEntry | undefined;
  getPendingCount: () => number;
  /** Reads the entries that have no error, one at a time. */
  scanPendingEntries: () => Generator<OutboxEntry, void>;
  listFailedEntries: () => OutboxEntry[];
  /** Writes the entries, replacing the stored ones. */
  put: (entries: readonly OutboxEntry[]) => void;
  /** Adds the records that have no entry, or are newer than their entry. */
  merge: (typedRecords: readonly TypedRecord[]) => void;
  remove: (entries: readonly OutboxEntry[]) => void;
  /** Returns a function that restores the current entries of these records. */
  prepareRollback: (typedRecords: readonly TypedRecord[]) => () => void;
};

function buildEntryKey({ type, record }: TypedRecord): string {
  return buildRecordKey(type, record.id);
}

export function openOutbox(store: CountedStore, tracker: ChangeTracker): Outbox {
  const pendingKeys = new Set<string>();
  const failedKeys = new Set<string>();

  function readEntry(key: string): OutboxEntry | undefined {
    return store.get(key) as OutboxEntry | undefined;
  }

  function* scanEntries(keys: Set<string>): Generator<OutboxEntry, void> {
    tracker.markRead(OUTBOX_TRACKING_KEY);
    for (const key of keys) {
      const entry = readEntry(key);
      if (entry !== undefined) yield entry;
    }
  }

  function classifyKey({ key, value }: EntryUpdate): void {
    // A key that stays pending keeps its position, so a scan in progress cannot visit it twice.
    if (value !== undefined && value.error === undefined) pendingKeys.add(key);
    else pendingKeys.delete(key);
    if (value?.error !== undefined) failedKeys.add(key);
    else failedKeys.delete(key);
  }

  function writeUpdates(updates: readonly EntryUpdate[]): void {
    store.write(updates, update => {
      classifyKey(update);
      tracker.markChanged(OUTBOX_TRACKING_KEY);
    });
  }

  function put(entries: readonly OutboxEntry[]): void {
    writeUpdates(entries.map(entry => ({ key: buildEntryKey(entry), value: entry })));
  }

  for (const key of store.listKeys().filter(isRecordKey)) {
    classifyKey({ key, value: readEntry(key) });
  }

  return {
    get: (type, id) => readEntry(buildRecordKey(type, id)),
    getPendingCount() {
      tracker.markRead(OUTBOX_TRACKING_KEY);
      return pendingKeys.size;
    },
    scanPendingEntries: () => scanEntries(pendingKeys),
    listFailedEntries: () => [...scanEntries(failedKeys)],
    put,
    merge(typedRecords) {
      put(
        typedRecords.filter(typedRecord =>
          isNewerVersion(typedRecord.record, readEntry(buildEntryKey(typedRecord))?.record),
        ),
      );
    },
    remove(entries) {
      writeUpdates(entries.map(entry => ({ key: buildEntryKey(entry), value: undefined })));
    },
    prepareRollback(typedRecords) {
      const updates = typedRecords.map(buildEntryKey).map(key => ({ key, value: readEntry(key) }));
      return () => writeUpdates(updates);
    },
  };
}
