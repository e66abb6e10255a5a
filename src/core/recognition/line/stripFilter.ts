import { mean } from 'es-toolkit';

import type { GrayImage } from '../image/grayImage';
import { INK_THRESHOLD, STRIP_MARGIN } from './strip';

const MAX_INK_FRACTION = 0.65;
/** The ink in the emptiest row of the margins, relative to the mean of all rows. */
const MAX_MARGIN_INK_RATIO = 0.6;

/** Returns the fraction of each row's pixels that exceed `threshold`. */
function listInkFractions({ width, height, pixels }: GrayImage, threshold: number): number[] {
  return Array.from({ length: height }, (_, y) => {
    let inkCount = 0;
    for (let x = 0; x < width; x++) {
      if ((pixels[y * width + x] ?? 0) > threshold) inkCount++;
    }
    return inkCount / width;
  });
}

/**
 * Rejects a solid shape, such as a speech bubble, and a texture, such as foliage, which has no
 * blank row above or below it.
 */
export function canContainText(strip: GrayImage): boolean {
  const fractions = listInkFractions(strip, INK_THRESHOLD);
  const meanFraction = mean(fractions);
  const marginFractions = [...fractions.slice(0, STRIP_MARGIN), ...fractions.slice(-STRIP_MARGIN)];
  const hasBlankRow = Math.min(...marginFractions) <= MAX_MARGIN_INK_RATIO * meanFraction;
  return meanFraction <= MAX_INK_FRACTION && hasBlankRow;
}
