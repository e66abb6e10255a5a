import { readDictionaryFile } from '../../../tools/dictionary/loadDictionaryFromDisk';

const mockDownloadAsset = jest.fn();
const mockReadBytes = jest.fn();

jest.mock('../../../generated/dictionary/meanings.bin', () => 'meanings');
jest.mock('../../../generated/dictionary/readings.bin', () => 'readings');
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (name) => ({ downloadAsync: () => mockDownloadAsset(name) }) },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: () => mockReadBytes(uri) })),
}));

const CACHE_URI = 'file:///cache/';

let loadDictionary;

beforeEach(() => {
  jest.resetModules();
  ({ loadDictionary } = jest.requireActual('./loadDictionary'));
  mockDownloadAsset
    .mockReset()
    .mockImplementation(async (name) => ({ name, localUri: CACHE_URI + name }));
  mockReadBytes
    .mockReset()
    .mockImplementation(async (uri) => readDictionaryFile(uri.replace(CACHE_URI, '')));
});

test('opens the dictionary from the local file of each asset', async () => {
  const dictionary = await loadDictionary();
  expect(dictionary.getReadings('垃圾')).toEqual(['ㄌㄜˋ', 'ㄙㄜˋ']);
  expect(dictionary.findMeaning('朋友')).toBe('friend');
});

test('reads each file once, however many callers there are', async () => {
  const [first, second] = await Promise.all([loadDictionary(), loadDictionary()]);
  expect(second).toBe(first);
  expect(await loadDictionary()).toBe(first);
  expect(mockReadBytes).toHaveBeenCalledTimes(2);
});

test('tries again after a failure', async () => {
  mockReadBytes.mockRejectedValueOnce(new Error('read failed'));
  await expect(loadDictionary()).rejects.toThrow('read failed');
  expect((await loadDictionary()).getReadings('好')).toEqual(['ㄏㄠˇ']);
});

test('rejects if an asset has no local file', async () => {
  mockDownloadAsset.mockResolvedValueOnce({ name: 'readings', localUri: null });
  await expect(loadDictionary()).rejects.toThrow('Asset "readings" has no localUri');
});
