import type { KeyValueStorage, KeyValueStore } from '@/platform/storage/KeyValueStorage';
import { createChangeTracker, type ChangeTracker } from './changeTracker';
import { openCountedStore, type CountedStore } from './countedStore';
import { checkFormatVersion } from './formatVersion';
import { openOutbox, type Outbox } from './outbox';
import { createRecordStore, type RecordStore } from './recordStore';

const FILE_NAMES = ['records', 'outbox', 'device'] as const;

/** The storage files of one account, and the typed views of them. */
export type AccountFiles = {
  recordsFile: CountedStore;
  outboxFile: CountedStore;
  deviceFile: KeyValueStore;
  records: RecordStore;
  outbox: Outbox;
  tracker: ChangeTracker;
};

function buildStoreId(accountId: string, fileName: (typeof FILE_NAMES)[number]): string {
  return `${accountId}.${fileName}`;
}

export function openDeviceFile(storage: KeyValueStorage, accountId: string): KeyValueStore {
  return storage.openStore(buildStoreId(accountId, 'device'));
}

export function openAccountFiles(storage: KeyValueStorage, accountId: string): AccountFiles {
  const recordsFile = openCountedStore(storage.openStore(buildStoreId(accountId, 'records')));
  checkFormatVersion(recordsFile);
  const outboxFile = openCountedStore(storage.openStore(buildStoreId(accountId, 'outbox')));
  const tracker = createChangeTracker();
  return {
    recordsFile,
    outboxFile,
    deviceFile: openDeviceFile(storage, accountId),
    records: createRecordStore(recordsFile, tracker),
    outbox: openOutbox(outboxFile, tracker),
    tracker,
  };
}

export function deleteAccountFiles(storage: KeyValueStorage, accountId: string): void {
  FILE_NAMES.forEach(fileName => storage.deleteStore(buildStoreId(accountId, fileName)));
}
