import { renderImage } from '../image/grayImage';
import { createBox, drawBoxes } from '../test/syntheticImages';
import { eraseTableRules, findTableRules } from './tableRules';

const CHARACTER_SIZE = 30;
const removeRules = (ink) => eraseTableRules(ink, findTableRules(ink, CHARACTER_SIZE));
const drawInk = (boxes) => drawBoxes(120, 100, boxes);

test('erases the rules of a table and keeps the stroke of 一', () => {
  const stroke = createBox(20, 30, CHARACTER_SIZE, 3);
  const rules = [createBox(0, 10, 120, 2), createBox(70, 0, 2, 100)];
  expect(removeRules(drawInk([stroke, ...rules]))).toEqual(drawInk([stroke]));
});

test('erases a tilted rule', () => {
  const ink = renderImage(120, 100, (x, y) => (Math.abs(y - 20 - 0.1 * x) < 1.5 ? 255 : 0));
  expect(removeRules(ink)).toEqual(drawInk([]));
});

test('keeps the thick stroke of a large character', () => {
  const ink = drawInk([createBox(10, 40, 100, 14)]);
  expect(removeRules(ink)).toEqual(ink);
});
