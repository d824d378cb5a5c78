import type { Unsubscribe } from '@/platform/Unsubscribe';
import type { AccountFiles } from './accountFiles';
import type { TypedRecord } from './changes';

export type LocalWriter = {
  /** Stores new local versions, outbox first. On failure it rolls them back and throws. */
  write: (typedRecords: readonly TypedRecord[]) => void;
  /**
   * Retries a rollback that storage refused, and throws if storage refuses it again. It precedes
   * every other write, so a failed write never ends up beside the caller's second attempt.
   */
  finishRollback: () => void;
  isAwaitingRollback: (changeId: string) => boolean;
  /** Calls `listener` after each successful write. */
  subscribe: (listener: () => void) => Unsubscribe;
};

type FailedWrite = { changeIds: Set<string>; rollbackSteps: (() => void)[] };

export function createLocalWriter({ records, outbox, tracker }: AccountFiles): LocalWriter {
  const listeners = new Set<() => void>();
  let failedWrite: FailedWrite | undefined;

  function finishRollback(): void {
    if (failedWrite === undefined) return;
    try {
      failedWrite.rollbackSteps.forEach(runStep => runStep());
      failedWrite = undefined;
    } finally {
      tracker.notifyListeners();
    }
  }

  return {
    write(typedRecords) {
      finishRollback();
      const rollbackSteps = [
        records.prepareRollback(typedRecords),
        outbox.prepareRollback(typedRecords),
      ];
      try {
        outbox.put(typedRecords);
        records.merge(typedRecords);
      } catch (error) {
        const changeIds = new Set(typedRecords.map(({ record }) => record.changeId));
        failedWrite = { changeIds, rollbackSteps };
        finishRollback();
        throw error;
      }
      tracker.notifyListeners();
      listeners.forEach(listener => listener());
    },
    finishRollback,
    isAwaitingRollback: changeId => failedWrite?.changeIds.has(changeId) ?? false,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
