import { setImmediate } from 'node:timers/promises';

import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { seedLessonFolder } from '../../test/support/items';
import { createLearnerEntries, openTestStores } from '../../test/support/stores';
import { UNSORTED_FOLDER_ID } from '../core/words/folder';
import { StorageError } from '../services/keyValueStore';

async function openWithCorruptRecord(prefix, value) {
  const entries = await createLearnerEntries({ completedStageCount: 2, seed: seedLessonFolder });
  const key = [...entries.keys()].find((candidate) => candidate.startsWith(prefix));
  entries.set(key, value);
  return { key, entries, stores: await openTestStores(createMemoryStore(entries)) };
}

describe.each([
  ['malformed JSON', '{"id":'],
  ['a schema violation', '{"id":7}'],
])('an item with %s', (_fault, value) => {
  test('does not stop the other records from opening', async () => {
    const { stores } = await openWithCorruptRecord('item:', value);
    expect(stores.words.items.map(({ hanzi }) => hanzi)).toEqual(['綠茶']);
  });

  test('is kept unchanged across restarts', async () => {
    const { key, entries } = await openWithCorruptRecord('item:', value);
    const { data } = await openTestStores(createMemoryStore(entries));
    expect(data.quarantinedRecords).toMatchObject([{ key, value }]);
  });
});

test('the items of an unreadable folder appear in Unsorted', async () => {
  const { stores } = await openWithCorruptRecord('folder:', '');
  expect(stores.words.listFolderItems(UNSORTED_FOLDER_ID)).toHaveLength(2);
});

test('a store in a newer format is refused and left unchanged', async () => {
  const initialEntries = new Map([
    ['format:version', '3'],
    ['item:1', '{"shape":"unknown"}'],
  ]);
  const entries = new Map(initialEntries);
  await expect(openTestStores(createMemoryStore(entries))).rejects.toMatchObject({
    reason: 'newerFormat',
  });
  expect(entries).toEqual(initialEntries);
});

test('writes stop once another tab has migrated the store to a newer format', async () => {
  const subscribeToExternalCommits = jest.fn();
  const { words } = await openTestStores({ ...createMemoryStore(), subscribeToExternalCommits });
  const [emitCommit] = subscribeToExternalCommits.mock.lastCall;
  emitCommit([{ key: 'format:version', value: '3' }]);
  await setImmediate();
  await expect(words.createFolder('New')).rejects.toMatchObject({ reason: 'newerFormat' });
});

test('unreadable settings do not switch usage counts back on', async () => {
  const { entries } = await openWithCorruptRecord('settings:', '{');
  const { settings } = await openTestStores(createMemoryStore(entries));
  expect(settings.current.analyticsOn).toBe(false);
});

describe('an unreadable record in a full store', () => {
  async function openFullStore() {
    const entries = (await createLearnerEntries({ seed: seedLessonFolder })).set(
      'settings:current',
      '{',
    );
    const store = createMemoryStore(entries);
    const commitSpy = jest.spyOn(store, 'commit').mockRejectedValue(new StorageError('full'));
    return { commitSpy, stores: await openTestStores(store) };
  }

  test('does not stop the other records from opening', async () => {
    expect((await openFullStore()).stores.words.itemCount).toBe(2);
  });

  test('is quarantined before a later write replaces it', async () => {
    const { commitSpy, stores } = await openFullStore();
    commitSpy.mockRestore();
    await stores.settings.updateSettings({ voice: 'male' });
    expect(stores.data.quarantinedRecords).toMatchObject([{ value: '{' }]);
  });

  test('is included in a backup', async () => {
    const { stores } = await openFullStore();
    expect((await stores.data.createBackup()).quarantinedRecords).toMatchObject([{ value: '{' }]);
  });

  test('is not replaced again by a concurrent commit', async () => {
    const { commitSpy, stores } = await openFullStore();
    commitSpy.mockRestore();
    const settingsUpdate = stores.settings.updateSettings({ voice: 'male' });
    // The settings store starts its commit in a microtask.
    await Promise.resolve();
    await Promise.all([settingsUpdate, stores.words.createFolder('New')]);
    expect(stores.settings.current.voice).toBe('male');
  });
});

describe('the quarantine', () => {
  test.each([
    ['session:', 0],
    ['item:', 1],
  ])('with one "%s" record holds %i after a reset', async (prefix, expectedCount) => {
    const { stores } = await openWithCorruptRecord(prefix, '{');
    await stores.data.resetProgress();
    expect(stores.data.quarantinedRecords).toHaveLength(expectedCount);
  });

  test("is replaced by a restored backup's", async () => {
    const { stores: source } = await openWithCorruptRecord('item:', 'source');
    const { stores: target } = await openWithCorruptRecord('item:', 'target');
    await target.data.restoreBackup(await source.data.createBackup());
    expect(target.data.quarantinedRecords).toMatchObject([{ value: 'source' }]);
  });
});
