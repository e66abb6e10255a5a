import { GREEN_TEA, HELLO } from '../../../test/support/items';
import { searchItems } from './searchItems';

test.each(['綠', 'ㄌㄩˋ ㄔㄚˊ', 'ㄌㄩㄔ', 'lǜchá', 'lu cha', 'lv4 cha2', 'Green Tea'])(
  '"%s" finds 綠茶',
  (query) => {
    expect(searchItems([HELLO, GREEN_TEA], query)).toEqual([GREEN_TEA]);
  },
);

test('a query is text and not a pattern', () => {
  expect(searchItems([HELLO, GREEN_TEA], '.*')).toEqual([]);
});
