import type { SyncFields, Timestamp } from '@/domain/records/records';
import type { TypedRecord } from './changes';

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
