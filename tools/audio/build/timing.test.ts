import { parseUtterance } from '../test/utterances';
import { planTiming } from './timing';

function planLastTiming(zhuyin, recordedConsonantSeconds = 0) {
  const utterance = parseUtterance(zhuyin);
  return planTiming(utterance.at(-1), utterance, recordedConsonantSeconds);
}

test.each([
  ['ㄅ', 'ㄆ'],
  ['ㄐ', 'ㄑ'],
])('separates %s from %s when their recordings are equally long', (unaspirated, aspirated) => {
  const difference =
    planLastTiming(aspirated, 0.08).consonant - planLastTiming(unaspirated, 0.08).consonant;
  expect(difference).toBeGreaterThan(0.05);
});

test('shortens a neutral tone', () => {
  expect(planLastTiming('ㄇㄚ˙').voiced).toBeLessThan(0.7 * planLastTiming('ㄇㄚ').voiced);
});

test('shortens a fourth tone inside a word', () => {
  expect(planLastTiming('ㄊㄚ ㄇㄚˋ').voiced).toBeLessThan(planLastTiming('ㄊㄚ ㄇㄚ').voiced);
});

test('keeps a fricative longer than an affricate inside a word', () => {
  expect(planLastTiming('ㄊㄚ ㄒㄧ', 0.2).consonant).toBeGreaterThan(
    planLastTiming('ㄊㄚ ㄑㄧ', 0.2).consonant,
  );
});

test.each([
  ['a closure before a stop', 'ㄊㄚ ㄉㄚˋ', 0.045],
  ['an overlap before a nasal', 'ㄊㄚ ㄇㄚˋ', -0.025],
  ['a pause between phrases', 'ㄊㄚ, ㄇㄚˋ', 0.18],
])('plans %s', (_, zhuyin, expectedGap) => {
  expect(planLastTiming(zhuyin).gap).toBe(expectedGap);
});
