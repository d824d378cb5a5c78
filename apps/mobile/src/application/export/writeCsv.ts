import { runInSlices } from '@/data/local/runInSlices';
import { CSV_HEADER } from '@/domain/export/csvRows';
import type { SessionCsv } from '@/domain/export/sessionCsv';
import type { CsvFile } from '@/platform/sharing/CsvSharing';

/** A pause between slices can last a frame, so shorter slices would mostly wait. */
const SLICE_MS = 30;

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
  return runInSlices(appendSessions(file, sessions), { sliceMs: SLICE_MS, signal });
}
