import fc from 'fast-check';

import { createItem } from '../../../test/support/items';
import {
  applyKeys,
  HARDWARE_KEYBOARD,
  startItems,
  TOUCH_SCREEN,
} from '../../../test/support/practice';
import { findMainPattern } from '../../core/coach/diagnoseMiss';
import { COURSE_ITEMS, findCourseItem } from '../../core/course/course';
import { getPracticeView } from '../../core/practice/practiceView';
import { listItemKeys } from '../../core/typing/typingTarget';
import { TONE_KEYS, ZHUYIN_KEYS } from '../../core/zhuyin/keys';
import { formatCoachMessage, formatDiagnosis } from './coachText';

/** Types `keys`, of which only the last is wrong, and returns the diagnosis of that miss. */
function diagnoseKeys(hanzi, zhuyin, keys, device) {
  const { diagnoses } = applyKeys(startItems([createItem(hanzi, zhuyin)]), keys, device);
  expect(diagnoses).toHaveLength(1);
  return diagnoses[0];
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
  ['有', 'ㄧㄡˇ', 'ㄗ', 'One key off: ㄧ is next to ㄗ.'],
  ['魚', 'ㄩˊ', 'ㄧ', 'Zhuyin has no y. “yu” is just ㄩ.'],
  ['衣服', 'ㄧ ㄈㄨˊ', 'ㄧㄧ', 'Zhuyin has no y. “yi” is just ㄧ.'],
  ['五', 'ㄨˇ', 'ㄨㄨ', 'Zhuyin has no w. “wu” is just ㄨ.'],
  ['的', 'ㄉㄜ˙', 'ㄉㄜ ', 'No mark in Pinyin means the neutral tone: ˙. Space is the first tone.'],
  ['家', 'ㄐㄧㄚ', 'ㄐㄧㄚ˙', 'No mark in Zhuyin means the first tone: space. ˙ is the neutral tone.'],
  ['家人', 'ㄐㄧㄚ ㄖㄣˊ', 'ㄐㄧㄚㄖ', 'Press space first. It ends a first-tone syllable.'],
  ['你好', 'ㄋㄧˇ ㄏㄠˇ', 'ㄋㄧㄏ', 'This syllable still needs its tone: ˇ.'],
  ['難過', 'ㄋㄢˊ ㄍㄨㄛˋ', 'ㄋㄢㄍ', 'This syllable still needs its tone: ˊ.'],
  ['你好', 'ㄋㄧˇ ㄏㄠˇ', 'ㄋㄧˊ', 'With two ˇ in a row, the first sounds like ˊ. Still type ˇ.'],
  ['老師', 'ㄌㄠˇ ㄕ', 'ㄌㄠˊ', 'ˊ rises straight up, and ˇ stays low. This one is ˇ.'],
  ['好，走', 'ㄏㄠˇ ㄗㄡˇ', 'ㄏㄠˊ', 'ˊ rises straight up, and ˇ stays low. This one is ˇ.'],
  ['茶', 'ㄔㄚˊ', 'ㄔㄚˋ', 'Read the marks from left to right: ˊ rises and ˋ falls. This one is ˊ.'],
  ['好', 'ㄏㄠˇ', 'ㄏㄠˋ', 'This one has the low third tone: ˇ.'],
  ['好', 'ㄏㄠˇ', 'ㄏˇ', 'The tone comes last. Type ㄠ first.'],
  ['小', 'ㄒㄧㄠˇ', 'ㄒㄠ', 'ㄧ comes before ㄠ: “xiao” is ㄒㄧㄠ.'],
  ['小', 'ㄒㄧㄠˇ', 'ㄒㄒ', 'You have already typed ㄒ. Next is ㄧ.'],
  ['沒關係', 'ㄇㄟˊ ㄍㄨㄢ ㄒㄧˋ', 'ㄇㄟˊㄍㄨㄢ ㄒㄧ˙', 'Even where textbooks teach ˙, keyboards want the full tone. Here it is ˋ.'],
  ['意思', 'ㄧˋ ㄙ', 'ㄧˋㄙ˙', 'Even where textbooks teach ˙, keyboards want the full tone. Here it is space.'],
  ['奶奶', 'ㄋㄞˇ ㄋㄞˇ', 'ㄋㄞˇㄋㄞ˙', 'Even where textbooks teach ˙, keyboards want the full tone. Here it is ˇ.'],
  ['ㄅ', 'ㄅ', ' ', 'A symbol alone has no tone. Just press ㄅ.'],
  ['你', 'ㄋㄧˇ', 'ㄦ', 'ㄦ is “er”. You need “n”, which is ㄋ.'],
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

test.each([
  ['有', 'ㄧㄡˇ', 'ㄗ', 'Zhuyin has no y. “you” is just ㄧㄡ.'],
  ['問', 'ㄨㄣˋ', 'ㄊ', 'Zhuyin has no w. “wen” is just ㄨㄣ.'],
  ['也', 'ㄧㄝˇ', 'ㄧㄡ', 'ㄝ is on the comma key: right middle finger.'],
])(
  'on a hardware keyboard, %s (%s) typed as "%s" is explained',
  (hanzi, zhuyin, keys, expected) => {
    expect(formatDiagnosis(diagnoseKeys(hanzi, zhuyin, keys, HARDWARE_KEYBOARD))).toBe(expected);
  },
);

test.each(TONE_KEYS)('each wrong tone for "%s" is answered with the right one', (tone) => {
  for (const wrongTone of TONE_KEYS.filter((key) => key !== tone)) {
    const diagnosis = diagnoseKeys('媽', `ㄇㄚ${tone}`.trim(), `ㄇㄚ${wrongTone}`);
    expect(formatDiagnosis(diagnosis)).toContain(tone.trim() || 'space');
  }
});

test('with hints on, every wrong key gets an explanation with no empty value', () => {
  const property = fc.property(
    fc.constantFrom(...COURSE_ITEMS),
    fc.nat(),
    fc.constantFrom(...ZHUYIN_KEYS),
    fc.constantFrom(TOUCH_SCREEN, { ...TOUCH_SCREEN, arrangement: 'android' }, HARDWARE_KEYBOARD),
    fc.constantFrom('always', 'afterError'),
    (item, offset, key, device, hints) => {
      const itemKeys = listItemKeys(item);
      const keys = [...itemKeys.slice(0, offset % itemKeys.length), key];
      const state = applyKeys(startItems([item], { settings: { hints } }), keys, device);
      fc.pre(state.diagnoses.length > 0);
      const { coachMessage } = getPracticeView(state);
      expect(coachMessage.type).toBe('miss');
      expect(formatCoachMessage(coachMessage)).not.toMatch(/“”|\{\{| [.,]|coach\./);
    },
  );
  fc.assert(property, { numRuns: 2000 });
});

test('a tip comes before any miss, where its pattern first appears', () => {
  const state = startItems([findCourseItem('character-red')], { pathRun: 'first' });
  expect(formatCoachMessage(getPracticeView(state).coachMessage)).toBe(
    'Pinyin -ong is typed ㄨㄥ.',
  );
});

describe('the main pattern', () => {
  function findPattern(keys) {
    const item = createItem('今天很冷', 'ㄐㄧㄣ ㄊㄧㄢ ㄏㄣˇ ㄌㄥˇ');
    return findMainPattern(applyKeys(startItems([item]), keys).diagnoses);
  }

  test('is the miss that occurs in the most syllables', () => {
    expect(findPattern('ㄑㄐㄧㄥㄣ ㄊㄧㄢ ㄏㄥㄣˇ')).toMatchObject({
      count: 2,
      example: { cause: 'nasalEnding' },
    });
  });

  test('does not pool different neighbouring keys', () => {
    expect(findPattern('ㄔㄐㄛㄧㄣ ㄆㄊ')).toBeUndefined();
  });

  test('does not count one key that is pressed three times in a row', () => {
    expect(findPattern('ㄑㄑㄑ')).toBeUndefined();
  });
});
