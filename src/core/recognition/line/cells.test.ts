import { findComponents } from '../image/components';
import { createBox, drawBoxes } from '../test/syntheticImages';
import { listCells } from './cells';
import { STRIP_HEIGHT } from './strip';

const listCellRanges = (boxes) =>
  listCells(findComponents(drawBoxes(120, STRIP_HEIGHT, boxes))).map(({ left, right }) => [
    left,
    right,
  ]);

test('joins the separate strokes of 川 into one cell', () => {
  const strokes = [10, 30, 50].map((left) => createBox(left, 10, 5, 48));
  expect(listCellRanges(strokes)).toContainEqual([10, 55]);
});

test('cuts two characters where they touch', () => {
  const bridge = createBox(56, 30, 1, 2);
  const characters = [10, 57].map((left) => createBox(left, 10, 46, 48));
  expect(listCellRanges([...characters, bridge])).toEqual([
    [10, 56],
    [56, 103],
  ]);
});
