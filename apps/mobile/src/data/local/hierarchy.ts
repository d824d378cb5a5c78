import type { RecordType, SyncFields } from '@/domain/records/records';
import type { TypedRecord } from './changes';
import type { RecordStore } from './recordStore';
import { getParentId, listChildRelations, listParentRelations } from './relations';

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
