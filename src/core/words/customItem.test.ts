import { LONGEST_ITEM } from '../../../dev/sampleData/sampleWords';
import { createItem, HELLO } from '../../../test/support/items';
import { validateItem } from './customItem';

test.each([
  ['punctuation and digits need no reading', createItem('台北101！', 'ㄊㄞˊ ㄅㄟˇ'), null],
  ['60 characters are allowed', LONGEST_ITEM, null],
  ['an emoji counts once', { ...HELLO, meaning: '😀'.repeat(120) }, null],
  ['Latin text alone is refused', { hanzi: 'hello', zhuyin: [], meaning: '' }, 'noChinese'],
  [
    '61 characters are refused',
    { ...LONGEST_ITEM, hanzi: `${LONGEST_ITEM.hanzi}。` },
    'hanziTooLong',
  ],
  ['a meaning of 121 is refused', { ...HELLO, meaning: 'a'.repeat(121) }, 'meaningTooLong'],
  ['too few readings are refused', createItem('你好', 'ㄋㄧˇ'), 'missingReading'],
  ['an unknown reading is refused', { ...HELLO, zhuyin: ['ㄋㄧˇ', ''] }, 'missingReading'],
])('%s', (_rule, content, expected) => {
  expect(validateItem(content)).toBe(expected);
});
