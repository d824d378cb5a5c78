import type { RecordType, SyncFields } from '@/domain/records/records';
import type { ChangeTracker } from './changeTracker';
import type { RecordStore } from './recordStore';
import { getParentId, hasMoved, listParentRelations, type Relation } from './relations';

/** A query tracks this one key in place of each ancestor that is already known to be visible. */
const ANCESTORS_TRACKING_KEY = 'ancestors';

export type Visibility = {
  /** Whether the record is not deleted, and its parents through `relations` are visible. */
  isVisible: (record: SyncFields, relations: readonly Relation[]) => boolean;
  /** Returns undefined if the record or any of its ancestors is deleted or absent. */
  getVisibleRecord: (type: RecordType, id: string) => SyncFields | undefined;
};

/** Caches which parents are visible, because thousands of sets share a few ancestors. */
export function createVisibility(records: RecordStore, tracker: ChangeTracker): Visibility {
  const visibleParentIds = new Set<string>();

  function isParentVisible(type: RecordType, id: string): boolean {
    if (visibleParentIds.has(id)) {
      tracker.markRead(ANCESTORS_TRACKING_KEY);
      return true;
    }
    if (getVisibleRecord(type, id) === undefined) return false;
    visibleParentIds.add(id);
    return true;
  }

  function isVisible(record: SyncFields, relations: readonly Relation[]): boolean {
    return (
      record.deletedAt === null &&
      relations.every(relation =>
        isParentVisible(relation.parentType, getParentId(record, relation)),
      )
    );
  }

  function getVisibleRecord(type: RecordType, id: string): SyncFields | undefined {
    const record = records.get(type, id);
    return record && isVisible(record, listParentRelations(type)) ? record : undefined;
  }

  records.subscribeToReplacements(({ type, previous, next }) => {
    if (!visibleParentIds.has(previous.id)) return;
    if (next?.deletedAt === null && !hasMoved(type, previous, next)) return;
    visibleParentIds.clear();
    tracker.markChanged(ANCESTORS_TRACKING_KEY);
  });

  return { isVisible, getVisibleRecord };
}
