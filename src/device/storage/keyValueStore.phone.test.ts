import { createMMKV } from 'react-native-mmkv';

import { createMemorySyncStore } from '../../../dev/fakes/memoryStore';
import { createKeyValueStore } from './keyValueStore';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

test('asks MMKV to recover from a checksum error instead of discarding the store', async () => {
  createMMKV.mockReturnValue(createMemorySyncStore(new Map()));
  await createKeyValueStore('name').listKeys('a:');
  expect(createMMKV).toHaveBeenCalledWith({ id: 'name', recoveryStrategy: 'recover-on-error' });
});

test('writes a commit to MMKV', async () => {
  const entries = new Map();
  createMMKV.mockReturnValue(createMemorySyncStore(entries));
  await createKeyValueStore('name').commit([
    { key: 'a:1', value: 'one' },
    { key: 'a:2', value: 'two' },
  ]);
  expect(Object.fromEntries(entries)).toEqual({ 'a:1': 'one', 'a:2': 'two' });
});

test('reports a store that MMKV cannot open as unavailable', async () => {
  createMMKV.mockImplementationOnce(() => {
    throw new Error('Failed to create MMKV instance!');
  });
  await expect(createKeyValueStore('name').listKeys('a:')).rejects.toMatchObject({
    reason: 'unavailable',
  });
});
