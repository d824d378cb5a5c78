import type { RecordType, SyncFields } from '@/domain/records/records';
import type { TypedRecord } from './changes';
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

/** Whether `next`, a later version of `previous`, has another parent. */
export function hasMoved(type: RecordType, previous: SyncFields, next: SyncFields): boolean {
  return listParentRelations(type).some(
    relation => getParentId(previous, relation) !== getParentId(next, relation),
  );
}

export function listUndeletedChildren(
  records: RecordStore,
  parentType: RecordType,
  parentId: string,
): TypedRecord[] {
  return listChildRelations(parentType).flatMap(relation =>
    records
      .listChildren(relation, parentId)
      .filter(record => record.deletedAt === null)
      .map(record => ({ type: relation.childType, record })),
  );
}
