import { alignFrames } from './timeWarping';

test('aligns a query that is stretched unevenly', () => {
  expect(alignFrames([[1], [1], [1], [5], [9], [9]], [[1], [5], [9]])).toEqual([0, 0, 0, 1, 2, 2]);
});
