import { parseUtterance } from '../test/utterances';
import { planPitchTargets } from './contours';

function planSemitones(zhuyin, index = 0) {
  const utterance = parseUtterance(zhuyin);
  return planPitchTargets(utterance[index], utterance).map(({ semitones }) => semitones);
}

function getRise(semitones) {
  return semitones.at(-1) - semitones[0];
}

test('the first tone is level', () => {
  expect(getRise(planSemitones('ㄇㄚ'))).toBeCloseTo(0, 0);
});

test('the second tone rises', () => {
  expect(getRise(planSemitones('ㄇㄚˊ'))).toBeGreaterThan(3);
});

test('the third tone stays low', () => {
  expect(Math.max(...planSemitones('ㄇㄚˇ'))).toBeLessThan(-3);
});

test('the fourth tone falls further at the end of a phrase', () => {
  expect(getRise(planSemitones('ㄉㄚˋ ㄉㄚˋ', 1))).toBeLessThan(
    getRise(planSemitones('ㄉㄚˋ ㄉㄚˋ', 0)),
  );
});

test('the neutral tone depends on the tone before it', () => {
  expect(getRise(planSemitones('ㄨㄛˇ ㄉㄜ˙', 1))).toBeGreaterThan(0);
  expect(getRise(planSemitones('ㄊㄚ ㄉㄜ˙', 1))).toBeLessThan(0);
});

test('a voiced onset continues from the pitch of the previous syllable', () => {
  expect(planSemitones('ㄨㄛˇ ㄧㄠˋ', 1)[0]).toBe(planSemitones('ㄨㄛˇ ㄧㄠˋ', 0).at(-1));
});

test('the pitch restarts after a pause', () => {
  expect(planSemitones('ㄨㄛˇ, ㄧㄠˋ', 1)).toEqual(planSemitones('ㄧㄠˋ'));
});

test('the pitch drifts down over a sentence but not over a word', () => {
  expect(planSemitones('ㄊㄚ ㄊㄚ ㄊㄚ ㄊㄚ ㄊㄚ', 3)[0]).toBeLessThan(0);
  expect(planSemitones('ㄊㄚ ㄊㄚ ㄊㄚ ㄊㄚ', 3)[0]).toBe(0);
});
