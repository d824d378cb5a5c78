import type { KeyValueStorage, KeyValueStore } from '@/platform/storage/KeyValueStorage';

/** Keys read and written. Listing a store's keys counts as reading each of them. */
type AccessCounts = { readCount: number; writeCount: number };

type WriteFailureOptions = {
  /** How many writes succeed first. Default: 0. */
  afterCount?: number;
  /** How many writes fail then. Default: all, as with a full disk or a killed process. */
  failureCount?: number;
  /** Receives the store of the first write that fails. */
  onFirstFailure?: (storeId: string) => void;
};

export type MemoryStorage = KeyValueStorage & {
  listStoreIds: () => string[];
  getAccessCounts: () => AccessCounts;
  resetAccessCounts: () => void;
  /** Makes `set` and `remove` throw, in every store. */
  failWrites: (options?: WriteFailureOptions) => void;
  allowWrites: () => void;
  /** Drops the keys that `shouldDropKey` selects (default: all), as MMKV's recovery can. */
  corruptStore: (storeId: string, shouldDropKey?: (key: string, index: number) => boolean) => void;
};

export function createMemoryStorage(): MemoryStorage {
  const valuesByStoreId = new Map<string, Map<string, string>>();
  let counts: AccessCounts = { readCount: 0, writeCount: 0 };
  let remainingSuccessCount = 0;
  let remainingFailureCount = 0;
  let reportFailure: WriteFailureOptions['onFirstFailure'];

  function countWrite(storeId: string, key: string): void {
    if (remainingSuccessCount > 0) {
      remainingSuccessCount -= 1;
    } else if (remainingFailureCount > 0) {
      remainingFailureCount -= 1;
      reportFailure?.(storeId);
      reportFailure = undefined;
      throw new Error(`Simulated write failure for key ${key}`);
    }
    counts.writeCount += 1;
  }

  function openStore(storeId: string): KeyValueStore {
    const values = valuesByStoreId.get(storeId) ?? new Map<string, string>();
    valuesByStoreId.set(storeId, values);
    return {
      get(key) {
        counts.readCount += 1;
        return values.get(key);
      },
      has(key) {
        counts.readCount += 1;
        return values.has(key);
      },
      set(key, value) {
        countWrite(storeId, key);
        values.set(key, value);
      },
      remove(key) {
        countWrite(storeId, key);
        values.delete(key);
      },
      listKeys() {
        counts.readCount += values.size;
        return [...values.keys()];
      },
      countKeys: () => values.size,
    };
  }

  return {
    openStore,
    deleteStore(storeId) {
      valuesByStoreId.delete(storeId);
    },
    listStoreIds: () => [...valuesByStoreId.keys()],
    getAccessCounts: () => ({ ...counts }),
    resetAccessCounts() {
      counts = { readCount: 0, writeCount: 0 };
    },
    failWrites({ afterCount = 0, failureCount = Infinity, onFirstFailure } = {}) {
      reportFailure = onFirstFailure;
      remainingSuccessCount = afterCount;
      remainingFailureCount = failureCount;
    },
    allowWrites() {
      remainingFailureCount = 0;
    },
    corruptStore(storeId, shouldDropKey = () => true) {
      const values = valuesByStoreId.get(storeId);
      if (values === undefined) throw new Error(`No store has id ${storeId}`);
      [...values.keys()].filter(shouldDropKey).forEach(key => values.delete(key));
    },
  };
}
