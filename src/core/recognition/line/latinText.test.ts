import { createBox } from '../test/syntheticImages';
import { isLatinText } from './latinText';

const SHORT_LETTER = { top: 18, width: 30, height: 35 };
const TALL_LETTER = { top: 4, width: 30, height: 49 };
const WORD = [TALL_LETTER, SHORT_LETTER, SHORT_LETTER, SHORT_LETTER, SHORT_LETTER];

function createRow(shapes) {
  return shapes.map(({ top, width, height }, index) => createBox(60 * index, top, width, height));
}

test('accepts a word of lowercase letters', () => {
  expect(isLatinText(createRow(WORD))).toBe(true);
});

test.each([
  ['日, which extends below the baseline', { top: 4, width: 38, height: 54 }],
  ['上, which is wider than a letter', { top: 4, width: 54, height: 49 }],
  ['一, which is above the baseline', { top: 28, width: 54, height: 5 }],
])('rejects a word beside %s', (_, character) => {
  expect(isLatinText(createRow([character, ...WORD]))).toBe(false);
});

test('rejects characters of equal height', () => {
  const characters = Array(5).fill({ top: 10, width: 42, height: 48 });
  expect(isLatinText(createRow(characters))).toBe(false);
});
