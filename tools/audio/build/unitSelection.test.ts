import { createSine } from '../test/signals';
import { selectUnit } from './unitSelection';

function createUnit(toneless, recordedTone, overrides) {
  return {
    toneless,
    recordedTone,
    samples: createSine(0.4, 0.5),
    voiceOnset: 0,
    steadiness: 1,
    ...overrides,
  };
}

test('prefers the first tone among steady recordings', () => {
  const units = [createUnit('ㄇㄚ', 2), createUnit('ㄇㄚ', 1, { steadiness: 0.92 })];
  expect(selectUnit(units, 'ㄇㄚ').recordedTone).toBe(1);
});

test('takes the steadiest recording if none is steady', () => {
  const units = [
    createUnit('ㄇㄚ', 1, { steadiness: 0.5 }),
    createUnit('ㄇㄚ', 3, { steadiness: 0.7 }),
  ];
  expect(selectUnit(units, 'ㄇㄚ').recordedTone).toBe(3);
});

test('prefers a pinned recording to a steadier one', () => {
  const units = [createUnit('ㄆㄛ', 1), createUnit('ㄆㄛ', 2, { steadiness: 0.5 })];
  expect(selectUnit(units, 'ㄆㄛ').recordedTone).toBe(2);
});

test('restores the missing friction of ㄈ', () => {
  const units = [createUnit('ㄈㄚ', 1), createUnit('ㄈ', 1, { voiceOnset: 0.14 })];
  expect(selectUnit(units, 'ㄈㄚ').voiceOnset).toBeCloseTo(0.085, 3);
});

test('throws if the syllable was not recorded', () => {
  expect(() => selectUnit([], 'ㄌㄧㄚ')).toThrow('no recording of the syllable "ㄌㄧㄚ"');
});
