import type { CsvSharing } from '@/platform/sharing/CsvSharing';

export type SharedFile = { fileName: string; text: string };

export type FakeCsvSharing = CsvSharing & {
  sharedFiles: SharedFile[];
  setWriteFailure: (shouldFail: boolean) => void;
};

export function createFakeCsvSharing(onShare?: (file: SharedFile) => void): FakeCsvSharing {
  const sharedFiles: SharedFile[] = [];
  let shouldFailWrites = false;
  return {
    sharedFiles,
    setWriteFailure(shouldFail) {
      shouldFailWrites = shouldFail;
    },
    createFile(fileName) {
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
