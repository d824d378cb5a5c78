import type { SyncFields, Timestamp } from '@/domain/records/records';

/** Marks a version that a cascade wrote. No version 4 UUID starts with it, and all sort after it. */
const CASCADE_CHANGE_ID_PREFIX = '00000000-0000-0000-';

/** The merge rule, which the server applies too: the greater `(updatedAt, changeId)` wins. */
export function isNewerVersion(candidate: SyncFields, current: SyncFields | undefined): boolean {
  if (current === undefined) return true;
  const differenceMs = Date.parse(candidate.updatedAt) - Date.parse(current.updatedAt);
  return differenceMs === 0 ? candidate.changeId > current.changeId : differenceMs > 0;
}

/** An edit always beats the version that it was made on, even if `nowMs` is behind that version. */
export function computeUpdatedAt(nowMs: number, previous: SyncFields | undefined): Timestamp {
  const minUpdatedAtMs = previous === undefined ? 0 : Date.parse(previous.updatedAt) + 1;
  return new Date(Math.max(nowMs, minUpdatedAtMs)).toISOString();
}

/** The result beats `previous`, and loses to any edit of `previous` on another phone. */
export function buildCascadedVersion(
  previous: SyncFields,
  deletedAt: Timestamp | null,
  randomId: string,
): SyncFields {
  return {
    ...previous,
    deletedAt,
    updatedAt: new Date(Date.parse(previous.updatedAt) + 1).toISOString(),
    changeId: CASCADE_CHANGE_ID_PREFIX + randomId.slice(CASCADE_CHANGE_ID_PREFIX.length),
  };
}

/** Whether the record is deleted only because a parent was. */
export function isCascadedTombstone({ deletedAt, changeId }: SyncFields): boolean {
  return deletedAt !== null && changeId.startsWith(CASCADE_CHANGE_ID_PREFIX);
}
