import fc from 'fast-check';

import { createLine } from '../test/syntheticImages';
import { sortIntoReadingOrder } from './readingOrder';

const LINES_BY_LAYOUT = {
  'two columns between a title and a footer': [
    createLine('菜單', 40, 0),
    createLine('水餃', 0, 20),
    createLine('鍋貼', 0, 40),
    createLine('豆漿', 80, 22),
    createLine('紅茶', 80, 42),
    createLine('本店每週一公休敬請見諒', 0, 60),
  ],
  'chat messages on alternate sides': [
    createLine('在嗎', 0, 0),
    createLine('在啊', 80, 20),
    createLine('走吧', 0, 40),
  ],
  'vertical lines from the right': [
    createLine('床前明月光', 40, 0, 'vertical'),
    createLine('疑是地上霜', 20, 0, 'vertical'),
    createLine('舉頭望明月', 0, 0, 'vertical'),
  ],
};

test.each(Object.entries(LINES_BY_LAYOUT))('orders %s', (_, lines) => {
  fc.assert(
    fc.property(fc.shuffledSubarray(lines, { minLength: lines.length }), (shuffledLines) => {
      expect(sortIntoReadingOrder(shuffledLines)).toEqual(lines);
    }),
  );
});
