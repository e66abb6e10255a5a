import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { seedSampleSessions } from '../../dev/sampleData/sampleSessions';
import { seedSampleWords } from '../../dev/sampleData/sampleWords';
import { seedLessonFolder } from '../../test/support/items';
import { mockSlowClock } from '../../test/support/slowClock';
import { createLearnerEntries, openLearnerStores, openTestStores } from '../../test/support/stores';
import { computeSha256 } from '../../tools/computeSha256';
import { EMPTY_HISTORY } from '../core/records/practiceHistory';
import { LongTask, TaskCancelledError } from '../core/scheduling/LongTask';
import { parseBackupFile } from './backup/parseBackupFile';

async function seedSampleLearner(stores) {
  await seedSampleWords(stores);
  await seedSampleSessions(stores, 25);
}

function getContent({ settings, words, sessions }) {
  return {
    settings: settings.current,
    folders: words.folders,
    items: words.items,
    history: sessions.history,
  };
}

async function exportAndParse({ data }) {
  return parseBackupFile(
    new TextEncoder().encode(await data.createBackupText(computeSha256)),
    computeSha256,
  );
}

function createTaskCancelledAtYield(yieldIndex) {
  const controller = new AbortController();
  let yieldCount = 0;
  function onProgress() {
    if (yieldCount++ === yieldIndex) controller.abort();
  }
  return new LongTask({ signal: controller.signal, onProgress });
}

afterEach(() => jest.restoreAllMocks());

describe('restore', () => {
  test("replaces a device's data with the backup's", async () => {
    const source = await openLearnerStores({
      settings: { voice: 'male' },
      seed: seedSampleLearner,
    });
    const target = await openLearnerStores({ completedStageCount: 2, seed: seedLessonFolder });
    await target.data.restoreBackup(await exportAndParse(source));
    expect(getContent(target)).toEqual(getContent(source));
  });

  test('onto the same device changes nothing', async () => {
    const stores = await openLearnerStores({ completedStageCount: 1, seed: seedLessonFolder });
    const expected = getContent(stores);
    await stores.data.restoreBackup(await exportAndParse(stores));
    expect(getContent(stores)).toEqual(expected);
  });

  test('that is cancelled at any yield changes nothing, also after a restart', async () => {
    const backup = await exportAndParse(await openLearnerStores({ completedStageCount: 2 }));
    const initialEntries = await createLearnerEntries({
      completedStageCount: 1,
      seed: seedLessonFolder,
    });
    const openEntries = (entries) => openTestStores(createMemoryStore(entries));
    const expected = getContent(await openEntries(initialEntries));
    mockSlowClock();
    const onProgress = jest.fn();
    const uncancelled = await openEntries(new Map(initialEntries));
    await uncancelled.data.restoreBackup(backup, new LongTask({ onProgress }));
    expect(onProgress).toHaveBeenCalled();

    for (const yieldIndex of onProgress.mock.calls.keys()) {
      const entries = new Map(initialEntries);
      const stores = await openEntries(entries);
      const result = stores.data.restoreBackup(backup, createTaskCancelledAtYield(yieldIndex));
      await expect(result).rejects.toThrow(TaskCancelledError);
      expect(getContent(stores)).toEqual(expected);
      expect(getContent(await openEntries(entries))).toEqual(expected);
    }
  });

  test.each([
    ['analyticsOn', true, false],
    ['analyticsOn', false, true],
    ['translationAllowed', true, false],
  ])(
    'with %s %s in the backup and %s on the device leaves it off',
    async (field, inBackup, onDevice) => {
      const source = await openLearnerStores({ settings: { [field]: inBackup } });
      const target = await openLearnerStores({ settings: { [field]: onDevice } });
      await target.data.restoreBackup(await source.data.createBackup());
      expect(target.settings.current[field]).toBe(false);
    },
  );
});

test('a backup holds no usage counts', async () => {
  const stores = await openLearnerStores();
  await stores.usage.recordEvent('app_opened');
  expect(await stores.data.createBackupText(computeSha256)).not.toContain('app_opened');
});

test('reset clears the history and keeps the items and settings', async () => {
  const stores = await openLearnerStores({ settings: { voice: 'male' }, seed: seedSampleLearner });
  const expected = { ...getContent(stores), history: EMPTY_HISTORY };
  await stores.data.resetProgress();
  expect(getContent(stores)).toEqual(expected);
});
