import { getWidth } from '../box';
import { renderImage } from '../image/grayImage';
import { removeSlant } from './slant';
import { findStripStrokes, STRIP_HEIGHT } from './strip';

test.each([-0.21, 0.12])('makes a 5-pixel stroke with a shear of %d upright', (shear) => {
  const strip = renderImage(80, STRIP_HEIGHT, (x, y) =>
    y >= 10 && y < 58 && Math.abs(x - 40 - shear * y) < 2.5 ? 255 : 0,
  );
  const [stroke] = findStripStrokes(removeSlant(strip));
  expect(getWidth(stroke)).toBeLessThanOrEqual(7);
});
