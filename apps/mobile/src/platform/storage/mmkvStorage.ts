import { createMMKV, type MMKV } from 'react-native-mmkv';
import type { KeyValueStorage, KeyValueStore } from './KeyValueStorage';

const MAX_MEMORY_PAGE_BYTES = 16 * 1024;

/** Under `meta/`, so that it is not read as a record if a kill leaves it behind. */
const PADDING_KEY = 'meta/padding';

/** `clearAll` truncates the file to one memory page, but leaves the old values in that page. */
function eraseFile(instance: MMKV): void {
  instance.clearAll();
  try {
    instance.set(PADDING_KEY, ' '.repeat(MAX_MEMORY_PAGE_BYTES));
  } catch {
    // The disk is full. The caller must still be able to empty its other files.
  }
  instance.clearAll();
}

function toKeyValueStore(instance: MMKV): KeyValueStore {
  return {
    get: key => instance.getString(key),
    has: key => instance.contains(key),
    set: (key, value) => instance.set(key, value),
    remove(key) {
      // MMKV returns false both for an absent key and for a failed write.
      if (!instance.remove(key) && instance.contains(key)) {
        throw new Error(`Failed to remove key ${key} from store ${instance.id}`);
      }
    },
    listKeys: () => instance.getAllKeys(),
    countKeys: () => instance.length,
  };
}

export function createMmkvStorage(): KeyValueStorage {
  const instances = new Map<string, MMKV>();

  function getInstance(storeId: string): MMKV {
    // The default strategy discards the whole file on a checksum error.
    const instance =
      instances.get(storeId) ?? createMMKV({ id: storeId, recoveryStrategy: 'recover-on-error' });
    instances.set(storeId, instance);
    return instance;
  }

  return {
    openStore: storeId => toKeyValueStore(getInstance(storeId)),
    // `deleteMMKV` would free the native instance while the library's AppState listeners still
    // call it, so the file is erased instead.
    deleteStore: storeId => eraseFile(getInstance(storeId)),
  };
}
