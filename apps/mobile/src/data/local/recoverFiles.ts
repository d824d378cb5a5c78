import type { AccountFiles } from './accountFiles';
import { writeFormatVersion } from './formatVersion';
import { CURSOR_KEY } from './keys';

/** Completes the writes that a kill interrupted after their outbox entry. */
function mergeOutboxIntoRecords({ records, outbox }: AccountFiles): void {
  records.merge([...outbox.scanPendingEntries(), ...outbox.listFailedEntries()]);
}

/** Safe to interrupt at any write: a corrupt file has no count until the last step. */
function repairFiles(files: AccountFiles): void {
  const { recordsFile, outboxFile, records, outbox } = files;
  if (recordsFile.isCorrupt()) recordsFile.markCorrupt();
  if (outboxFile.isCorrupt()) {
    outboxFile.markCorrupt();
    // Writing to `records` can corrupt it too, so its records get their second copy first.
    outbox.merge([...records.scanRecords()]);
  }
  mergeOutboxIntoRecords(files);

  const allRecords = [...records.scanRecords()];
  records.addToIndexes(allRecords);
  outbox.merge(allRecords);
  recordsFile.write([{ key: CURSOR_KEY, value: undefined }]);

  writeFormatVersion(recordsFile);
  recordsFile.markRepaired();
  outboxFile.markRepaired();
}

/** Runs at launch, before any read. New files have no count, so repair also initializes them. */
export function recoverFiles(files: AccountFiles): void {
  if (files.recordsFile.isCorrupt() || files.outboxFile.isCorrupt()) repairFiles(files);
  else mergeOutboxIntoRecords(files);
  files.tracker.notifyListeners();
}
