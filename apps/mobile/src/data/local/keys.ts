import type { RecordType } from '@/domain/records/records';
import type { TypedRecord } from './changes';
import { getParentId, LISTABLE_TYPES, listParentRelations, type Relation } from './relations';

export const KEY_COUNT_KEY = 'meta/keyCount';
export const FORMAT_VERSION_KEY = 'meta/formatVersion';
export const CURSOR_KEY = 'meta/cursor';

export function buildRecordKey(type: string, id: string): string {
  return `${type}/${id}`;
}

export function isRecordKey(key: string): boolean {
  return !key.startsWith('index/') && !key.startsWith('meta/');
}

export function parseRecordType(recordKey: string): RecordType {
  return recordKey.slice(0, recordKey.indexOf('/')) as RecordType;
}

export function buildTypeIndexKey(type: RecordType): string {
  return `index/${type}`;
}

export function buildParentIndexKey({ childType, field }: Relation, parentId: string): string {
  return `index/${childType}/${field}/${parentId}`;
}

/** The keys of the index entries that must hold the record's id. */
export function listIndexKeys({ type, record }: TypedRecord): string[] {
  const parentIndexKeys = listParentRelations(type).map(relation =>
    buildParentIndexKey(relation, getParentId(record, relation)),
  );
  return LISTABLE_TYPES.has(type) ? [buildTypeIndexKey(type), ...parentIndexKeys] : parentIndexKeys;
}
