import { listItemKeys } from '../typing/typingTarget';
import { extractHanCharacters } from '../zhuyin/han';
import { isZhuyinSymbol, ZHUYIN_KEYS } from '../zhuyin/keys';
import { removeTone } from '../zhuyin/syllable';
import { TONELESS_SYLLABLES } from '../zhuyin/syllableInventory';
import { COURSE_ITEMS, listIntroducedKeys, listStageItems, STAGES } from './course';

const LESSONS = STAGES.filter(({ kind }) => kind === 'symbol');
const CHINESE_ITEMS = COURSE_ITEMS.filter(({ hanzi }) => !isZhuyinSymbol(hanzi));

test('the lessons introduce each of the 37 symbols and five tones once', () => {
  expect(LESSONS.flatMap(listIntroducedKeys).sort()).toEqual([...ZHUYIN_KEYS].sort());
});

test.each(LESSONS)('lesson $id has at most 24 items', (lesson) => {
  expect(listStageItems(lesson).length).toBeLessThanOrEqual(24);
});

test.each(LESSONS)('lesson $id uses each new key again without guidance', (lesson) => {
  const unaidedKeys = listStageItems(lesson)
    .filter((item) => !item.introducedKey)
    .flatMap(listItemKeys);
  expect(unaidedKeys).toEqual(expect.arrayContaining(listIntroducedKeys(lesson)));
});

test('no item uses a key before its introduction', () => {
  const introducedKeys = new Set();
  const prematureItems = COURSE_ITEMS.filter((item) => {
    introducedKeys.add(item.introducedKey);
    return listItemKeys(item).some((key) => !introducedKeys.has(key));
  });
  expect(prematureItems).toEqual([]);
});

test.each([
  [6, [20, 20, 20, 20, 20]],
  [7, [10, 10]],
])('stage %i has rounds of %j items', (stageId, expected) => {
  expect(STAGES[stageId - 1].rounds.map(({ items }) => items.length)).toEqual(expected);
});

test.each(STAGES[5].rounds)('the $theme round uses every key', ({ items }) => {
  expect(new Set(items.flatMap(listItemKeys))).toEqual(new Set(ZHUYIN_KEYS));
});

test.each(['id', 'hanzi'])('each item has a unique %s', (field) => {
  expect(new Set(COURSE_ITEMS.map((item) => item[field])).size).toBe(COURSE_ITEMS.length);
});

test('each item has one syllable per character', () => {
  const mismatchedItems = CHINESE_ITEMS.filter(
    ({ hanzi, zhuyin }) => extractHanCharacters(hanzi).length !== zhuyin.length,
  );
  expect(mismatchedItems).toEqual([]);
});

test('each syllable exists in Mandarin', () => {
  const syllables = CHINESE_ITEMS.flatMap(({ zhuyin }) => zhuyin).map(removeTone);
  expect(syllables.filter((syllable) => !TONELESS_SYLLABLES.has(syllable))).toEqual([]);
});

test('the course uses every common combination of a medial and a final', () => {
  const listCombinations = (syllables) =>
    syllables.flatMap((syllable) => syllable.match(/[ㄧㄨㄩ][ㄚ-ㄥ]/) ?? []);
  const usedCombinations = listCombinations(CHINESE_ITEMS.flatMap(({ zhuyin }) => zhuyin));
  const unusedCombinations = listCombinations([...TONELESS_SYLLABLES]).filter(
    (combination) => !usedCombinations.includes(combination),
  );
  // These two occur only in rare characters, such as 唷 and 崖.
  expect(unusedCombinations.sort()).toEqual(['ㄧㄛ', 'ㄧㄞ']);
});
