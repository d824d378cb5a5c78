import type { Unsubscribe } from '@/platform/Unsubscribe';

type ChangeListener = (changedKeys: readonly string[]) => void;

/** Records which keys a query reads, and reports which keys each operation changed. */
export type ChangeTracker = {
  markRead: (key: string) => void;
  /** Calls `read` and adds the keys that it reads to `readKeys`. */
  collectReads: <T>(readKeys: Set<string>, read: () => T) => T;
  markChanged: (key: string) => void;
  /** Increases on every `markChanged`. */
  getRevision: () => number;
  /** Reports, in one batch, the keys marked since the previous call. */
  notifyListeners: () => void;
  subscribe: (listener: ChangeListener) => Unsubscribe;
};

export function createChangeTracker(): ChangeTracker {
  const listeners = new Set<ChangeListener>();
  const unreportedKeys = new Set<string>();
  let activeReadKeys: Set<string> | undefined;
  let revision = 0;

  return {
    markRead(key) {
      activeReadKeys?.add(key);
    },
    collectReads(readKeys, read) {
      const outerReadKeys = activeReadKeys;
      activeReadKeys = readKeys;
      try {
        return read();
      } finally {
        activeReadKeys = outerReadKeys;
      }
    },
    markChanged(key) {
      unreportedKeys.add(key);
      revision += 1;
    },
    getRevision: () => revision,
    notifyListeners() {
      if (unreportedKeys.size === 0) return;
      const changedKeys = [...unreportedKeys];
      unreportedKeys.clear();
      listeners.forEach(listener => listener(changedKeys));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
