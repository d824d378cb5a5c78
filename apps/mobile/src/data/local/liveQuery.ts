import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { LocalDatabase } from './localDatabase';

/** A query result for one subscriber, in the form that `useSyncExternalStore` takes. */
export type LiveQuery<T> = {
  getResult: () => T;
  subscribe: (onChange: () => void) => Unsubscribe;
};

/** Caches the result of `query` until a key that it read changes. */
export function createLiveQuery<T>(
  database: LocalDatabase,
  query: (database: LocalDatabase) => T,
): LiveQuery<T> {
  const { tracker } = database;
  let lastRun: { result: T; readKeys: Set<string>; revision: number } | undefined;

  return {
    getResult() {
      if (lastRun === undefined) {
        const readKeys = new Set<string>();
        const result = tracker.collectReads(readKeys, () => query(database));
        lastRun = { result, readKeys, revision: tracker.getRevision() };
      }
      return lastRun.result;
    },
    subscribe(onChange) {
      function invalidateResult(): void {
        lastRun = undefined;
        onChange();
      }

      // React subscribes after it renders, and a write can come in between.
      if (lastRun !== undefined && lastRun.revision !== tracker.getRevision()) invalidateResult();
      return tracker.subscribe(changedKeys => {
        if (changedKeys.some(key => lastRun?.readKeys.has(key))) invalidateResult();
      });
    },
  };
}
