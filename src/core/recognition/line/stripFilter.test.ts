import { createBox, drawBoxes } from '../test/syntheticImages';
import { STRIP_HEIGHT } from './strip';
import { canContainText } from './stripFilter';

const createStrokes = (top, height) =>
  [10, 30, 50, 70].map((left) => createBox(left, top, 6, height));
const drawStrip = (boxes) => drawBoxes(100, STRIP_HEIGHT, boxes);

test('accepts text between two table borders', () => {
  const borders = [createBox(0, 0, 100, 6), createBox(0, 62, 100, 6)];
  expect(canContainText(drawStrip([...createStrokes(10, 48), ...borders]))).toBe(true);
});

test('rejects a texture that continues through both margins', () => {
  expect(canContainText(drawStrip(createStrokes(0, STRIP_HEIGHT)))).toBe(false);
});
