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

/** How many versions cascades have written since the record's last edit. */
function getCascadeCount({ changeId }: SyncFields): number {
  if (!changeId.startsWith(CASCADE_CHANGE_ID_PREFIX)) return 0;
  return Number(changeId.split('-')[3]);
}

/**
 * The result beats `previous`, and loses to any concurrent edit: `updatedAt` stays 1 ms after the
 * last edit's, and `changeId` is `00000000-0000-0000-<cascade count>-<random>`.
 */
export function buildCascadedVersion(
  previous: SyncFields,
  deletedAt: Timestamp | null,
  randomId: string,
): SyncFields {
  const previousCount = getCascadeCount(previous);
  const updatedAtMs = Date.parse(previous.updatedAt) + (previousCount === 0 ? 1 : 0);
  const countDigits = String(previousCount + 1).padStart(4, '0');
  return {
    ...previous,
    deletedAt,
    updatedAt: new Date(updatedAtMs).toISOString(),
    changeId: `${CASCADE_CHANGE_ID_PREFIX}${countDigits}-${randomId.slice(-12)}`,
  };
}

/** Whether the record is deleted only because a parent was. */
export function isCascadedTombstone(record: SyncFields): boolean {
  return record.deletedAt !== null && getCascadeCount(record) > 0;
}
