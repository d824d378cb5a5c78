import type { RecordFields, RecordType, SyncFields } from '@/domain/records/records';
import type { Clock } from '@/platform/clock/Clock';
import type { ReadOptions } from './countedStore';
import type { LocalWriter } from './localWriter';
import type { RecordStore } from './recordStore';
import { listParentRelations, type ParentField } from './relations';
import { computeUpdatedAt, isCascadedTombstone } from './versions';
import type { Visibility } from './visibility';

/**
 * Reads hide a record that is deleted, or whose parent is deleted or absent. They return cached
 * records, which must not be mutated, in new unsorted arrays. A failed write throws.
 */
export type Table<T extends SyncFields, Field extends ParentField = never> = {
  get: (id: string) => T | undefined;
  listBy: (field: Field, parentId: string, options?: ReadOptions) => T[];
  create: (fields: RecordFields<T>, id?: string) => T;
  createMany: (fieldsList: readonly RecordFields<T>[]) => T[];
  /** A record that `delete` tombstoned stays deleted. */
  update: (id: string, patch: Partial<RecordFields<T>>) => T;
  /** Tombstones the record, which hides its descendants. The next sync tombstones them. */
  delete: (id: string) => void;
  /** Clears the record's tombstone. The next sync clears those that it cascaded. */
  restore: (id: string) => T;
};

/** A table of one of `LISTABLE_TYPES`. */
export type ListableTable<T extends SyncFields, Field extends ParentField = never> = Table<
  T,
  Field
> & { listAll: () => T[] };

type TableContext = {
  records: RecordStore;
  visibility: Visibility;
  writer: LocalWriter;
  clock: Clock;
  generateId: () => string;
};

export function createTable<T extends SyncFields>(
  type: RecordType,
  { records, visibility, writer, clock, generateId }: TableContext,
): ListableTable<T, ParentField> {
  const { isVisible, getVisibleRecord } = visibility;
  const parentRelations = listParentRelations(type);

  function buildVersionFields(previous?: SyncFields): Pick<SyncFields, 'updatedAt' | 'changeId'> {
    return { updatedAt: computeUpdatedAt(clock.now(), previous), changeId: generateId() };
  }

  function buildRecord(fields: RecordFields<T>, id: string, previous?: SyncFields): T {
    return { ...fields, id, deletedAt: null, ...buildVersionFields(previous) } as T;
  }

  function getPreviousVersion(id: string): T | undefined {
    writer.finishRollback();
    return records.get(type, id) as T | undefined;
  }

  function saveRecord(record: T): T {
    writer.write([{ type, record }]);
    return record;
  }

  function savePatch(id: string, patch: Partial<RecordFields<T>> | { deletedAt: null }): T {
    const previous = getPreviousVersion(id);
    if (previous === undefined) throw new Error(`No ${type} has id ${id}`);
    // The new version has no cascade mark, so no cascade could clear a tombstone kept in it.
    const deletedAt = isCascadedTombstone(previous) ? null : previous.deletedAt;
    return saveRecord({ ...previous, deletedAt, ...patch, id, ...buildVersionFields(previous) });
  }

  return {
    get: id => getVisibleRecord(type, id) as T | undefined,
    listAll: () =>
      records.listByType(type).filter(record => isVisible(record, parentRelations)) as T[],
    listBy(field, parentId, options) {
      const relation = parentRelations.find(candidate => candidate.field === field);
      if (relation === undefined) throw new Error(`Type ${type} has no index on ${field}`);
      if (getVisibleRecord(relation.parentType, parentId) === undefined) return [];
      const otherRelations = parentRelations.filter(candidate => candidate !== relation);
      return records
        .listChildren(relation, parentId, options)
        .filter(record => isVisible(record, otherRelations)) as T[];
    },
    create: (fields, id = generateId()) =>
      saveRecord(buildRecord(fields, id, getPreviousVersion(id))),
    createMany(fieldsList) {
      const createdRecords = fieldsList.map(fields => buildRecord(fields, generateId()));
      writer.write(createdRecords.map(record => ({ type, record })));
      return createdRecords;
    },
    update: savePatch,
    delete(id) {
      const record = getPreviousVersion(id);
      if (record === undefined || record.deletedAt !== null) return;
      const deletedAt = new Date(clock.now()).toISOString();
      saveRecord({ ...record, deletedAt, ...buildVersionFields(record) });
    },
    restore: id => savePatch(id, { deletedAt: null }),
  };
}
