export type CsvFile = {
  appendText: (text: string) => void;
  openShareSheet: () => Promise<void>;
};

export type CsvSharing = {
  /** Creates an empty UTF-8 file, replacing the previous export. */
  createFile: (fileName: string) => CsvFile;
  /** Deletes the last export, if there is one. */
  deleteFile: () => void;
};
