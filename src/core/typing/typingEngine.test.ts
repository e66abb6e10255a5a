import fc from 'fast-check';

import { createItem } from '../../../test/support/items';
import { COURSE_ITEMS } from '../course/course';
import { ZHUYIN_KEYS } from '../zhuyin/keys';
import {
  getExpectedKey,
  isFinished,
  isMiss,
  pauseTyping,
  pressKey,
  resumeTyping,
  startTyping,
} from './typingEngine';
import { createTypingTarget } from './typingTarget';

function startItem(hanzi, zhuyin) {
  return startTyping([createTypingTarget(createItem(hanzi, zhuyin))], 0);
}

function pressKeys(state, keys) {
  return [...keys].reduce((current, key) => pressKey(current, key, 0).state, state);
}

/** For example "ㄋㄧˇ/ㄏ[ㄠ] misses=1", where the brackets hold the expected key. */
function formatState(state) {
  const typed = [...state.completedSyllables, state.typedKeys].map((keys) => keys.join(''));
  const cursor = isFinished(state) ? 'finished' : `${typed.join('/')}[${getExpectedKey(state)}]`;
  return `${cursor} misses=${state.keystrokes.filter(isMiss).length}`;
}

describe('pressKey', () => {
  test.each([
    ['advances on a correct key', '你好', 'ㄋㄧˇ ㄏㄠˇ', 'ㄋ', 'ㄋ[ㄧ] misses=0'],
    ['stays on a wrong key', '你好', 'ㄋㄧˇ ㄏㄠˇ', 'ㄋㄨ', 'ㄋ[ㄧ] misses=1'],
    ['completes a syllable on its tone', '你好', 'ㄋㄧˇ ㄏㄠˇ', 'ㄋㄧˇ', 'ㄋㄧˇ/[ㄏ] misses=0'],
    ['expects space for the first tone', '家', 'ㄐㄧㄚ', 'ㄐㄧㄚ', 'ㄐㄧㄚ[ ] misses=0'],
    ['finishes a symbol item with one key', 'ㄚ', 'ㄚ', 'ㄚ', 'finished misses=0'],
    ['rejects third-tone sandhi', '你好', 'ㄋㄧˇ ㄏㄠˇ', 'ㄋㄧˊ', 'ㄋㄧ[ˇ] misses=1'],
    ['follows a variant reading', '誰', 'ㄕㄟˊ', 'ㄕㄨ', 'ㄕㄨ[ㄟ] misses=0'],
    ['skips digits', '台北101', 'ㄊㄞˊ ㄅㄟˇ', 'ㄊㄞˊㄅㄟˇ', 'finished misses=0'],
    ['skips brackets', '忘（了）', 'ㄨㄤˋ ㄌㄜ˙', 'ㄨㄤˋㄌㄜ˙', 'finished misses=0'],
    ['types an astral character', '𩵚😀', 'ㄊㄨˇ', 'ㄊㄨˇ', 'finished misses=0'],
    ['ignores keys after the last item', '八', 'ㄅㄚ', 'ㄅㄚ ㄇ', 'finished misses=0'],
  ])('%s', (_behaviour, hanzi, zhuyin, keys, expected) => {
    expect(formatState(pressKeys(startItem(hanzi, zhuyin), keys))).toBe(expected);
  });
});

test.each([
  ['', 'ㄅ', 'correct'],
  ['', 'ㄆ', 'miss'],
  ['ㄅㄚ', ' ', 'itemFinished'],
  ['ㄅㄚ ', 'ㄅ', 'ignored'],
])('in 八 after "%s", the outcome of "%s" is %s', (typedKeys, key, expected) => {
  const state = pressKeys(startItem('八', 'ㄅㄚ'), typedKeys);
  expect(pressKey(state, key, 0).outcome.type).toBe(expected);
});

describe('a tone that lands before the last symbol', () => {
  const state = pressKeys(startItem('你好', 'ㄋㄧˇ ㄏㄠˇ'), 'ㄋˇㄧ');

  test('is one miss if the learner repeats the tone', () => {
    expect(formatState(pressKeys(state, 'ˇㄏㄠˇ'))).toBe('finished misses=1');
  });

  test('is one miss if the learner continues with the next syllable', () => {
    expect(formatState(pressKeys(state, 'ㄏㄠˇ'))).toBe('finished misses=1');
  });

  test('does not make an unrelated key correct', () => {
    expect(formatState(pressKeys(state, 'ㄇ'))).toBe('ㄋㄧ[ˇ] misses=2');
  });
});

describe('active time', () => {
  test('counts a long pause as 30 seconds', () => {
    expect(pressKey(startItem('八', 'ㄅㄚ'), 'ㄅ', 600_000).state.timer.activeMs).toBe(30_000);
  });

  test('excludes the time between pause and resume', () => {
    const resumed = resumeTyping(pauseTyping(startItem('八', 'ㄅㄚ'), 1000), 21_000);
    expect(pressKey(resumed, 'ㄅ', 21_500).state.timer.activeMs).toBe(1500);
  });
});

describe('for any course items and any keys', () => {
  const arbitraryState = fc
    .tuple(
      fc.array(fc.constantFrom(...COURSE_ITEMS), { minLength: 1, maxLength: 3 }),
      fc.array(fc.constantFrom(...ZHUYIN_KEYS), { maxLength: 150, size: 'max' }),
    )
    .map(([items, keys]) => pressKeys(startTyping(items.map(createTypingTarget), 0), keys));

  test('following the expected keys finishes the session without another miss', () => {
    fc.assert(
      fc.property(arbitraryState, (initial) => {
        let state = initial;
        while (!isFinished(state)) state = pressKey(state, getExpectedKey(state), 0).state;
        expect(state.keystrokes.filter(isMiss)).toEqual(initial.keystrokes.filter(isMiss));
      }),
    );
  });

  test('a miss never moves the cursor', () => {
    const getCursor = (state) => [state.itemIndex, state.completedSyllables, state.typedKeys];
    fc.assert(
      fc.property(arbitraryState, fc.constantFrom(...ZHUYIN_KEYS), (state, key) => {
        const { state: next, outcome } = pressKey(state, key, 0);
        fc.pre(outcome.type === 'miss');
        expect(getCursor(next)).toEqual(getCursor(state));
      }),
    );
  });
});
