import type { RecordType, SyncFields, Timestamp } from '@/domain/records/records';
import type { AccountFiles } from './accountFiles';
import type { TypedRecord } from './changes';
import type { LocalWriter } from './localWriter';
import { getParentId, listChildRelations, listParentRelations } from './relations';
import { buildCascadedVersion, isCascadedTombstone } from './versions';

/**
 * Propagates a deletion to the parent's children, and reverts that when a later write has restored
 * the parent or moved it away from the deleted ancestor.
 */
type Cascade = {
  /** Tombstones the record if a parent is deleted, and clears a cascaded tombstone if none is. */
  updateRecord: (type: RecordType, id: string) => void;
  /** Calls `updateRecord` for each child whose `deletedAt` differs from `parent`'s, and yields. */
  updateChildren: (parent: TypedRecord) => Generator<void, void>;
};

export function createCascade(
  { records, outbox }: AccountFiles,
  writer: LocalWriter,
  generateId: () => string,
): Cascade {
  function writeDeletedAt(type: RecordType, record: SyncFields, deletedAt: Timestamp | null): void {
    const versions = [{ type, record: buildCascadedVersion(record, deletedAt, generateId()) }];
    outbox.merge(versions);
    records.merge(versions);
  }

  function updateRecord(type: RecordType, id: string): void {
    writer.finishRollback();
    const record = records.get(type, id);
    if (record === undefined) return;
    const parents = listParentRelations(type).map(relation =>
      records.get(relation.parentType, getParentId(record, relation)),
    );
    const deletedParent = parents.find(parent => parent?.deletedAt);

    if (record.deletedAt === null && deletedParent) {
      writeDeletedAt(type, record, deletedParent.deletedAt);
    } else if (isCascadedTombstone(record) && parents.every(parent => parent?.deletedAt === null)) {
      writeDeletedAt(type, record, null);
    }
  }

  return {
    updateRecord,
    *updateChildren({ type, record: parent }) {
      for (const relation of listChildRelations(type)) {
        for (const child of records.listChildren(relation, parent.id)) {
          if (child.deletedAt === parent.deletedAt) continue;
          updateRecord(relation.childType, child.id);
          yield;
        }
      }
    },
  };
}
