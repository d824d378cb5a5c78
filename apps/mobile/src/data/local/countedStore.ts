import type { KeyValueStore } from '@/platform/storage/KeyValueStorage';
import { createBoundedCache } from './boundedCache';
import { KEY_COUNT_KEY } from './keys';
import { parseJson } from './parseJson';

const CACHE_GENERATION_SIZE = 20_000;

/** A single pass over a long history bypasses the cache, where it would only evict useful values. */
export type ReadOptions = { bypassesCache: boolean };

/** An undefined `value` removes the key. */
type StoreEntry = { key: string; value: unknown };

type Update<T> = { entry: T; text: string | undefined; storedText: string | undefined };

/**
 * One storage file of JSON values. It stores its own key count, so that keys dropped by MMKV's
 * recovery from a checksum error are detected when the file is opened.
 */
export type CountedStore = {
  get: (key: string, options?: ReadOptions) => unknown;
  listKeys: () => string[];
  /** Writes in order, and skips entries that change nothing. The keys must be distinct. */
  write: <T extends StoreEntry>(entries: readonly T[], onWritten?: (entry: T) => void) => void;
  isCorrupt: () => boolean;
  /** Removes the count, so that the file opens as corrupt until `markRepaired` is called. */
  markCorrupt: () => void;
  markRepaired: () => void;
};

export function openCountedStore(store: KeyValueStore): CountedStore {
  const cache = createBoundedCache<unknown>(CACHE_GENERATION_SIZE);
  /** Excludes the count's own key. */
  let keyCount = store.countKeys() - (store.has(KEY_COUNT_KEY) ? 1 : 0);
  let storedKeyCount = Number(store.get(KEY_COUNT_KEY));
  let isCorrupt = Number.isNaN(storedKeyCount) || keyCount < storedKeyCount;

  function writeKeyCount(count: number): void {
    if (isCorrupt || count === storedKeyCount) return;
    store.set(KEY_COUNT_KEY, String(count));
    storedKeyCount = count;
  }

  function markCorrupt(): void {
    isCorrupt = true;
    if (store.has(KEY_COUNT_KEY)) store.remove(KEY_COUNT_KEY);
    storedKeyCount = NaN;
  }

  function loadValue(key: string): unknown {
    const text = store.get(key);
    if (text === undefined) return undefined;
    const value = parseJson(text);
    if (value === undefined) markCorrupt();
    return value;
  }

  function loadIntoCache(key: string): unknown {
    const value = loadValue(key);
    if (value !== undefined) cache.set(key, value);
    return value;
  }

  function prepareUpdate<T extends StoreEntry>(entry: T): Update<T> {
    const text = entry.value === undefined ? undefined : JSON.stringify(entry.value);
    return { entry, text, storedText: store.get(entry.key) };
  }

  function applyUpdate({ entry, text, storedText }: Update<StoreEntry>): void {
    if (text === undefined) {
      store.remove(entry.key);
      cache.remove(entry.key);
      keyCount -= 1;
    } else {
      store.set(entry.key, text);
      cache.set(entry.key, entry.value);
      if (storedText === undefined) keyCount += 1;
    }
  }

  return {
    get: (key, options) =>
      options?.bypassesCache ? loadValue(key) : (cache.get(key) ?? loadIntoCache(key)),
    listKeys: () => store.listKeys(),
    write(entries, onWritten) {
      const updates = entries
        .map(prepareUpdate)
        .filter(update => update.text !== update.storedText);
      const addedKeyCount = updates.filter(update => update.storedText === undefined).length;
      // The stored count is never below the number of keys, so no lost key goes undetected.
      writeKeyCount(keyCount + addedKeyCount);
      try {
        for (const update of updates) {
          applyUpdate(update);
          onWritten?.(update.entry);
        }
      } finally {
        writeKeyCount(keyCount);
      }
    },
    isCorrupt: () => isCorrupt,
    markCorrupt,
    markRepaired() {
      isCorrupt = false;
      writeKeyCount(keyCount);
    },
  };
}
