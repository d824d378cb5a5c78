import type { LiveQuery } from './liveQuery';
import type { LocalDatabase } from './localDatabase';
import { runInSlices, waitForNextTask } from './runInSlices';

/**
 * Runs `query` in time slices while it has a subscriber, and again after a key that it read
 * changes. A run is never restarted, so frequent writes cannot starve it.
 */
export function createDeferredQuery<T>(
  database: LocalDatabase,
  query: (database: LocalDatabase) => Generator<void, T>,
  sliceMs?: number,
): LiveQuery<T | undefined> {
  const { tracker } = database;
  let outcome: { result: T | undefined } | { error: unknown } = { result: undefined };
  /** Set on unsubscribing if `outcome` is current, so that it survives until the next write. */
  let lastRun: { readKeys: Set<string>; revision: number } | undefined;

  function runQuery(readKeys: Set<string>, signal: AbortSignal): Promise<T> {
    const steps = tracker.collectReads(readKeys, () => query(database));
    const runStep = () => steps.next();
    return runInSlices(
      { next: () => tracker.collectReads(readKeys, runStep) },
      { sliceMs, signal },
    );
  }

  return {
    getResult() {
      if ('error' in outcome) throw outcome.error;
      return outcome.result;
    },
    subscribe(onChange) {
      const abortController = new AbortController();
      const { signal } = abortController;
      const readKeys = lastRun?.readKeys ?? new Set<string>();
      let isRunning = false;
      let isStale = lastRun?.revision !== tracker.getRevision();

      async function refreshResult(): Promise<void> {
        isRunning = true;
        while (isStale) {
          await waitForNextTask();
          isStale = false;
          readKeys.clear();
          try {
            outcome = { result: await runQuery(readKeys, signal) };
          } catch (error) {
            if (signal.aborted) return;
            outcome = { error };
          }
          onChange();
        }
        isRunning = false;
      }

      const unsubscribe = tracker.subscribe(changedKeys => {
        if (!changedKeys.some(key => readKeys.has(key))) return;
        isStale = true;
        if (!isRunning) void refreshResult();
      });
      void refreshResult();

      return () => {
        unsubscribe();
        abortController.abort();
        lastRun = isRunning ? undefined : { readKeys, revision: tracker.getRevision() };
      };
    },
  };
}
