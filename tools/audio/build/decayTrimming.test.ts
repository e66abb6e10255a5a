import { convertToGain, getDuration } from '../signal/samples';
import { createSine, joinSignals } from '../test/signals';
import { trimDecay } from './decayTrimming';

/** Each of `levels`, in decibels, lasts 0.2 s. */
function measureTrimmedDuration(toneless, levels, voiceOnset = 0) {
  const samples = joinSignals(...levels.map((level) => createSine(0.2, convertToGain(level))));
  return getDuration(trimDecay({ toneless, samples, voiceOnset }).samples);
}

test("removes a vowel's decay", () => {
  expect(measureTrimmedDuration('ㄞ', [0, -13, -20])).toBeCloseTo(0.2, 1);
});

test('keeps a nasal ending, and removes the decay after it', () => {
  expect(measureTrimmedDuration('ㄢ', [0, -13, -20])).toBeCloseTo(0.4, 1);
});

test('keeps a vowel that is much quieter than its consonant', () => {
  expect(measureTrimmedDuration('ㄔ', [0, -13, -13], 0.25)).toBeCloseTo(0.6, 1);
});
