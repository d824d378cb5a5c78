import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { CsvSharing } from './CsvSharing';

const CSV_FILE_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

export const nativeCsvSharing: CsvSharing = {
  createFile(fileName) {
    // The receiving app can read a file after the share sheet closes, so the next export deletes it.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) directory.delete();
    directory.create();

    const file = new File(directory, fileName);
    file.create();
    return {
      appendText: text => file.write(text, { append: true }),
      openShareSheet: () => shareAsync(file.uri, CSV_FILE_TYPE),
    };
  },
};
