import { isNewerVersion } from '@/data/local/versions';
import type { Schemas } from '@/data/remote/Schemas';

type Change = Schemas['Change'];

export const MAX_PAGE_SIZE = 1000;

/** Returns the error with which to reject `change`, or undefined to accept it. */
export type ValidateChange = (change: Change) => Schemas['FieldError'] | undefined;

/** The records of one account, in version order. */
export type RecordLog = {
  listChanges: () => Change[];
  isValidCursor: (cursor: Schemas['Cursor'] | null) => boolean;
  syncRecords: (
    request: Schemas['SyncRequest'],
    validateChange?: ValidateChange,
  ) => Schemas['SyncResponse'];
  /** Returns a function that restores the current state. */
  createBackup: () => () => void;
};

export function createRecordLog(): RecordLog {
  let rows = new Map<string, { version: number; change: Change }>();
  let checkpointIds: string[] = [];
  let lastVersion = 0;

  function pushChange(change: Change, validateChange?: ValidateChange): Schemas['PushResult'] {
    const { type, id, changeId } = change;
    const key = `${type}/${id}`;
    const error = validateChange?.(change);
    if (error !== undefined) return { type, id, changeId, status: 'rejected', error };
    if (!isNewerVersion(change, rows.get(key)?.change))
      return { type, id, changeId, status: 'superseded' };
    lastVersion += 1;
    // Inserting the key again moves it to the end, which keeps the map in version order.
    rows.delete(key);
    rows.set(key, { version: lastVersion, change });
    return { type, id, changeId, status: 'applied' };
  }

  return {
    listChanges: () => [...rows.values()].map(row => row.change),
    isValidCursor: cursor => !cursor?.checkpointId || checkpointIds.includes(cursor.checkpointId),
    syncRecords({ cursor, changes }, validateChange) {
      const versionBeforePush = lastVersion;
      const pushResults = changes.map(change => pushChange(change, validateChange));
      if (lastVersion > versionBeforePush) checkpointIds.push(globalThis.crypto.randomUUID());

      const unseenRows = [...rows.values()].filter(
        ({ version }) => version > (cursor?.syncVersion ?? 0) && version <= versionBeforePush,
      );
      const page = unseenRows.slice(0, MAX_PAGE_SIZE);
      const hasMore = unseenRows.length > page.length;
      const lastRow = page.at(-1);
      return {
        pushResults,
        changes: page.map(row => row.change),
        cursor: {
          syncVersion: hasMore && lastRow ? lastRow.version : lastVersion,
          checkpointId: checkpointIds.at(-1) ?? null,
        },
        hasMore,
      };
    },
    createBackup() {
      const backup = { rows: [...rows], checkpointIds: [...checkpointIds], lastVersion };
      return () => {
        rows = new Map(backup.rows);
        checkpointIds = [...backup.checkpointIds];
        lastVersion = backup.lastVersion;
      };
    },
  };
}
