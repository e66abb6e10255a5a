import { findComponents } from '../image/components';
import { createBox, drawBoxes } from '../test/syntheticImages';
import { classifyPunctuation } from './punctuationMarks';
import { STRIP_HEIGHT } from './strip';

/** `shape` lists rectangles as "left top width height", separated by commas. */
function classifyShape(shape) {
  const boxes = shape.split(', ').map((box) => createBox(...box.split(' ').map(Number)));
  return classifyPunctuation(findComponents(drawBoxes(60, STRIP_HEIGHT, boxes)));
}

function expectMark(mark, shape) {
  expect(classifyShape(shape)).toBe(mark);
}

test.each([
  ['。', '20 27 14 3, 20 38 14 3, 20 27 3 14, 31 27 3 14'],
  ['，', '22 28 9 9, 24 37 4 7'],
  ['、', '20 28 6 5, 24 32 6 5, 28 36 6 5'],
])('classifies the small mark %s', expectMark);

test.each([
  ['！', '24 12 6 30, 24 50 6 6'],
  ['？', '14 12 24 5, 33 12 5 18, 24 28 10 14, 24 50 6 6'],
  ['：', '24 20 7 7, 24 44 7 7'],
  ['；', '24 20 7 7, 24 42 7 14'],
])('classifies the stacked mark %s', expectMark);

test.each([
  ['「', '20 10 16 4, 20 10 4 32'],
  ['」', '20 54 16 4, 32 26 4 32'],
])('classifies the bracket %s', expectMark);

test('replaces a leader dot with a space', () => {
  expect(classifyShape('24 40 5 5')).toBe(' ');
});

test.each([
  ['一', '5 32 48 5'],
  ['二', '10 18 36 5, 5 46 48 5'],
  ['口', '10 16 36 4, 10 48 36 4, 10 16 4 36, 42 16 4 36'],
])('leaves the character %s to the model', (_, shape) => {
  expect(classifyShape(shape)).toBeUndefined();
});
