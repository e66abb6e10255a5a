import { drawPage } from '../test/syntheticImages';
import { renderImage } from './grayImage';
import { createInkMaps, thresholdInkMap } from './inkMap';

const getInkMask = (photo, polarity) =>
  thresholdInkMap(createInkMaps(photo)[polarity]).pixels.map(Math.sign).join('');
const expectedMask = drawPage()
  .pixels.map((value) => Number(value < 128))
  .join('');

test('finds the same strokes in shadow as in light', () => {
  expect(getInkMask(drawPage({ shadow: 0.6 }), 'dark')).toBe(expectedMask);
});

test('finds light strokes on a dark background', () => {
  expect(getInkMask(drawPage({ polarity: 'light' }), 'light')).toBe(expectedMask);
});

test.each(['dark', 'light'])('finds no %s ink at the edge of a page', (polarity) => {
  const photo = renderImage(150, 50, (x) => (x < 73 ? 40 : 240));
  expect(getInkMask(photo, polarity)).not.toContain('1');
});

test('finds a stroke on a background whose texture has over 40% of its contrast', () => {
  const isStroke = (x) => x >= 20 && x < 26;
  const photo = renderImage(48, 48, (x, y) => {
    if (isStroke(x)) return 0;
    return x % 4 === 0 && y % 4 === 0 ? 255 : 130;
  });
  const strokeMask = renderImage(48, 48, (x) => Number(isStroke(x))).pixels.join('');
  expect(getInkMask(photo, 'dark')).toBe(strokeMask);
});
