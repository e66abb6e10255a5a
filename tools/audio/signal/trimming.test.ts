import { createSilence, createSine, joinSignals } from '../test/signals';
import { getDuration } from './samples';
import { findSoundRange, trimSilence } from './trimming';

test('removes leading and trailing silence', () => {
  const samples = joinSignals(createSilence(0.5), createSine(0.3, 0.5), createSilence(0.5));
  expect(getDuration(trimSilence(samples))).toBeCloseTo(0.315, 3);
});

test('keeps a consonant that is 30 dB below the vowel', () => {
  const samples = joinSignals(createSilence(0.2), createSine(0.1, 0.016), createSine(0.3, 0.5));
  expect(findSoundRange(samples).start).toBeCloseTo(0.2, 2);
});

test('treats noise that is 50 dB below the vowel as silence', () => {
  const samples = joinSignals(createSine(0.2, 0.0016), createSine(0.3, 0.5));
  expect(findSoundRange(samples).start).toBeCloseTo(0.2, 2);
});

test('keeps a pause between sounds', () => {
  const samples = joinSignals(createSine(0.2, 0.5), createSilence(0.3), createSine(0.2, 0.5));
  expect(trimSilence(samples)).toHaveLength(samples.length);
});

test('fades both edges to zero', () => {
  const trimmed = trimSilence(new Float32Array(2400).fill(0.5));
  expect([trimmed[0], trimmed[1200], trimmed.at(-1)]).toEqual([0, 0.5, 0]);
});

test('throws if there is no sound', () => {
  expect(() => trimSilence(createSilence(0.2))).toThrow('only silence');
});
