import type { RecordByType, RecordType, SyncFields } from '@/domain/records/records';

/** A record in the flat form that `POST /sync` carries. */
export type Change = { [T in RecordType]: { type: T } & RecordByType[T] }[RecordType];

export type TypedRecord = { type: RecordType; record: SyncFields };

export function toChange({ type, record }: TypedRecord): Change {
  return { ...record, type } as Change;
}

export function toTypedRecord({ type, ...record }: Change): TypedRecord {
  return { type, record };
}

/** The merge rule, which the server applies too: the greater `(updatedAt, changeId)` wins. */
export function isNewerVersion(candidate: SyncFields, current: SyncFields | undefined): boolean {
  if (current === undefined) return true;
  const differenceMs = Date.parse(candidate.updatedAt) - Date.parse(current.updatedAt);
  return differenceMs === 0 ? candidate.changeId > current.changeId : differenceMs > 0;
}
