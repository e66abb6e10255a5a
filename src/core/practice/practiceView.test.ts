import { GREEN_TEA, HELLO } from '../../../test/support/items';
import { applyKeys, startItems, TOUCH_SCREEN } from '../../../test/support/practice';
import { findCourseItem } from '../course/course';
import { revealSyllable, showNextItem, typeKey } from './practiceState';
import { getPracticeView } from './practiceView';

const NO_HELP = { hints: 'never', pinyin: 'never', keyGuidance: false };

/** For example "ㄋ__ nǐ|___ hǎo", where each underscore is a hidden key. */
function formatSyllables(state) {
  return getPracticeView(state)
    .syllables.map(({ visibleKeys, keyCount, pinyin }) =>
      `${visibleKeys.padEnd(keyCount, '_')} ${pinyin}`.trim(),
    )
    .join('|');
}

test.each([
  ['always', 'always', '', 'ㄋㄧˇ nǐ|ㄏㄠˇ hǎo'],
  ['always', 'never', '', 'ㄋㄧˇ|ㄏㄠˇ'],
  ['never', 'always', 'ㄋ', 'ㄋ__ nǐ|___ hǎo'],
  ['afterError', 'afterError', 'ㄋ', 'ㄋ__|___'],
  ['afterError', 'afterError', 'ㄌ', 'ㄋㄧˇ nǐ|___'],
  ['afterError', 'afterError', 'ㄌㄋㄧˇ', 'ㄋㄧˇ|___'],
  ['never', 'afterError', 'ㄌ', '___ nǐ|___'],
  ['never', 'never', 'ㄌㄋ', 'ㄋ__|___'],
])(
  'with hints %s, Pinyin %s and the keys "%s", the view is %s',
  (hints, pinyin, keys, expected) => {
    const state = startItems([HELLO], { settings: { hints, pinyin } });
    expect(formatSyllables(applyKeys(state, keys))).toBe(expected);
  },
);

describe('"Show me" with all help off', () => {
  const state = revealSyllable(startItems([HELLO], { settings: NO_HELP }));

  test('shows the current syllable only', () => {
    expect(formatSyllables(state)).toBe('ㄋㄧˇ nǐ|___');
  });

  test.each([
    ['', 'ㄋ'],
    ['ㄋ', 'ㄧ'],
    ['ㄋㄧˇ', undefined],
  ])('after "%s" highlights %s', (keys, expected) => {
    expect(getPracticeView(applyKeys(state, keys)).highlightedKey).toBe(expected);
  });
});

describe('a key that a lesson introduces, with all help off', () => {
  function getIntroductionView(pathRun) {
    return getPracticeView(
      startItems([findCourseItem('symbol-d')], { settings: NO_HELP, pathRun }),
    );
  }

  test('is taught in full on the first run', () => {
    expect(getIntroductionView('first')).toMatchObject({
      syllables: [{ pinyin: 'd' }],
      highlightedKey: 'ㄉ',
      coachMessage: { type: 'memoryAid', key: 'ㄉ' },
    });
  });

  test('follows the settings on a replay', () => {
    expect(getIntroductionView('replay')).toMatchObject({
      syllables: [{ pinyin: '' }],
      highlightedKey: undefined,
      coachMessage: undefined,
    });
  });
});

test('with hints off, a miss is not explained', () => {
  const state = applyKeys(startItems([HELLO], { settings: NO_HELP }), 'ㄌ');
  expect(getPracticeView(state).coachMessage).toBeUndefined();
});

describe('a finished item', () => {
  const state = applyKeys(startItems([HELLO, GREEN_TEA], { mode: 'listening' }), 'ㄋㄧˇㄏㄠˇ');

  test('stays on screen with its meaning', () => {
    expect(getPracticeView(state)).toMatchObject({
      itemIndex: 0,
      syllableIndex: 2,
      showsMeaning: true,
    });
  });

  test('gives way at once to the first key of the next item', () => {
    expect(formatSyllables(applyKeys(state, 'ㄌ'))).toBe('ㄌ__|___');
  });

  test('does not let a stray key count against the next item', () => {
    expect(applyKeys(state, ' ')).toBe(state);
  });

  test('adds no time while it is on screen', () => {
    const { state: next } = typeKey(showNextItem(state, 1000), 'ㄌ', TOUCH_SCREEN, 1300);
    expect(next.typing.timer.activeMs).toBe(300);
  });
});
