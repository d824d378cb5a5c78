import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { CsvSharing } from './CsvSharing';

const CSV_FILE_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteExportDirectory(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

/** Not `file.write` with `append`: on iOS it raises an Objective-C exception if storage is full. */
function appendText(file: File, text: string): void {
  const handle = file.open(FileMode.Append);
  try {
    handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
}

export const nativeCsvSharing: CsvSharing = {
  deleteFile: deleteExportDirectory,
  createFile(fileName) {
    // The receiving app can read a file after the share sheet closes, so the next export deletes it.
    deleteExportDirectory();
    const directory = getExportDirectory();
    directory.create();

    const file = new File(directory, fileName);
    file.create();
    return {
      appendText: text => appendText(file, text),
      openShareSheet: () => shareAsync(file.uri, CSV_FILE_TYPE),
    };
  },
};
