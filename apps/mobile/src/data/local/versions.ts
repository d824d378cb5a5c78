import type { SyncFields, Timestamp } from '@/domain/records/records';
import type { TypedRecord } from './changes';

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

export function buildTombstone(
  { type, record }: TypedRecord,
  deletedAt: Timestamp,
  changeId: string,
): TypedRecord {
  const updatedAt = computeUpdatedAt(Date.parse(deletedAt), record);
  return { type, record: { ...record, deletedAt, updatedAt, changeId } };
}
