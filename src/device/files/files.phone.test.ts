import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn(() => ({ exists: false, create: jest.fn() })),
  File: jest.fn(),
}));

const BYTES = Uint8Array.of(1, 2, 3);
let file;

beforeEach(() => {
  file = {
    uri: 'file:///cache/words.csv',
    size: BYTES.length,
    bytes: jest.fn(async () => BYTES),
    create: jest.fn(),
    write: jest.fn(),
    delete: jest.fn(),
  };
  File.mockImplementation(() => file);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: 'words.csv' }],
  });
});

test('returns the name and bytes of a picked file', async () => {
  expect(await files.pickFile(3)).toEqual({ status: 'picked', name: 'words.csv', bytes: BYTES });
});

test('refuses an oversized file without reading it', async () => {
  expect(await files.pickFile(2)).toEqual({ status: 'tooLarge', name: 'words.csv' });
  expect(file.bytes).not.toHaveBeenCalled();
});

test('requests a copy of the file only on iOS', async () => {
  await files.pickFile(3);
  const copyToCacheDirectory = Platform.select({ ios: true, android: false });
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory });
});

test.each([2, 3])('deletes a copy but not an original, with maxBytes %i', async (maxBytes) => {
  await files.pickFile(maxBytes);
  expect(file.delete).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});

test('reports a cancelled pick', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile(3)).toEqual({ status: 'cancelled' });
});

test('writes an export and opens the share sheet for it', async () => {
  await files.exportFile({ name: 'words.csv', mimeType: 'text/csv', text: '你好' });
  expect(file.write).toHaveBeenCalledWith('你好');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: 'text/csv',
    UTI: 'public.comma-separated-values-text',
  });
});
