import { toChange, type Change } from '@/data/local/changes';
import type { LocalDatabase } from '@/data/local/localDatabase';
import type {
  Athlete,
  CustomProtocol,
  Jump,
  JumpSet,
  RecordByType,
  RecordType,
  Roster,
  Session,
  Target,
} from '@/domain/records/records';

export type SeedRecords = {
  rosters?: readonly Roster[];
  athletes?: readonly Athlete[];
  protocols?: readonly CustomProtocol[];
  sessions?: readonly Session[];
  targets?: readonly Target[];
  sets?: readonly JumpSet[];
  jumps?: readonly Jump[];
};

function tagRecords<T extends RecordType>(
  type: T,
  records: readonly RecordByType[T][] = [],
): Change[] {
  return records.map(record => toChange({ type, record }));
}

/** Flattens `records` into changes for `POST /sync`, parents first. */
export function toChanges(records: SeedRecords): Change[] {
  return [
    ...tagRecords('roster', records.rosters),
    ...tagRecords('athlete', records.athletes),
    ...tagRecords('protocol', records.protocols),
    ...tagRecords('session', records.sessions),
    ...tagRecords('target', records.targets),
    ...tagRecords('set', records.sets),
    ...tagRecords('jump', records.jumps),
  ];
}

/** Stores `changes` as a pull would, without advancing the cursor. */
export function seedChanges({ syncStore }: LocalDatabase, changes: Change[]): void {
  const cursor = syncStore.getCursor() ?? { syncVersion: 0, checkpointId: null };
  Array.from(syncStore.applyResponse({ pushResults: [], changes, cursor, hasMore: false }));
}

/** Stores `records` as already synced. A record is readable only if its parents are stored too. */
export function seedDatabase(database: LocalDatabase, records: SeedRecords): void {
  seedChanges(database, toChanges(records));
}
