import type { CsvSharing } from '@/platform/sharing/CsvSharing';

export type SharedFile = { fileName: string; text: string };

export type FakeCsvSharing = CsvSharing & {
  sharedFiles: SharedFile[];
  hasFile: () => boolean;
  setWriteFailure: (shouldFail: boolean) => void;
};

export function createFakeCsvSharing(onShare?: (file: SharedFile) => void): FakeCsvSharing {
  const sharedFiles: SharedFile[] = [];
  let shouldFailWrites = false;
  let hasFile = false;
  return {
    sharedFiles,
    hasFile: () => hasFile,
    setWriteFailure(shouldFail) {
      shouldFailWrites = shouldFail;
    },
    deleteFile() {
      if (shouldFailWrites) throw new Error('Simulated failure to delete the export');
      hasFile = false;
    },
    createFile(fileName) {
      hasFile = true;
      const file = { fileName, text: '' };
      return {
        appendText(text) {
          if (shouldFailWrites) throw new Error(`Simulated write failure for file ${fileName}`);
          file.text += text;
        },
        openShareSheet() {
          sharedFiles.push(file);
          onShare?.(file);
          return Promise.resolve();
        },
      };
    },
  };
}
