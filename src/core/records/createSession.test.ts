import { findCourseItem } from '../course/course';
import { pressKey, startTyping } from '../typing/typingEngine';
import { createTypingTarget } from '../typing/typingTarget';
import { createSession } from './createSession';

/** 你好 with one miss, ㄡ for ㄠ, at 100 ms per key. */
const state = [...'ㄋㄧˇㄏㄡㄠˇ'].reduce(
  (current, key, index) => pressKey(current, key, 100 * (index + 1)).state,
  startTyping([createTypingTarget(findCourseItem('word-hello'))], 0),
);
const session = createSession(state, { startedAt: new Date(), endedAt: new Date() });

test('totals the keystrokes, time and characters', () => {
  expect(session).toMatchObject({ keystrokeCount: 7, activeMs: 700, characterCount: 2 });
});

test('logs each miss with its position', () => {
  expect(session.misses).toEqual([
    { itemId: 'word-hello', syllableIndex: 1, expectedKey: 'ㄠ', pressedKey: 'ㄡ', activeMs: 500 },
  ]);
});

test('counts a miss and its correction as two attempts', () => {
  expect(session.keyStatistics).toContainEqual({ key: 'ㄠ', attemptCount: 2 });
});
