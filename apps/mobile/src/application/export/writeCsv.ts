import { LONG_SLICE_MS, runInSlices } from '@/data/local/runInSlices';
import { CSV_HEADER } from '@/domain/export/csvRows';
import type { SessionCsv } from '@/domain/export/sessionCsv';
import type { CsvFile } from '@/platform/sharing/CsvSharing';

type SessionText = Pick<SessionCsv, 'text'>;

function* appendSessions(file: CsvFile, sessions: readonly SessionText[]): Generator<void, void> {
  file.appendText(CSV_HEADER);
  for (const { text } of sessions) {
    file.appendText(text);
    yield;
  }
}

/** Writes the header and the rows in time slices. Rejects if a write fails or `signal` aborts. */
export function writeCsv(
  file: CsvFile,
  sessions: readonly SessionText[],
  signal: AbortSignal,
): Promise<void> {
  return runInSlices(appendSessions(file, sessions), { sliceMs: LONG_SLICE_MS, signal });
}
