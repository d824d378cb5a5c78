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
