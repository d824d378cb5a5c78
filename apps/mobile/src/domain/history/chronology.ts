import type { Timestamp } from '@/domain/records/records';

type StartedRecord = { startedAt: Timestamp };

export function sortOldestFirst<T extends StartedRecord>(records: readonly T[]): T[] {
  return records
    .map(record => ({ record, startedAtMs: Date.parse(record.startedAt) }))
    .sort((left, right) => left.startedAtMs - right.startedAtMs)
    .map(({ record }) => record);
}

export function sortNewestFirst<T extends StartedRecord>(records: readonly T[]): T[] {
  return sortOldestFirst(records).reverse();
}
