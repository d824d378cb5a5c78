import type {
  Athlete,
  CustomProtocol,
  Jump,
  JumpSet,
  Roster,
  Session,
  Settings,
  Target,
} from '@/domain/records/records';
import type { Clock } from '@/platform/clock/Clock';
import type { KeyValueStorage, KeyValueStore } from '@/platform/storage/KeyValueStorage';
import { deleteAccountFiles, openAccountFiles } from './accountFiles';
import type { ChangeTracker } from './changeTracker';
import { createLocalWriter } from './localWriter';
import { recoverFiles } from './recoverFiles';
import { createSyncStore, type SyncStore } from './syncStore';
import { createTable, type ListableTable, type Table } from './table';
import { createVisibility } from './visibility';

export type LocalDatabase = {
  accountId: string;
  rosters: ListableTable<Roster>;
  athletes: Table<Athlete, 'rosterId'>;
  protocols: ListableTable<CustomProtocol>;
  targets: Table<Target, 'sessionId'>;
  sessions: ListableTable<Session, 'rosterId'>;
  sets: Table<JumpSet, 'sessionId' | 'athleteId'>;
  jumps: Table<Jump, 'setId'>;
  settings: Table<Settings>;
  /** The account's values that never sync. Access them through `createDeviceValue`. */
  deviceStore: KeyValueStore;
  syncStore: SyncStore;
  tracker: Pick<ChangeTracker, 'collectReads' | 'getRevision' | 'subscribe'>;
};

type DatabaseLocation = { storage: KeyValueStorage; accountId: string };

type LocalDatabaseOptions = DatabaseLocation & { clock: Clock; generateId: () => string };

/** Throws `UnsupportedFormatError` if a later release wrote the account's files. */
export function openLocalDatabase({
  storage,
  accountId,
  clock,
  generateId,
}: LocalDatabaseOptions): LocalDatabase {
  const files = openAccountFiles(storage, accountId);
  recoverFiles(files);
  const { records, tracker } = files;
  const writer = createLocalWriter(files);
  const visibility = createVisibility(records, tracker);
  const context = { records, visibility, writer, clock, generateId };

  return {
    accountId,
    rosters: createTable('roster', context),
    athletes: createTable('athlete', context),
    protocols: createTable('protocol', context),
    targets: createTable('target', context),
    sessions: createTable('session', context),
    sets: createTable('set', context),
    jumps: createTable('jump', context),
    settings: createTable('settings', context),
    deviceStore: files.deviceFile,
    syncStore: createSyncStore(files, writer, generateId),
    tracker,
  };
}

/** Removes the account's files, including its pending writes. */
export function deleteLocalDatabase({ storage, accountId }: DatabaseLocation): void {
  deleteAccountFiles(storage, accountId);
}
