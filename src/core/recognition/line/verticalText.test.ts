import fc from 'fast-check';

import { getHeight, getWidth, splitAtGaps } from '../box';
import { createBox, drawBoxes } from '../test/syntheticImages';
import { findStripStrokes, STRIP_HEIGHT } from './strip';
import { rearrangeAsRow } from './verticalText';

/** The offset and the height of each horizontal bar. */
const BARS_BY_CHARACTER = {
  一: [[22, 5]],
  二: [
    [8, 5],
    [35, 5],
  ],
  三: [
    [3, 5],
    [22, 5],
    [41, 5],
  ],
  音: [
    [0, 22],
    [25, 23],
  ],
};

function drawColumn(characters, pitch) {
  const boxes = characters.flatMap((character, index) =>
    BARS_BY_CHARACTER[character].map(([offset, height]) =>
      createBox(index * pitch + offset, 10, height, 48),
    ),
  );
  return drawBoxes(characters.length * pitch, STRIP_HEIGHT, boxes);
}

test('keeps a horizontal stroke horizontal', () => {
  const [stroke] = findStripStrokes(rearrangeAsRow(drawColumn(['一'], 54)));
  expect([getWidth(stroke), getHeight(stroke)]).toEqual([48, 5]);
});

test('keeps the strokes of each character together', () => {
  const arbitraryText = fc
    .array(fc.constantFrom('一', '二', '三', '音'), { minLength: 1, maxLength: 3 })
    .map((characters) => characters.flatMap((character) => [character, '音']));
  fc.assert(
    fc.property(arbitraryText, fc.integer({ min: 53, max: 70 }), (characters, pitch) => {
      const cells = splitAtGaps(findStripStrokes(rearrangeAsRow(drawColumn(characters, pitch))));
      expect(cells.map((strokes) => strokes.map(getHeight))).toEqual(
        characters.map((character) => BARS_BY_CHARACTER[character].map(([, height]) => height)),
      );
    }),
    { numRuns: 40 },
  );
});
