import { createSilence, createSine, joinSignals } from '../test/signals';
import { listLevelFaults } from './levels';

const TARGET_AMPLITUDE = 0.16;

test('finds no fault in a clean clip', () => {
  expect(listLevelFaults(createSine(0.3, TARGET_AMPLITUDE))).toEqual([]);
});

test('reports a quiet clip', () => {
  expect(listLevelFaults(createSine(0.3, 0.1))).toEqual(['level of -23.0 dBFS']);
});

test('reports clipping', () => {
  expect(listLevelFaults(createSine(0.3, 1))).toContain('clipping');
});

test('reports a click inside the clip', () => {
  const samples = createSine(0.3, TARGET_AMPLITUDE);
  samples[2400] += 0.1;
  expect(listLevelFaults(samples)).toEqual(['click at 100 ms']);
});

test('reports a clip that is cut off at a peak', () => {
  expect(listLevelFaults(createSine(0.30125, TARGET_AMPLITUDE))).toEqual(['click at 301 ms']);
});

test('reports more than 50 ms of leading silence', () => {
  const samples = joinSignals(createSilence(0.06), createSine(0.3, TARGET_AMPLITUDE));
  expect(listLevelFaults(samples)).toEqual(['60 ms of leading silence']);
});
