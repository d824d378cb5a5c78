import type { LocalDatabase } from '@/data/local/localDatabase';
import { runInSlices } from '@/data/local/runInSlices';
import { CSV_HEADER, formatCsvRows } from '@/domain/export/csvRows';
import type { TimeRange } from '@/domain/periods/period';
import type { CsvFile } from '@/platform/sharing/CsvSharing';

import type { ExportSource } from './exportSource';
import { readExportedSets } from './readExportedSets';

/** On a phone, each pause between slices lasts a frame, so short slices would slow the export. */
const SLICE_MS = 40;
const CHUNK_ROW_COUNT = 2000;

type WriteCsvOptions = {
  database: LocalDatabase;
  source: ExportSource;
  range: TimeRange | null;
  file: CsvFile;
  signal: AbortSignal;
  /** Called after each full chunk, so never for a small export. */
  onProgress: (writtenRowCount: number) => void;
};

function* writeChunks({
  database,
  source,
  range,
  file,
  onProgress,
}: WriteCsvOptions): Generator<void, void> {
  file.appendText(CSV_HEADER);
  let writtenRowCount = 0;
  let chunkRows: string[] = [];
  for (const exportedSet of readExportedSets(database, source, range)) {
    chunkRows.push(...formatCsvRows(exportedSet));
    if (chunkRows.length >= CHUNK_ROW_COUNT) {
      file.appendText(chunkRows.join(''));
      writtenRowCount += chunkRows.length;
      chunkRows = [];
      onProgress(writtenRowCount);
    }
    yield;
  }
  file.appendText(chunkRows.join(''));
}

/** Writes the header and the rows in time slices. Rejects if a write fails or `signal` aborts. */
export function writeCsv(options: WriteCsvOptions): Promise<void> {
  return runInSlices(writeChunks(options), { sliceMs: SLICE_MS, signal: options.signal });
}
