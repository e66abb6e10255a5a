import fc from 'fast-check';

import { splitIntoCells } from '../../../core/zhuyin/han';
import {
  CHARACTER_BOX,
  computeSentenceLayout,
  getFirstVisibleLine,
  measureCells,
} from './promptLayout';

const arbitraryCells = fc
  .string({
    unit: fc.constantFrom(...'你好嗎', '好，', '嗎。', '去KTV', '好😀'),
    minLength: 1,
    maxLength: 30,
    size: 'max',
  })
  .map(splitIntoCells);
const arbitraryArea = fc.record({
  width: fc.integer({ min: 280, max: 900 }),
  height: fc.integer({ min: 96, max: 700 }),
});

function listLineTexts(text, area) {
  const { lines } = computeSentenceLayout(splitIntoCells(text), area);
  return lines.map((line) => line.map((cell) => cell.text).join(''));
}

test('no line is wider than the area', () => {
  fc.assert(
    fc.property(arbitraryCells, arbitraryArea, (cells, area) => {
      const { lines, fontSize } = computeSentenceLayout(cells, area);
      const maxLength = Math.max(...lines.map(measureCells));
      expect(maxLength * fontSize * CHARACTER_BOX.width).toBeLessThanOrEqual(area.width + 0.01);
    }),
  );
});

test('the current character is always on a visible line', () => {
  fc.assert(
    fc.property(arbitraryCells, arbitraryArea, fc.nat(), (cells, area, offset) => {
      const typedCells = cells.filter((cell) => cell.syllableIndex !== null);
      const cell = typedCells[offset % typedCells.length];
      const layout = computeSentenceLayout(cells, area);
      const startIndex = getFirstVisibleLine(layout, cell.syllableIndex);
      expect(layout.lines.slice(startIndex, startIndex + layout.visibleLineCount).flat()).toContain(
        cell,
      );
    }),
  );
});

test.each([
  [304, 140],
  [374, 250],
])('in %i × %i points, a sentence breaks at its comma', (width, height) => {
  expect(listLineTexts('外面在下雨，記得帶傘。', { width, height })).toEqual([
    '外面在下雨，',
    '記得帶傘。',
  ]);
});

test('a clause that is too long for a line is split evenly', () => {
  expect(listLineTexts('我們明天早上一起去吃早餐。', { width: 304, height: 140 })).toEqual([
    '我們明天早上一',
    '起去吃早餐。',
  ]);
});
