import { createMemoryStorage, type MemoryStorage } from '@dev/fakes/storage/memoryStorage';
import { openDB } from 'idb';

const TABLE_NAME = 'entries';

type Entry = { storeId: string; key: string; value: string };
type Write = Omit<Entry, 'value'> & { value: string | null };

/** Synchronous in-memory storage that is loaded from IndexedDB, and copies every write to it. */
export async function openIndexedDbStorage(): Promise<MemoryStorage> {
  const database = await openDB('airmark-preview', 1, {
    upgrade: newDatabase =>
      newDatabase.createObjectStore(TABLE_NAME, { keyPath: ['storeId', 'key'] }),
  });
  const memoryStorage = createMemoryStorage();
  for (const { storeId, key, value } of (await database.getAll(TABLE_NAME)) as Entry[]) {
    memoryStorage.openStore(storeId).set(key, value);
  }

  const queuedWrites: Write[] = [];

  function flushWrites(): void {
    const transaction = database.transaction(TABLE_NAME, 'readwrite');
    for (const write of queuedWrites.splice(0)) {
      if (write.value === null) void transaction.store.delete([write.storeId, write.key]);
      else void transaction.store.put(write);
    }
    transaction.commit();
  }

  function queueWrite(write: Write): void {
    if (queuedWrites.length === 0) queueMicrotask(flushWrites);
    queuedWrites.push(write);
  }

  return {
    ...memoryStorage,
    openStore(storeId) {
      const store = memoryStorage.openStore(storeId);
      return {
        ...store,
        set(key, value) {
          store.set(key, value);
          queueWrite({ storeId, key, value });
        },
        remove(key) {
          store.remove(key);
          queueWrite({ storeId, key, value: null });
        },
      };
    },
    deleteStore(storeId) {
      memoryStorage
        .openStore(storeId)
        .listKeys()
        .forEach(key => queueWrite({ storeId, key, value: null }));
      memoryStorage.deleteStore(storeId);
    },
  };
}
