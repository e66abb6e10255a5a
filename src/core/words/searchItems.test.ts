import { createItem, GREEN_TEA, HELLO } from '../../../test/support/items';
import { loadDictionaryFromDisk } from '../../../tools/dictionary/loadDictionaryFromDisk';
import { searchItems } from './searchItems';

const dictionary = loadDictionaryFromDisk();

test.each(['綠', '绿茶', 'ㄌㄩˋ ㄔㄚˊ', 'ㄌㄩㄔ', 'lǜchá', 'lu cha', 'lv4 cha2', 'Green Tea'])(
  '"%s" finds 綠茶',
  async (query) => {
    expect(await searchItems([HELLO, GREEN_TEA], query, dictionary)).toEqual([GREEN_TEA]);
  },
);

test.each([
  ['发', ['頭髮', '發現']],
  ['头发', ['頭髮']],
  ['髮', ['頭髮']],
  ['面', ['麵包', '裡面']],
  ['里面', ['裡面']],
  ['台湾', ['臺灣', '台灣']],
])('"%s" finds %j', async (query, expectedHanzi) => {
  const items = ['頭髮', '發現', '麵包', '裡面', '臺灣', '台灣'].map((hanzi) =>
    createItem(hanzi, ''),
  );
  const results = await searchItems(items, query, dictionary);
  expect(results.map(({ hanzi }) => hanzi)).toEqual(expectedHanzi);
});

test.each([
  ['duong', 'Đường'],
  ['ＳＵＧＡＲ', 'sugar'],
  ['ｼｭｶﾞｰ', 'シュガー'],
])('"%s" finds the meaning "%s"', async (query, meaning) => {
  const item = { ...createItem('糖', 'ㄊㄤˊ'), meaning };
  expect(await searchItems([HELLO, item], query)).toEqual([item]);
});

test.each(['.*', '[綠', '\\', 'a|-'])('the query "%s" is text and not a pattern', async (query) => {
  expect(await searchItems([HELLO, GREEN_TEA], query, dictionary)).toEqual([]);
});
