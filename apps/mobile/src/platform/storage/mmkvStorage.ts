import { createMMKV, type MMKV } from 'react-native-mmkv';
import type { KeyValueStorage, KeyValueStore } from './KeyValueStorage';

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
    // call it, so the file is truncated instead.
    deleteStore: storeId => getInstance(storeId).clearAll(),
  };
}
