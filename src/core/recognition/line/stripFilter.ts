import { mean } from 'es-toolkit/math/mean';

import type { GrayImage } from '../image/grayImage';
import { INK_THRESHOLD, STRIP_MARGIN } from './strip';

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

/** Rejects a texture, such as foliage, which has no emptier row above or below it. */
export function canContainText(strip: GrayImage): boolean {
  const fractions = listInkFractions(strip, INK_THRESHOLD);
  const marginFractions = [...fractions.slice(0, STRIP_MARGIN), ...fractions.slice(-STRIP_MARGIN)];
  return Math.min(...marginFractions) <= MAX_MARGIN_INK_RATIO * mean(fractions);
}
