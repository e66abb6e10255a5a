import { createItem } from '../../../test/support/items';
import { diagnoseMiss, findMainPattern } from '../../core/coach/diagnoseMiss';
import { isMiss, pressKey, startTyping } from '../../core/typing/typingEngine';
import { createTypingTarget } from '../../core/typing/typingTarget';
import { formatDiagnosis, formatKeyLocation } from './coachText';

function listMisses(item, keys) {
  const initial = startTyping([createTypingTarget(item)], 0);
  const state = [...keys].reduce((current, key) => pressKey(current, key, 0), initial);
  return state.keystrokes.filter(isMiss).map((miss) => ({ ...miss, itemId: item.id }));
}

/** Types `keys`, of which only the last is wrong, and diagnoses that miss. */
function diagnoseKeys(hanzi, zhuyin, keys) {
  const item = createItem(hanzi, zhuyin);
  const misses = listMisses(item, keys);
  expect(misses).toHaveLength(1);
  return diagnoseMiss(item, misses[0], 'iphone');
}

// prettier-ignore
test.each([
  ['老師', 'ㄌㄠˇ ㄕ', 'ㄌㄠˇㄕㄧ', 'Pinyin “shi” is just ㄕ. Its i is not typed.'],
  ['公車', 'ㄍㄨㄥ ㄔㄜ', 'ㄍㄛ', 'Pinyin -ong is typed ㄨㄥ.'],
  ['熊', 'ㄒㄩㄥˊ', 'ㄒㄧ', 'Pinyin -iong and yong are typed ㄩㄥ.'],
  ['六', 'ㄌㄧㄡˋ', 'ㄌㄧㄨ', 'Pinyin -iu is short for -iou, so it is typed ㄧㄡ.'],
  ['貴', 'ㄍㄨㄟˋ', 'ㄍㄨㄧ', 'Pinyin -ui is short for -uei, so it is typed ㄨㄟ.'],
  ['春天', 'ㄔㄨㄣ ㄊㄧㄢ', 'ㄔㄨㄋ', 'Pinyin -un is short for -uen, so it is typed ㄨㄣ.'],
  ['今天', 'ㄐㄧㄣ ㄊㄧㄢ', 'ㄐㄧㄋ', 'ㄋ only starts a syllable. “jin” ends with ㄣ.'],
  ['請', 'ㄑㄧㄥˇ', 'ㄑㄧㄋ', 'ㄋ only starts a syllable. “qing” ends with ㄥ.'],
  ['去', 'ㄑㄩˋ', 'ㄑㄨ', 'After j, q, x and y, Pinyin u is really ü, typed ㄩ.'],
  ['綠', 'ㄌㄩˋ', 'ㄌㄨ', 'Pinyin ü is typed ㄩ. ㄨ is the plain u.'],
  ['錢', 'ㄑㄧㄢˊ', 'ㄑㄧㄝ', 'Pinyin -ian sounds like “yen”, but it is typed ㄧㄢ.'],
  ['月', 'ㄩㄝˋ', 'ㄩㄜ', 'The e in -ie and -üe is ㄝ, not ㄜ.'],
  ['摸', 'ㄇㄛ', 'ㄇㄨ', '“mo” is just ㄇㄛ. The w that you hear is not typed.'],
  ['開', 'ㄎㄞ', 'ㄎㄚ', 'Pinyin “ai” is one key: ㄞ.'],
  ['冷', 'ㄌㄥˇ', 'ㄌㄜ', 'Pinyin “eng” is one key: ㄥ.'],
  ['狗', 'ㄍㄡˇ', 'ㄍㄛ', 'Pinyin “ou” is one key: ㄡ.'],
  ['忙', 'ㄇㄤˊ', 'ㄇㄤㄍ', 'Pinyin “ang” is one key: ㄤ.'],
  ['有', 'ㄧㄡˇ', 'ㄗ', 'Zhuyin has no y. “you” is just ㄧㄡ.'],
  ['魚', 'ㄩˊ', 'ㄧ', 'Zhuyin has no y. “yu” is just ㄩ.'],
  ['衣服', 'ㄧ ㄈㄨˊ', 'ㄧㄧ', 'Zhuyin has no y. “yi” is just ㄧ.'],
  ['問', 'ㄨㄣˋ', 'ㄊ', 'Zhuyin has no w. “wen” is just ㄨㄣ.'],
  ['五', 'ㄨˇ', 'ㄨㄨ', 'Zhuyin has no w. “wu” is just ㄨ.'],
  ['的', 'ㄉㄜ˙', 'ㄉㄜ ', 'No mark in Pinyin means the neutral tone: ˙. Space is the first tone.'],
  ['家', 'ㄐㄧㄚ', 'ㄐㄧㄚ˙', 'No mark in Zhuyin means the first tone: space. ˙ is the neutral tone.'],
  ['家人', 'ㄐㄧㄚ ㄖㄣˊ', 'ㄐㄧㄚㄖ', 'Press space first. It ends a first-tone syllable.'],
  ['你好', 'ㄋㄧˇ ㄏㄠˇ', 'ㄋㄧㄏ', 'This syllable still needs its tone: ˇ.'],
  ['難過', 'ㄋㄢˊ ㄍㄨㄛˋ', 'ㄋㄢㄍ', 'This syllable still needs its tone: ˊ.'],
  ['你好', 'ㄋㄧˇ ㄏㄠˇ', 'ㄋㄧˊ', 'Before another ˇ it is spoken as ˊ, but it is still typed ˇ.'],
  ['老師', 'ㄌㄠˇ ㄕ', 'ㄌㄠˊ', 'ˊ rises straight up, and ˇ stays low. This one is ˇ.'],
  ['好，走', 'ㄏㄠˇ ㄗㄡˇ', 'ㄏㄠˊ', 'ˊ rises straight up, and ˇ stays low. This one is ˇ.'],
  ['茶', 'ㄔㄚˊ', 'ㄔㄚˋ', 'Read the marks from left to right: ˊ rises and ˋ falls.'],
  ['怕', 'ㄆㄚˋ', 'ㄅ', 'ㄆ has a puff of air, and ㄅ has none.'],
  ['四', 'ㄙˋ', 'ㄕ', 'The tongue curls back for ㄕ and lies flat for ㄙ.'],
  ['住', 'ㄓㄨˋ', 'ㄐ', 'ㄐ comes before ㄧ or ㄩ. ㄓ never does.'],
  ['冷', 'ㄌㄥˇ', 'ㄌㄣ', 'ㄣ ends in n, and ㄥ ends in ng.'],
  ['熱', 'ㄖㄜˋ', 'ㄌ', 'They sound alike: ㄖ is “r”, and ㄌ is “l”.'],
  ['大', 'ㄉㄚˋ', 'ㄌ', 'They look alike: ㄉ is “d”, and ㄌ is “l”.'],
  ['狗', 'ㄍㄡˇ', 'ㄐ', 'One key off: ㄍ is next to ㄐ.'],
])('%s (%s) typed as "%s" is explained', (hanzi, zhuyin, keys, expected) => {
  expect(formatDiagnosis(diagnoseKeys(hanzi, zhuyin, keys))).toBe(expected);
});

test.each([
  ['aspiration', 'ㄅㄆ ㄉㄊ ㄍㄎ ㄐㄑ ㄓㄔ ㄗㄘ'],
  ['retroflex', 'ㄓㄗ ㄔㄘ ㄕㄙ'],
  ['palatal', 'ㄐㄓ ㄑㄔ ㄒㄕ'],
  ['nasalEnding', 'ㄣㄥ ㄢㄤ'],
  ['similarSound', 'ㄋㄌ ㄖㄌ ㄈㄏ ㄨㄩ ㄛㄡ ㄝㄟ'],
  [
    'similarShape',
    'ㄅㄎ ㄉㄌ ㄋㄢ ㄎㄞ ㄇㄈ ㄈㄩ ㄛㄜ ㄑㄍ ㄍㄥ ㄙㄠ ㄊㄘ ㄆㄡ ㄡㄨ ㄕㄗ ㄒㄚ ㄤㄦ',
  ],
])('each %s pair is recognised in both directions', (expectedCause, pairs) => {
  const causes = pairs
    .split(' ')
    .flatMap(([left, right]) => [diagnoseKeys(left, left, right), diagnoseKeys(right, right, left)])
    .map(({ cause }) => cause);
  expect(new Set(causes)).toEqual(new Set([expectedCause]));
});

test('an unrelated key has no explanation', () => {
  expect(diagnoseKeys('你好', 'ㄋㄧˇ ㄏㄠˇ', 'ㄦ')).toBeUndefined();
});

test('a key location names the key and the finger', () => {
  expect(formatKeyLocation('ㄝ')).toBe('ㄝ is on the comma key: right middle finger.');
});

test('the main pattern is the most frequent cause', () => {
  const item = createItem('今天很冷', 'ㄐㄧㄣ ㄊㄧㄢ ㄏㄣˇ ㄌㄥˇ');
  const misses = listMisses(item, 'ㄑㄐㄧㄥㄣ ㄊㄧㄢ ㄏㄣˇㄌㄣㄥˇ');
  expect(findMainPattern([item], misses, 'iphone')).toMatchObject({
    count: 2,
    example: { cause: 'nasalEnding' },
  });
});
