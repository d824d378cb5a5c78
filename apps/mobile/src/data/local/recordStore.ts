import type { RecordType, SyncFields } from '@/domain/records/records';
import type { TypedRecord } from './changes';
import type { ChangeTracker } from './changeTracker';
import type { CountedStore, ReadOptions } from './countedStore';
import {
  buildParentIndexKey,
  buildRecordKey,
  buildTypeIndexKey,
  isRecordKey,
  listIndexKeys,
  parseRecordType,
} from './keys';
import { getParentId, type Relation } from './relations';
import { isNewerVersion } from './versions';

/** An undefined `record` removes the stored version. */
type RecordUpdate = { type: RecordType; id: string; record: SyncFields | undefined };

/** `next` is undefined if the record was removed. */
type Replacement = { type: RecordType; previous: SyncFields; next: SyncFields | undefined };

type ReplacementListener = (replacement: Replacement) => void;

/** The records and indexes of the `records` file. Reads include tombstones and orphans. */
export type RecordStore = {
  get: (type: RecordType, id: string) => SyncFields | undefined;
  listByType: (type: RecordType) => SyncFields[];
  listChildren: (relation: Relation, parentId: string, options?: ReadOptions) => SyncFields[];
  /** Lists every key of the file, so only repair and a full resync call it. */
  scanRecords: () => Generator<TypedRecord, void>;
  addToIndexes: (typedRecords: readonly TypedRecord[]) => void;
  /** Writes the records that are newer than their stored versions, index entries first. */
  merge: (typedRecords: readonly TypedRecord[]) => void;
  /** Returns a function that restores the current stored versions of these records. */
  prepareRollback: (typedRecords: readonly TypedRecord[]) => () => void;
  /** Calls `listener` during each write that replaces or removes a stored version. */
  subscribeToReplacements: (listener: ReplacementListener) => void;
};

export function createRecordStore(store: CountedStore, tracker: ChangeTracker): RecordStore {
  const replacementListeners: ReplacementListener[] = [];

  function readRecord(key: string, options?: ReadOptions): SyncFields | undefined {
    return store.get(key, options) as SyncFields | undefined;
  }

  function readIndex(indexKey: string, options?: ReadOptions): readonly string[] {
    return (store.get(indexKey, options) as string[] | undefined) ?? [];
  }

  // Only the index key is tracked, because a write to a record also marks its index keys.
  function listIndexedRecords(
    type: RecordType,
    indexKey: string,
    options?: ReadOptions,
  ): SyncFields[] {
    tracker.markRead(indexKey);
    return readIndex(indexKey, options)
      .map(id => readRecord(buildRecordKey(type, id), options))
      .filter(record => record !== undefined);
  }

  function addToIndexes(typedRecords: readonly TypedRecord[]): void {
    const idsByIndexKey = new Map<string, Set<string>>();
    for (const typedRecord of typedRecords) {
      for (const indexKey of listIndexKeys(typedRecord)) {
        const ids = idsByIndexKey.get(indexKey) ?? new Set(readIndex(indexKey));
        idsByIndexKey.set(indexKey, ids.add(typedRecord.record.id));
      }
    }
    store.write(
      [...idsByIndexKey]
        .filter(([indexKey, ids]) => ids.size > readIndex(indexKey).length)
        .map(([indexKey, ids]) => ({ key: indexKey, value: [...ids] })),
    );
  }

  function markIndexesChanged(type: RecordType, record: SyncFields | undefined): void {
    if (record !== undefined) listIndexKeys({ type, record }).forEach(tracker.markChanged);
  }

  function writeRecords(updates: readonly RecordUpdate[]): void {
    const entries = updates.map(({ type, id, record }) => {
      const key = buildRecordKey(type, id);
      return { key, value: record, type, previousRecord: readRecord(key) };
    });
    store.write(entries, ({ key, value, type, previousRecord }) => {
      tracker.markChanged(key);
      markIndexesChanged(type, previousRecord);
      markIndexesChanged(type, value);
      if (previousRecord === undefined) return;
      replacementListeners.forEach(listener =>
        listener({ type, previous: previousRecord, next: value }),
      );
    });
  }

  return {
    get(type, id) {
      const key = buildRecordKey(type, id);
      tracker.markRead(key);
      return readRecord(key);
    },
    listByType: type => listIndexedRecords(type, buildTypeIndexKey(type)),
    listChildren: (relation, parentId, options) =>
      listIndexedRecords(
        relation.childType,
        buildParentIndexKey(relation, parentId),
        options,
      ).filter(child => getParentId(child, relation) === parentId),
    *scanRecords() {
      for (const key of store.listKeys()) {
        const record = isRecordKey(key) ? readRecord(key) : undefined;
        if (record !== undefined) yield { type: parseRecordType(key), record };
      }
    },
    addToIndexes,
    merge(typedRecords) {
      const newerRecords = typedRecords.filter(({ type, record }) =>
        isNewerVersion(record, readRecord(buildRecordKey(type, record.id))),
      );
      addToIndexes(newerRecords);
      writeRecords(newerRecords.map(({ type, record }) => ({ type, id: record.id, record })));
    },
    prepareRollback(typedRecords) {
      const updates = typedRecords.map(({ type, record: { id } }) => ({
        type,
        id,
        record: readRecord(buildRecordKey(type, id)),
      }));
      return () => writeRecords(updates);
    },
    subscribeToReplacements(listener) {
      replacementListeners.push(listener);
    },
  };
}
