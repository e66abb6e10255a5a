import { splitIntoParts } from './importLimits';

test.each([
  [0, []],
  [500, [500]],
  [501, [500, 1]],
  [1200, [500, 500, 200]],
])('splits %i rows, in order, into parts of %j', (rowCount, expectedLengths) => {
  const rows = Array.from({ length: rowCount }, (_, index) => index);
  const parts = splitIntoParts(rows);
  expect(parts.map(({ length }) => length)).toEqual(expectedLengths);
  expect(parts.flat()).toEqual(rows);
});
