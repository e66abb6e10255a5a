import { COURSE_ITEMS } from '../../src/core/course/course';
import { getTone } from '../../src/core/zhuyin/syllable';
import { applyThirdToneSandhi, listSpokenSyllables } from './spokenSyllables';

/** Returns the spoken tones, with a space between phrases. */
function formatTones(item) {
  return listSpokenSyllables(item)
    .map(({ tone, isPhraseFinal }) => (isPhraseFinal ? `${tone} ` : tone))
    .join('')
    .trim();
}

test.each([
  ['水餃', [[3, 3]], [2, 3]],
  ['很 好', [[3], [3]], [2, 3]],
  ['買 水餃', [[3], [3, 3]], [3, 2, 3]],
  ['可以 買', [[3, 3], [3]], [2, 2, 3]],
  ['我 也 很 好', [[3], [3], [3], [3]], [2, 3, 2, 3]],
  ['我們', [[3, 5]], [3, 5]],
])('applies third-tone sandhi to the words %s', (_, words, expected) => {
  expect(applyThirdToneSandhi(words)).toEqual(expected);
});

test('groups a run of third tones by word', () => {
  expect(formatTones({ hanzi: '買水果', zhuyin: ['ㄇㄞˇ', 'ㄕㄨㄟˇ', 'ㄍㄨㄛˇ'] })).toBe('323');
  expect(formatTones({ hanzi: '可以買', zhuyin: ['ㄎㄜˇ', 'ㄧˇ', 'ㄇㄞˇ'] })).toBe('223');
});

test('applies no sandhi across punctuation', () => {
  expect(formatTones({ hanzi: '好，走。', zhuyin: ['ㄏㄠˇ', 'ㄗㄡˇ'] })).toBe('3 3');
});

test("speaks a symbol's name in the first tone", () => {
  expect(listSpokenSyllables({ hanzi: 'ㄅ', zhuyin: ['ㄅ'] })).toEqual([
    { toneless: 'ㄅ', tone: 1, isPhraseFinal: true },
  ]);
});

test('changes the tones of exactly these course items', () => {
  const changedItems = COURSE_ITEMS.filter(
    (item) => formatTones(item).replaceAll(' ', '') !== item.zhuyin.map(getTone).join(''),
  );

  expect(Object.fromEntries(changedItems.map((item) => [item.hanzi, formatTones(item)]))).toEqual({
    你好: '23',
    不錯: '24',
    不客氣: '244',
    水餃: '23',
    哪裡: '23',
    左轉: '23',
    老闆: '23',
    可以: '23',
    健保卡: '423',
    '可以用悠遊卡嗎？': '2341235',
    '我要一杯珍珠奶茶。': '34411132',
    '請問捷運站在哪裡？': '34244423',
    '我要外帶一個便當。': '34442541',
    '可以說慢一點嗎？': '2314435',
    '要不要一起去逛夜市？': '424434444',
    '我快到了，等我一下。': '3445 2324',
    '到家跟我說一聲。': '4113141',
  });
});
