import { COURSE_ITEMS } from '../course/course';
import { extractHanCharacters } from '../zhuyin/han';
import { isZhuyinSymbol } from '../zhuyin/keys';
import { removeTone } from '../zhuyin/syllable';
import { TONELESS_SYLLABLES } from '../zhuyin/syllableInventory';
import { listAllPackItems, listPackItems, listPacks } from './packs';

const PACK_ITEMS = listAllPackItems();
const WORDS = PACK_ITEMS.filter(({ kind }) => kind === 'word');
const SENTENCES = PACK_ITEMS.filter(({ kind }) => kind === 'sentence');
const BUNDLED_ITEMS = [...COURSE_ITEMS, ...PACK_ITEMS];

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function listTonelessSyllables(items) {
  return items.flatMap(({ zhuyin }) => zhuyin).map(removeTone);
}

test('the packs have at least 1,000 words', () => {
  expect(WORDS.length).toBeGreaterThanOrEqual(1000);
});

test('the packs have at least 200 sentences', () => {
  expect(SENTENCES.length).toBeGreaterThanOrEqual(200);
});

test('the course and the packs have at least 320 toneless syllables', () => {
  const chineseItems = BUNDLED_ITEMS.filter(({ hanzi }) => !isZhuyinSymbol(hanzi));
  expect(new Set(listTonelessSyllables(chineseItems)).size).toBeGreaterThanOrEqual(320);
});

test('each pack has a unique id', () => {
  expect(listDuplicates(listPacks().map(({ id }) => id))).toEqual([]);
});

test('each pack has at most 24 items', () => {
  expect(listPacks().filter((pack) => listPackItems(pack).length > 24)).toEqual([]);
});

test('each pack has words followed by sentences', () => {
  const misorderedPacks = listPacks().filter((pack) => {
    const kinds = listPackItems(pack).map(({ kind }) => kind);
    return kinds.indexOf('sentence') !== kinds.lastIndexOf('word') + 1;
  });
  expect(misorderedPacks).toEqual([]);
});

test.each(['id', 'hanzi'])('each course and pack item has a unique %s', (field) => {
  expect(listDuplicates(BUNDLED_ITEMS.map((item) => item[field]))).toEqual([]);
});

test('each item id is its kind followed by a slug', () => {
  expect(PACK_ITEMS.filter(({ id }) => !/^(word|sentence)(-[a-z]+)+$/.test(id))).toEqual([]);
});

test('each item has one syllable per character', () => {
  const mismatchedItems = PACK_ITEMS.filter(
    ({ hanzi, zhuyin }) => extractHanCharacters(hanzi).length !== zhuyin.length,
  );
  expect(mismatchedItems).toEqual([]);
});

test('each syllable exists in Mandarin', () => {
  const syllables = listTonelessSyllables(PACK_ITEMS);
  expect(syllables.filter((syllable) => !TONELESS_SYLLABLES.has(syllable))).toEqual([]);
});

test('exactly the sentences end with punctuation', () => {
  expect(PACK_ITEMS.filter(({ hanzi }) => /[。！？]$/.test(hanzi))).toEqual(SENTENCES);
});

test('each clause has at most 10 characters, which fit one line of a small phone', () => {
  const clauses = SENTENCES.flatMap(({ hanzi }) => hanzi.split(/[，。！？]/));
  expect(clauses.filter((clause) => clause.length > 10)).toEqual([]);
});
