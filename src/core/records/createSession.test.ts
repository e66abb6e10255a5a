import { findCourseItem } from '../course/course';
import { pressKey, startTyping } from '../typing/typingEngine';
import { createTypingTarget } from '../typing/typingTarget';
import { createSession } from './createSession';

/** 你好 with one miss, ㄡ for ㄠ, at 100 ms per key. */
const state = [...'ㄋㄧˇㄏㄡㄠˇ'].reduce(
  (current, key, index) => pressKey(current, key, 100 * (index + 1)),
  startTyping([createTypingTarget(findCourseItem('word-hello'))], 0),
);
const session = createSession(state, { startedAt: new Date(), endedAt: new Date() });
const getStatistics = (key) => session.keyStatistics.find((statistics) => statistics.key === key);

test('totals the keystrokes, time and characters', () => {
  expect(session).toMatchObject({ keystrokeCount: 7, activeMs: 700, characterCount: 2 });
});

test('logs each miss with its position', () => {
  expect(session.misses).toEqual([
    { itemId: 'word-hello', syllableIndex: 1, expectedKey: 'ㄠ', pressedKey: 'ㄡ', activeMs: 500 },
  ]);
});

test('times a key that follows a correct key of the same syllable', () => {
  expect(getStatistics('ˇ')).toMatchObject({ attemptCount: 2, timedCount: 2, totalLatencyMs: 200 });
});

test("does not time a syllable's first key", () => {
  expect(getStatistics('ㄏ')).toMatchObject({ attemptCount: 1, timedCount: 0 });
});

test('does not time a miss or its correction', () => {
  expect(getStatistics('ㄠ')).toMatchObject({ attemptCount: 2, timedCount: 0 });
});
