import fc from 'fast-check';

import { containsBox, getArea } from './box';
import { getCrop, narrowArea, WHOLE_AREA } from './photoArea';
import { createBox } from './test/syntheticImages';

test('a box keeps the full resolution of the photo', () => {
  const { size } = getCrop({ width: 4000, height: 3000 }, createBox(0.5, 0.5, 0.25, 0.25));
  expect(size).toEqual({ width: 1000, height: 750 });
});

test('a long screenshot keeps about half of its width', () => {
  expect(getCrop({ width: 1080, height: 12_000 }, WHOLE_AREA).size.width).toBeGreaterThan(500);
});

test('a crop has pixels, all inside the photo', () => {
  const arbitraryFraction = fc.double({ min: 0, max: 1, noNaN: true });
  const arbitraryLength = fc.integer({ min: 1, max: 20_000 });
  const arbitraryArea = fc
    .array(arbitraryFraction, { minLength: 4, maxLength: 4 })
    .map((values) => createBox(...values));
  fc.assert(
    fc.property(arbitraryLength, arbitraryLength, arbitraryArea, (width, height, area) => {
      const { box } = getCrop({ width, height }, area);
      expect(getArea(box) > 0 && containsBox(createBox(0, 0, width, height), box)).toBe(true);
    }),
  );
});

test.each([
  [0, 0, 0],
  [1, 0, 0.5],
  [2, 0.5, 0.5],
  [3, 0.5, 0],
])('after %d turns, the top left quarter of the view is at %d, %d', (turnCount, left, top) => {
  expect(narrowArea(WHOLE_AREA, turnCount, createBox(0, 0, 0.5, 0.5))).toEqual(
    createBox(left, top, 0.5, 0.5),
  );
});

test('a second box is relative to the first', () => {
  const lowerRight = createBox(0.5, 0.5, 0.5, 0.5);
  expect(narrowArea(lowerRight, 0, lowerRight)).toEqual(createBox(0.75, 0.75, 0.25, 0.25));
});
