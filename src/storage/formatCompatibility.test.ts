import fs from 'node:fs';

import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { openTestStores } from '../../test/support/stores';
import { computeSha256 } from '../../tools/computeSha256';
import { resolveProjectPath } from '../../tools/paths';
import { StorageError } from '../services/keyValueStore';
import { parseBackupFile } from './backup/parseBackupFile';
import { listMistakes } from './queries';
import { FORMAT_VERSION } from './schemas/metadata';

// The fixtures are what format 1 wrote. Never regenerate them: every later version must open them.

function readFixture(name) {
  return fs.readFileSync(resolveProjectPath('test/fixtures/format-1', name));
}

function readFixtureEntries(namePrefix) {
  return new Map(Object.entries(JSON.parse(readFixture(`${namePrefix}store.json`))));
}

function openFixtureStore(namePrefix) {
  return openTestStores(createMemoryStore(readFixtureEntries(namePrefix)));
}

async function restoreFixtureBackup(namePrefix) {
  const stores = await openTestStores();
  await stores.data.restoreBackup(
    await parseBackupFile(readFixture(`${namePrefix}backup.json`), computeSha256),
  );
  return stores;
}

describe.each([
  ['a store', openFixtureStore],
  ['a backup', restoreFixtureBackup],
])('%s in format 1', (_name, openFixture) => {
  test('opens with every record', async () => {
    const { settings, words, sessions, data } = await openFixture('');
    expect(data.quarantinedRecords).toEqual([]);
    expect(settings.current).toMatchObject({
      voice: 'male',
      hints: 'afterError',
      reminderTime: '07:30',
      analyticsOn: true,
    });
    expect(words.folders).toMatchObject([{ name: 'Lesson 1' }]);
    expect(words.listFolderItems(words.folders[0].id)).toMatchObject([
      { hanzi: '你好', zhuyin: ['ㄋㄧˇ', 'ㄏㄠˇ'], meaning: 'hello' },
      { hanzi: '綠茶', zhuyin: ['ㄌㄩˋ', 'ㄔㄚˊ'], meaning: 'green tea' },
    ]);
    expect(sessions.stages[0]).toMatchObject({ state: 'completed', bestAccuracy: 1 });
    expect(sessions.history.totals).toMatchObject({
      sessionCount: 2,
      keystrokeCount: 63,
      errorCount: 1,
    });
    expect(Object.keys(sessions.history.mistakesByItemId)).toEqual([words.items[1].id]);
  });

  // Five items had a miss each. Then 老師 became 王老師, 數 got another reading, 教室 got another
  // meaning, and 考試 was moved.
  describe('with edited items', () => {
    test('loses only the mistakes of the items whose Chinese or reading changed', async () => {
      const mistakes = listMistakes(await openFixture('edited-'));
      expect(mistakes.map(({ item }) => item.hanzi).sort()).toEqual(['教室', '書', '考試']);
    });

    test('keeps every item, session, miss and quarantined record', async () => {
      const { words, sessions, data } = await openFixture('edited-');
      expect(words.items.map(({ hanzi }) => hanzi)).toEqual(['王老師', '教室', '考試', '數', '書']);
      expect(sessions.history.totals).toMatchObject({ sessionCount: 20, errorCount: 5 });
      expect(data.quarantinedRecords).toMatchObject([{ value: '{"id":' }]);
    });
  });
});

test('a migrated store has the current version', async () => {
  const entries = readFixtureEntries('edited-');
  await openTestStores(createMemoryStore(entries));
  expect(entries.get('format:version')).toBe(String(FORMAT_VERSION));
});

test('a store that is too full to migrate still opens', async () => {
  const store = createMemoryStore(readFixtureEntries('edited-'));
  jest.spyOn(store, 'commit').mockRejectedValue(new StorageError('full'));
  expect((await openTestStores(store)).words.itemCount).toBe(5);
});
