import { alignFrames, measureWarpedDistance } from './timeWarping';

test('aligns a query that is stretched unevenly', () => {
  expect(alignFrames([[1], [1], [1], [5], [9], [9]], [[1], [5], [9]])).toEqual([0, 0, 0, 1, 2, 2]);
});

test('does not count stretching as distance', () => {
  expect(measureWarpedDistance([[1], [1], [5]], [[1], [5], [5]])).toBe(0);
});

test('sums the distances of the aligned frames', () => {
  expect(measureWarpedDistance([[2], [7]], [[1], [5]])).toBe(3);
});
