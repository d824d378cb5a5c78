import type { CountedStore } from './countedStore';
import { FORMAT_VERSION_KEY } from './keys';

const FORMAT_VERSION = 1;

/** A later release wrote the files. They are left unchanged; updating the app opens them. */
export class UnsupportedFormatError extends Error {
  override name = 'UnsupportedFormatError';

  constructor(storedVersion: number) {
    super(
      `Storage format version ${storedVersion} is newer than the supported version ${FORMAT_VERSION}`,
    );
  }
}

export function checkFormatVersion(recordsFile: CountedStore): void {
  const storedVersion = Number(recordsFile.get(FORMAT_VERSION_KEY) ?? FORMAT_VERSION);
  if (storedVersion > FORMAT_VERSION) throw new UnsupportedFormatError(storedVersion);
}

export function writeFormatVersion(recordsFile: CountedStore): void {
  recordsFile.write([{ key: FORMAT_VERSION_KEY, value: FORMAT_VERSION }]);
}
