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

test.each([
  ['saving a session', 1, ({ sessions }) => sessions.saveSession(createRoundSession(3))],
  ['importing', 7, ({ words }) => words.addItems(generateItems(5), UNSORTED_FOLDER_ID, 'file')],
  [
    'moving out of a deleted folder',
    5,
    ({ words }) => words.deleteFolder(words.folders[0], 'moveToUnsorted'),
  ],
  ['deleting a folder', 5, ({ words }) => words.deleteFolder(words.folders[0], 'delete')],
  ['restoring', 11, async ({ data }) => data.restoreBackup(await createOtherBackup())],
  ['resetting', 4, ({ data }) => data.resetProgress()],
])(
  'a crash at any write of %s leaves the store as it was',
  async (_name, writeCount, runOperation) => {
    const initialEntries = await createLearnerEntries({
      completedStageCount: 2,
      seed: seedLessonFolder,
    });

    async function runAndRestart(allowedWriteCount) {
      const entries = new Map(initialEntries);
      const stores = await openTestStores(createCrashingStore(entries, allowedWriteCount));
      const [{ status }] = await Promise.allSettled([runOperation(stores)]);
      await openTestStores(createMemoryStore(entries));
      return { status, entries };
    }

    for (let allowedWriteCount = 0; allowedWriteCount < writeCount; allowedWriteCount++) {
      expect(await runAndRestart(allowedWriteCount)).toEqual({
        status: 'rejected',
        entries: initialEntries,
      });
    }
    // This proves that the loop covered every write.
    expect((await runAndRestart(writeCount)).status).toBe('fulfilled');
  },
);
