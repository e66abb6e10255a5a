import { createItem, GREEN_TEA, HELLO } from '../../../test/support/items';
import { applyKeys, startItems } from '../../../test/support/practice';
import { findCourseItem } from '../course/course';
import { listRecalls } from './grading';
import { revealSyllable, showNextItem } from './practiceState';

const RECALL = { mode: 'recall', strength: 'seen' };
const SYMBOL = findCourseItem('symbol-n');
const SENTENCE = createItem('我也要喝茶。', 'ㄨㄛˇ ㄧㄝˇ ㄧㄠˋ ㄏㄜ ㄔㄚˊ');

test.each([
  ['no miss', HELLO, 'ㄋㄧˇㄏㄠˇ', 'good'],
  ['a neighbouring key', HELLO, 'ㄇㄋㄧˇㄏㄠˇ', 'hard'],
  ['a wrong tone', HELLO, 'ㄋㄧˋˇㄏㄠˇ', 'again'],
  ['a neighbouring key for a symbol', SYMBOL, 'ㄇㄋ', 'again'],
  ['one wrong tone in five syllables', SENTENCE, 'ㄨㄛˋˇㄧㄝˇㄧㄠˋㄏㄜ ㄔㄚˊ', 'hard'],
])('%s is graded', (_case, item, keys, expected) => {
  expect(listRecalls(applyKeys(startItems([item], RECALL), keys))[0].grade).toBe(expected);
});

test('"Show me" fails the recall', () => {
  const state = applyKeys(revealSyllable(startItems([HELLO], RECALL)), 'ㄋㄧˇㄏㄠˇ');
  expect(listRecalls(state)[0].grade).toBe('again');
});

test.each([
  ['a word with hints on', HELLO, {}, 0],
  ['a new word in Today', HELLO, { mode: 'recall', strength: 'new' }, 0],
  ['a visible symbol with hints off', SYMBOL, { settings: { hints: 'never' } }, 0],
  ['a word with hints off', HELLO, { settings: { hints: 'never' } }, 1],
  ['a symbol by ear', SYMBOL, { mode: 'listening' }, 1],
])('the number of recalls for %s', (_case, item, options, expected) => {
  expect(listRecalls(applyKeys(startItems([item], options), 'ㄋㄧˇㄏㄠˇ'))).toHaveLength(expected);
});

describe('a missed item', () => {
  const listTexts = (state) => state.exercises.map(({ item }) => item.hanzi);

  test('returns at the end of a session from memory', () => {
    const state = applyKeys(startItems([HELLO, GREEN_TEA], RECALL), 'ㄌㄋㄧˇㄏㄠˇ');
    expect(listTexts(state)).toEqual(['你好', '綠茶', '你好']);
  });

  test('returns only once', () => {
    const state = showNextItem(applyKeys(startItems([HELLO], RECALL), 'ㄌㄋㄧˇㄏㄠˇ'), 0);
    expect(listTexts(applyKeys(state, 'ㄌㄋㄧˇㄏㄠˇ'))).toEqual(['你好', '你好']);
  });

  test('does not return in an ordinary session', () => {
    expect(listTexts(applyKeys(startItems([HELLO]), 'ㄌㄋㄧˇㄏㄠˇ'))).toEqual(['你好']);
  });
});
