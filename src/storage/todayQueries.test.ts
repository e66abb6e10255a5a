import fs from 'node:fs';

import { countBy } from 'es-toolkit';

import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { seedLessonFolder } from '../../test/support/items';
import { createRecallSession, getTestDate } from '../../test/support/sessions';
import { openLearnerStores, openTestStores } from '../../test/support/stores';
import { computeSha256 } from '../../tools/computeSha256';
import { resolveProjectPath } from '../../tools/paths';
import { getItemKind } from '../core/typing/typingTarget';
import { parseBackupFile } from './backup/parseBackupFile';
import { getTodayPlan } from './todayQueries';

const NEXT_DAY = getTestDate(1);

const listTexts = (items) => items.map(({ hanzi }) => hanzi);
const listReviewTexts = (stores) => listTexts(getTodayPlan(stores, NEXT_DAY).reviewItems);

describe('an own item that was missed yesterday', () => {
  let stores;
  let item;

  beforeEach(async () => {
    stores = await openLearnerStores({ completedStageCount: 7, seed: seedLessonFolder });
    item = stores.words.items[1];
    await stores.sessions.saveSession(createRecallSession({ [item.id]: 'again' }, 0));
  });

  test('comes first', () => {
    expect(listReviewTexts(stores)[0]).toBe('綠茶');
  });

  test('stays due after its meaning is edited', async () => {
    await stores.words.updateItem(item, { ...item, meaning: 'tea' }, item.folderId);
    expect(listReviewTexts(stores)[0]).toBe('綠茶');
  });

  test('is new after its Chinese is edited', async () => {
    const content = { ...item, hanzi: '紅茶', zhuyin: ['ㄏㄨㄥˊ', 'ㄔㄚˊ'] };
    await stores.words.updateItem(item, content, item.folderId);
    expect(listTexts(getTodayPlan(stores, NEXT_DAY).newItems)).toContain('紅茶');
  });

  test('is not asked after it is deleted', async () => {
    await stores.words.deleteItems([item]);
    expect(listReviewTexts(stores)).not.toContain('綠茶');
  });

  test('is not asked while its folder is left out', async () => {
    await stores.settings.updateSettings({ disabledSourceIds: [item.folderId] });
    expect(listReviewTexts(stores)).not.toContain('綠茶');
  });

  test('is not asked after a reset, and neither is anything else', async () => {
    await stores.data.resetProgress();
    expect(getTodayPlan(stores, NEXT_DAY)).toEqual({ reviewItems: [], newItems: [] });
  });

  test('has the same schedule after a restore on another device', async () => {
    const otherStores = await openTestStores();
    const bytes = Buffer.from(await stores.data.createBackupText(computeSha256));
    await otherStores.data.restoreBackup(await parseBackupFile(bytes, computeSha256));
    expect(getTodayPlan(otherStores, NEXT_DAY)).toEqual(getTodayPlan(stores, NEXT_DAY));
  });
});

test('own items are not offered before the path is finished', async () => {
  const stores = await openLearnerStores({ completedStageCount: 6, seed: seedLessonFolder });
  expect(getTodayPlan(stores, NEXT_DAY).newItems).toEqual([]);
});

test('new items come from the first pack that is not left out', async () => {
  const stores = await openLearnerStores({
    completedStageCount: 7,
    settings: { disabledSourceIds: ['pronouns'] },
  });
  expect(getTodayPlan(stores, NEXT_DAY).newItems[0].packId).toBe('first-verbs');
});

test('the first Today after a copied path mixes symbols, words and sentences', async () => {
  const { reviewItems } = getTodayPlan(
    await openLearnerStores({ completedStageCount: 7 }),
    NEXT_DAY,
  );
  expect(countBy(reviewItems, getItemKind)).toEqual({ symbol: 8, word: 10, sentence: 4 });
});

test('a learner from format 1 who finished lesson 1 is asked that lesson', async () => {
  const json = fs.readFileSync(resolveProjectPath('test/fixtures/format-1/store.json'));
  const stores = await openTestStores(createMemoryStore(new Map(Object.entries(JSON.parse(json)))));
  expect(listReviewTexts(stores).join('')).toBe('ㄅㄆㄇㄈㄚ媽麻馬罵嗎八怕法吧ㄛㄜ摸餓婆鵝佛爸');
});
