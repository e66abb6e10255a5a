import { createSilence, createSine, joinSignals } from '../test/signals';
import { measureSpeechLevel, normalizeLevel, TARGET_SPEECH_LEVEL } from './levelling';
import { convertToDecibels, measurePeak, measureRms } from './samples';

test('measures a full-scale sine as -3 dBFS', () => {
  expect(measureSpeechLevel(createSine(0.5, 1))).toBeCloseTo(-3, 1);
});

test('leaves pauses out of the speech level', () => {
  expect(measureSpeechLevel(joinSignals(createSine(0.5, 1), createSilence(1)))).toBeCloseTo(-3, 0);
});

test.each([0.01, 0.9])('brings an amplitude of %d to the target level', (amplitude) => {
  const normalized = normalizeLevel(createSine(0.5, amplitude));
  expect(convertToDecibels(measureRms(normalized))).toBeCloseTo(TARGET_SPEECH_LEVEL, 1);
});

test('limits the gain so that a peak does not clip', () => {
  const samples = createSine(0.5, 0.02);
  samples[1000] = 0.5;
  expect(convertToDecibels(measurePeak(normalizeLevel(samples)))).toBeCloseTo(-1.5, 1);
});
