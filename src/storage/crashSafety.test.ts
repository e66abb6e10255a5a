import { createMemoryStore, createMemorySyncStore } from '../../dev/fakes/memoryStore';
import { generateItems } from '../../dev/sampleData/sampleWords';
import { seedLessonFolder } from '../../test/support/items';
import { createRoundSession } from '../../test/support/sessions';
import { createLearnerEntries, openTestStores } from '../../test/support/stores';
import { UNSORTED_FOLDER_ID } from '../core/words/folder';
import { createJournaledStore } from '../device/storage/journaledStore';

/** After `allowedWriteCount` writes every write fails, in the way that MMKV reports it. */
function createCrashingStore(entries, allowedWriteCount) {
  const store = createMemorySyncStore(entries);
  let writeCount = 0;
  const canWrite = () => writeCount++ < allowedWriteCount;
  return createJournaledStore(() => ({
    ...store,
    set(key, value) {
      if (!canWrite()) throw new Error(`Failed to set value for key "${key}"`);
      store.set(key, value);
    },
    remove: (key) => canWrite() && store.remove(key),
  }));
}

async function createOtherBackup() {
  const entries = await createLearnerEntries({
    completedStageCount: 3,
    settings: { voice: 'male' },
  });
  return (await openTestStores(createMemoryStore(entries))).data.createBackup();
}

describe.each([
  ['saving a session', 1, ({ sessions }) => sessions.saveSession(createRoundSession(3))],
  ['importing', 7, ({ words }) => words.addItems(generateItems(5), UNSORTED_FOLDER_ID, 'file')],
  [
    'moving out of a deleted folder',
    5,
    ({ words }) => words.deleteFolder(words.folders[0], 'moveToUnsorted'),
  ],
  ['deleting a folder', 5, ({ words }) => words.deleteFolder(words.folders[0], 'delete')],
  ['restoring', 12, async ({ data }) => data.restoreBackup(await createOtherBackup())],
  ['resetting', 4, ({ data }) => data.resetProgress()],
])('%s', (_name, writeCount, runOperation) => {
  let initialEntries;

  beforeAll(async () => {
    initialEntries = await createLearnerEntries({ completedStageCount: 2, seed: seedLessonFolder });
  });

  async function runWithWriteLimit(allowedWriteCount) {
    const entries = new Map(initialEntries);
    const store = createCrashingStore(entries, allowedWriteCount);
    const [{ status }] = await Promise.allSettled([runOperation(await openTestStores(store))]);
    return { status, entries, store };
  }

  test(`takes ${writeCount} writes`, async () => {
    expect((await runWithWriteLimit(writeCount - 1)).status).toBe('rejected');
    expect((await runWithWriteLimit(writeCount)).status).toBe('fulfilled');
  });

  test('is invisible to reads after any write fails, while writes still fail', async () => {
    for (let allowedWriteCount = 0; allowedWriteCount < writeCount; allowedWriteCount++) {
      const { store } = await runWithWriteLimit(allowedWriteCount);
      expect(new Map(await store.readEntries(''))).toEqual(initialEntries);
    }
  });

  test('is rolled back by the first commit after a crash at any write', async () => {
    const expectedEntries = new Map(initialEntries).set('key', 'value');
    for (let allowedWriteCount = 0; allowedWriteCount < writeCount; allowedWriteCount++) {
      const { entries } = await runWithWriteLimit(allowedWriteCount);
      await createMemoryStore(entries).commit([{ key: 'key', value: 'value' }]);
      expect(entries).toEqual(expectedEntries);
    }
  });
});
