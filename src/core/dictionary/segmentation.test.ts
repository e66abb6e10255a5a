import { findBestSegments } from './segmentation';

function segmentWithCosts(text, costs) {
  const segments = Object.entries(costs).map(([segmentText, cost]) => ({
    text: segmentText,
    cost,
  }));
  return findBestSegments(text, (index) =>
    segments.filter((segment) => text.startsWith(segment.text, index)),
  ).map((segment) => segment.text);
}

test('prefers the lowest total cost to the longest first match', () => {
  expect(segmentWithCosts('abc', { a: 2, b: 5, c: 5, ab: 1, bc: 2 })).toEqual(['a', 'bc']);
});

test('returns no segments for empty text', () => {
  expect(segmentWithCosts('', { a: 1 })).toEqual([]);
});
