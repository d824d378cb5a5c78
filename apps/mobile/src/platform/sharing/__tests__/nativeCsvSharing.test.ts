import * as mockFs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { shareAsync } from 'expo-sharing';

import { nativeCsvSharing } from '../nativeCsvSharing';

const mockCacheDirectory = { uri: mockFs.mkdtempSync(path.join(tmpdir(), 'airmark-cache-')) };
const EXPORT_DIRECTORY = `${mockCacheDirectory.uri}/exports`;
const mockWriteFile = jest.fn(mockFs.writeFileSync);
const mockCloseHandle = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// Like the library, it throws on creating an entry that exists and on deleting one that does not.
jest.mock('expo-file-system', () => ({
  get Paths() {
    return { cache: mockCacheDirectory };
  },
  FileMode: { Append: 'wa' },
  Directory: jest.fn((parent: { uri: string }, name: string) => {
    const uri = `${parent.uri}/${name}`;
    return {
      uri,
      exists: mockFs.existsSync(uri),
      create: () => mockFs.mkdirSync(uri),
      delete: () => mockFs.rmSync(uri, { recursive: true }),
    };
  }),
  File: jest.fn((parent: { uri: string }, name: string) => {
    const uri = `${parent.uri}/${name}`;
    return {
      uri,
      create: () => mockFs.writeFileSync(uri, '', { flag: 'wx' }),
      open: (mode: string) => ({
        writeBytes: (bytes: Uint8Array) =>
          mockWriteFile(uri, bytes, { flag: mode === 'wa' ? 'a' : 'r+' }),
        close: mockCloseHandle,
      }),
    };
  }),
}));

beforeEach(() => mockCloseHandle.mockClear());

afterAll(() => mockFs.rmSync(mockCacheDirectory.uri, { recursive: true }));

it('appends each text to the file', () => {
  const file = nativeCsvSharing.createFile('team.csv');

  file.appendText('name\r\n');
  file.appendText('Zoë\r\n');

  expect(mockFs.readFileSync(`${EXPORT_DIRECTORY}/team.csv`, 'utf8')).toBe('name\r\nZoë\r\n');
});

it('deletes the previous export', () => {
  nativeCsvSharing.createFile('first.csv');

  nativeCsvSharing.createFile('second.csv');

  expect(mockFs.readdirSync(EXPORT_DIRECTORY)).toEqual(['second.csv']);
});

it('closes the file and throws when storage is full', () => {
  const file = nativeCsvSharing.createFile('team.csv');
  mockWriteFile.mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  expect(() => file.appendText('name')).toThrow('No space left on device');

  expect(mockCloseHandle).toHaveBeenCalledTimes(1);
});

it('deletes the last export on request', () => {
  nativeCsvSharing.createFile('team.csv');

  nativeCsvSharing.deleteFile();

  expect(mockFs.readdirSync(mockCacheDirectory.uri)).toEqual([]);
});

it('shares the file as CSV', async () => {
  await nativeCsvSharing.createFile('team.csv').openShareSheet();

  expect(shareAsync).toHaveBeenCalledWith(`${EXPORT_DIRECTORY}/team.csv`, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});
