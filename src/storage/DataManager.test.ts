import { seedSampleSessions } from '../../dev/sampleData/sampleSessions';
import { seedSampleWords } from '../../dev/sampleData/sampleWords';
import { seedLessonFolder } from '../../test/support/items';
import { openLearnerStores } from '../../test/support/stores';
import { EMPTY_HISTORY } from '../core/records/practiceHistory';
import { parseBackupFile } from './backupFile';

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

const parseText = (text) => parseBackupFile(new TextEncoder().encode(text));
const exportText = async ({ data }) => JSON.stringify(await data.createBackup());

describe('restore', () => {
  test("replaces a device's data with the backup's", async () => {
    const source = await openLearnerStores({
      settings: { voice: 'male' },
      seed: seedSampleLearner,
    });
    const target = await openLearnerStores({ completedStageCount: 2, seed: seedLessonFolder });
    await target.data.restoreBackup(parseText(await exportText(source)));
    expect(getContent(target)).toEqual(getContent(source));
  });

  test('onto the same device changes nothing', async () => {
    const stores = await openLearnerStores({ completedStageCount: 1, seed: seedLessonFolder });
    const expected = getContent(stores);
    await stores.data.restoreBackup(parseText(await exportText(stores)));
    expect(getContent(stores)).toEqual(expected);
  });

  test.each([
    [true, false],
    [false, true],
  ])(
    'with analyticsOn %s in the backup and %s on the device leaves it off',
    async (inBackup, onDevice) => {
      const source = await openLearnerStores({ settings: { analyticsOn: inBackup } });
      const target = await openLearnerStores({ settings: { analyticsOn: onDevice } });
      await target.data.restoreBackup(await source.data.createBackup());
      expect(target.settings.current.analyticsOn).toBe(false);
    },
  );
});

describe('a backup file', () => {
  test('holds no usage counts', async () => {
    const stores = await openLearnerStores();
    await stores.usage.recordEvent('app_opened');
    expect(await exportText(stores)).not.toContain('app_opened');
  });

  test('opens after an editor has added a byte order mark', async () => {
    const text = await exportText(await openLearnerStores());
    expect(parseText(`\ufeff${text}\r\n`)).toEqual(JSON.parse(text));
  });

  test.each([
    ['that is truncated', (text) => text.slice(0, -20), 'damaged'],
    ['with one invalid item', (text) => text.replace('你好', 'hello'), 'damaged'],
    [
      'from a newer version',
      (text) => text.replace('"formatVersion":2', '"formatVersion":3'),
      'newerFormat',
    ],
    ['from another app', () => '{"items":[]}', 'notBackup'],
    ['that is empty', () => '', 'notBackup'],
  ])('%s is refused', async (_fault, corruptText, reason) => {
    const text = corruptText(await exportText(await openLearnerStores({ seed: seedLessonFolder })));
    expect(() => parseText(text)).toThrow(expect.objectContaining({ reason }));
  });
});

test('reset clears the history and keeps the items and settings', async () => {
  const stores = await openLearnerStores({ settings: { voice: 'male' }, seed: seedSampleLearner });
  const expected = { ...getContent(stores), history: EMPTY_HISTORY };
  await stores.data.resetProgress();
  expect(getContent(stores)).toEqual(expected);
});
