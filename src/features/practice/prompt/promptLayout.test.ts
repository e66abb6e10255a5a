import fc from 'fast-check';

import { splitIntoCells } from '../../../core/zhuyin/han';
import { computePromptLayout, getCellWidth } from './promptLayout';

const arbitraryCells = fc
  .string({ unit: fc.constantFrom(...'你好嗎，。A1 😀'), minLength: 1, maxLength: 60, size: 'max' })
  .map(splitIntoCells);
const arbitraryArea = fc.record({
  width: fc.integer({ min: 280, max: 1400 }),
  height: fc.integer({ min: 100, max: 700 }),
});

function listRowTexts(text, area) {
  const { rows } = computePromptLayout(splitIntoCells(text), area);
  return rows.map((row) => row.map((cell) => cell.text).join(''));
}

test('no row is wider than the area', () => {
  fc.assert(
    fc.property(arbitraryCells, arbitraryArea, (cells, area) => {
      const { rows, metrics } = computePromptLayout(cells, area);
      const rowWidths = rows.map((row) =>
        row.reduce((width, cell) => width + getCellWidth(cell, metrics, area.width), 0),
      );
      expect(Math.max(...rowWidths)).toBeLessThanOrEqual(area.width);
    }),
  );
});

test('a four-character word stays on one row of a small phone', () => {
  expect(listRowTexts('珍珠奶茶', { width: 304, height: 400 })).toEqual(['珍珠奶茶']);
});

test('punctuation does not start a row', () => {
  expect(listRowTexts('不好意思，我', { width: 290, height: 90 })).toEqual(['不好意', '思，我']);
});
