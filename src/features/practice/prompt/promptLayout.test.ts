import fc from 'fast-check';

import { splitIntoCells } from '../../../core/zhuyin/han';
import { computePromptLayout } from './promptLayout';

const arbitraryCells = fc
  .string({ unit: fc.constantFrom(...'你好嗎，。A1 😀'), minLength: 1, maxLength: 60, size: 'max' })
  .map(splitIntoCells);
const arbitraryArea = fc.record({
  width: fc.integer({ min: 280, max: 1400 }),
  height: fc.integer({ min: 100, max: 700 }),
});

test('every cell is within the width of the area', () => {
  fc.assert(
    fc.property(arbitraryCells, arbitraryArea, (cells, area) => {
      const { frames } = computePromptLayout(cells, area);
      expect(frames.filter(({ left, width }) => left < 0 || left + width > area.width)).toEqual([]);
    }),
  );
});

test('a four-character word stays on one row of a small phone', () => {
  const { frames } = computePromptLayout(splitIntoCells('珍珠奶茶'), { width: 304, height: 400 });
  expect(frames.map(({ top }) => top)).toEqual([0, 0, 0, 0]);
});

test('punctuation does not start a row', () => {
  const { frames } = computePromptLayout(splitIntoCells('不好意思，我'), {
    width: 290,
    height: 90,
  });
  expect(frames[4].top).toBe(frames[3].top);
});
