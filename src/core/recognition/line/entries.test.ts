import { createCandidate, createEntry } from '../test/candidates';
import { splitIntoEntries } from './entries';

function getEntryLengths(positions) {
  const characters = positions.map((position, index) =>
    createCandidate(createEntry('麵'), { position, slices: [index, index + 1] }),
  );
  return splitIntoEntries(characters).map(({ length }) => length);
}

test('splits two words at a full-width space', () => {
  expect(getEntryLengths([0, 1.1, 3.3, 4.4])).toEqual([2, 2]);
});

test('keeps evenly spaced characters together', () => {
  expect(getEntryLengths([0, 2.2, 4.4])).toEqual([3]);
});
