import { groupByKey } from '@/domain/history/groupByKey';
import type { RecordType, SyncFields } from '@/domain/records/records';

export type ParentField = 'rosterId' | 'athleteId' | 'sessionId' | 'setId';

export type Relation = { childType: RecordType; field: ParentField; parentType: RecordType };

/** Each relation has an index, cascades deletion, and hides a child whose parent is hidden. */
const RELATIONS: Relation[] = [
  { childType: 'athlete', field: 'rosterId', parentType: 'roster' },
  { childType: 'session', field: 'rosterId', parentType: 'roster' },
  { childType: 'target', field: 'sessionId', parentType: 'session' },
  { childType: 'set', field: 'sessionId', parentType: 'session' },
  { childType: 'set', field: 'athleteId', parentType: 'athlete' },
  { childType: 'jump', field: 'setId', parentType: 'set' },
];

/** The types that have an index of all their ids. Every insertion rewrites that index. */
export const LISTABLE_TYPES: ReadonlySet<RecordType> = new Set(['roster', 'protocol', 'session']);

const RELATIONS_BY_CHILD_TYPE = new Map(
  groupByKey(RELATIONS, relation => relation.childType).map(group => [group[0].childType, group]),
);

export function listParentRelations(childType: RecordType): readonly Relation[] {
  return RELATIONS_BY_CHILD_TYPE.get(childType) ?? [];
}

export function listChildRelations(parentType: RecordType): Relation[] {
  return RELATIONS.filter(relation => relation.parentType === parentType);
}

/** `child` must be of `relation.childType`. */
export function getParentId(child: SyncFields, relation: Relation): string {
  return (child as SyncFields & Record<ParentField, string>)[relation.field];
}

/** Whether `next`, a later version of `previous`, has another parent. */
export function hasMoved(type: RecordType, previous: SyncFields, next: SyncFields): boolean {
  return listParentRelations(type).some(
    relation => getParentId(previous, relation) !== getParentId(next, relation),
  );
}
