import fs from 'node:fs';

import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { openTestStores } from '../../test/support/stores';
import { resolveProjectPath } from '../../tools/paths';
import { parseBackupFile } from './backupFile';

// The fixtures are what format 1 wrote. Never regenerate them: every later version must open them.

function readFixture(name) {
  return fs.readFileSync(resolveProjectPath('test/fixtures/format-1', name));
}

function expectFixtureContent({ settings, words, sessions, data }) {
  expect(data.quarantinedRecords).toEqual([]);
  expect(settings.current).toMatchObject({
    voice: 'male',
    hints: 'afterError',
    reminderTime: '07:30',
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
}

test('a store in format 1 opens with every record', async () => {
  const entries = new Map(Object.entries(JSON.parse(readFixture('store.json'))));
  expectFixtureContent(await openTestStores(createMemoryStore(entries)));
});

test('a backup in format 1 restores every record', async () => {
  const stores = await openTestStores();
  await stores.data.restoreBackup(parseBackupFile(readFixture('backup.json')));
  expectFixtureContent(stores);
});
