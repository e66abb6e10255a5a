import fc from 'fast-check';

import {
  createBox,
  drawBoxes,
  drawPage,
  PAGE_CHARACTER_SIZE,
  PAGE_LINE_COUNT,
} from '../test/syntheticImages';
import { findLineRegions, getCharacterSize } from './lineRegions';

const arbitraryPage = fc.record({
  direction: fc.constantFrom('horizontal', 'vertical'),
  polarity: fc.constantFrom('dark', 'light'),
  degrees: fc.integer({ min: -25, max: 25 }),
  shadow: fc.constantFrom(0, 0.25, 0.5),
});

const findRegions = (image, direction) =>
  findLineRegions({ image, scale: 1, minimumSize: 10 }, [direction]);

/** Calls `assertLines` with random pages and the regions that have all six characters. */
function assertOnPages(assertLines) {
  fc.assert(
    fc.property(arbitraryPage, (page) => {
      const lines = findRegions(drawPage(page), page.direction).filter(
        (region) =>
          region.glyphs.length === 6 &&
          Math.abs(getCharacterSize(region) - PAGE_CHARACTER_SIZE) < 2,
      );
      assertLines(lines, page);
    }),
    { numRuns: 8 },
  );
}

test('finds every line, whatever the skew, polarity and shadow', () => {
  assertOnPages((lines) => {
    expect(lines).toHaveLength(PAGE_LINE_COUNT);
  });
});

test('measures the skew to within a degree', () => {
  assertOnPages(([line], { degrees }) => {
    expect(Math.abs((line.skew * 180) / Math.PI - degrees)).toBeLessThan(1.01);
  });
});

test('finds no region for a dashed rule beside a word', () => {
  const characters = [20, 44].map((left) => createBox(left, 30, 20, 20));
  const dashes = [90, 112, 134, 156, 178].map((left) => createBox(left, 39, 16, 2));
  const photo = drawBoxes(220, 80, [...characters, ...dashes]);
  const sizes = findRegions(photo, 'horizontal').map(getCharacterSize);
  expect(sizes.filter((size) => size < 10)).toEqual([]);
});
