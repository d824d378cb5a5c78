import type { RecordType, SyncFields } from '@/domain/records/records';
import type { TypedRecord } from './changes';
import { buildRecordKey } from './keys';
import type { RecordStore } from './recordStore';
import { getParentId, listChildRelations, listParentRelations, type Relation } from './relations';

/** Whether the record is not deleted, and its parents through `relations` are visible. */
export function isVisible(
  records: RecordStore,
  record: SyncFields,
  relations: readonly Relation[],
): boolean {
  return (
    record.deletedAt === null &&
    relations.every(
      relation =>
        getVisibleRecord(records, relation.parentType, getParentId(record, relation)) !== undefined,
    )
  );
}

/** Returns undefined if the record or any of its ancestors is deleted or absent. */
export function getVisibleRecord(
  records: RecordStore,
  type: RecordType,
  id: string,
): SyncFields | undefined {
  const record = records.get(type, id);
  return record && isVisible(records, record, listParentRelations(type)) ? record : undefined;
}

/** Lists `root` and its undeleted descendants once each, parents first, up to `maxCount`. */
export function listSubtree(
  records: RecordStore,
  root: TypedRecord,
  maxCount: number,
): TypedRecord[] {
  const subtree = new Map([[buildRecordKey(root.type, root.record.id), root]]);
  // A Map iterator also visits the entries added during iteration, which makes this breadth-first.
  for (const parent of subtree.values()) {
    if (subtree.size >= maxCount) break;
    for (const relation of listChildRelations(parent.type)) {
      const type = relation.childType;
      const children = records.listChildren(relation, parent.record.id);
      for (const record of children.filter(child => child.deletedAt === null)) {
        subtree.set(buildRecordKey(type, record.id), { type, record });
      }
    }
  }
  return [...subtree.values()].slice(0, maxCount);
}
