import { findPack, findPackItem, listPackItems } from './packs';

test('parses a word with its reading', () => {
  expect(findPackItem('word-rubbish')).toEqual({
    id: 'word-rubbish',
    packId: 'chores',
    kind: 'word',
    hanzi: '垃圾',
    zhuyin: ['ㄌㄜˋ', 'ㄙㄜˋ'],
  });
});

test('parses a sentence with its punctuation', () => {
  expect(findPackItem('sentence-what-is-this')).toMatchObject({
    kind: 'sentence',
    hanzi: '這是什麼？',
    zhuyin: ['ㄓㄜˋ', 'ㄕˋ', 'ㄕㄣˊ', 'ㄇㄜ˙'],
  });
});

test('finds a pack and its items by id', () => {
  expect(listPackItems(findPack('chores'))).toContain(findPackItem('word-rubbish'));
});

test('finds no pack for an unknown id', () => {
  expect(findPack('unknown')).toBeUndefined();
});

test('finds no item for an unknown id', () => {
  expect(findPackItem('word-unknown')).toBeUndefined();
});

test.each([
  ['a course item', 'word-hello'],
  ["a learner's own item", '0b9c5d1e-7c1a-4f0e-9a55-3d2f6b8e4a10'],
])('looking up %s reads no pack content', (_, itemId) => {
  const readTopics = jest.fn(() => []);
  jest.isolateModules(() => {
    jest.doMock('./chinese/topics', () => ({
      get TOPICS() {
        return readTopics();
      },
    }));
    jest.requireActual('./packs').findPackItem(itemId);
  });
  expect(readTopics).not.toHaveBeenCalled();
});

test.each([
  ['word-cash', '現金'],
  ['word-classmate', '同學'],
  ['word-discount', '打折'],
  ['word-earthquake', '地震'],
  ['word-egg-crepe', '蛋餅'],
  ['word-high-speed-rail', '高鐵'],
  ['word-landlord', '房東'],
  ['word-mosquito', '蚊子'],
  ['word-parcel', '包裹'],
  ['word-police', '警察'],
  ['word-recycling', '回收'],
  ['word-scooter', '機車'],
  ['word-slippers', '拖鞋'],
  ['word-street-food', '小吃'],
  ['word-typhoon', '颱風'],
])('finds %s, which format 1 sessions store as a course word', (itemId, expected) => {
  expect(findPackItem(itemId).hanzi).toBe(expected);
});
