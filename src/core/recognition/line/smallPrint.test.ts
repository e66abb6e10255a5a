import { createBox } from '../test/syntheticImages';
import { removeSmallPrint } from './smallPrint';

test('removes a word of small letters after a character', () => {
  const character = createBox(0, 10, 48, 48);
  const letters = [80, 98, 116, 134].map((left) => createBox(left, 28, 15, 20));
  expect(removeSmallPrint([character, ...letters])).toEqual([character]);
});

test('keeps 一二, which is as low as a word of small letters', () => {
  const bars = [createBox(0, 32, 48, 5), createBox(52, 46, 48, 5), createBox(58, 20, 36, 5)];
  expect(removeSmallPrint(bars)).toEqual(bars);
});
