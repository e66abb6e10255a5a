import { getQuantile } from '../statistics';
import { createImage, type GrayImage } from './grayImage';
import { dilateImage, erodeImage, invertImage, poolMaximum } from './morphology';

/** Whether text is darker or lighter than its background. */
export type Polarity = 'dark' | 'light';

/** Backgrounds and thresholds vary slowly, so they are computed per block of this many pixels. */
const BLOCK_SIZE = 4;
const BACKGROUND_RADIUS_BLOCKS = 5;
const THRESHOLD_RADIUS_BLOCKS = 3;
/** A wider shape counts as background. In pixels. */
export const MAX_STROKE_WIDTH = 2 * BACKGROUND_RADIUS_BLOCKS * BLOCK_SIZE;

/** Added to the divisor of the contrast, so that sensor noise in dark areas is not amplified. */
const BRIGHTNESS_OFFSET = 32;
const MIN_INK_LEVEL = 28;
const THRESHOLD_TO_PEAK_RATIO = 0.4;
const THRESHOLD_TO_NOISE_RATIO = 2.5;
const NOISE_SAMPLE_COUNT = 5000;

/** Returns the relative difference of two brightnesses, which is positive if `ink` has `polarity`. */
export function getContrast(ink: number, background: number, polarity: Polarity): number {
  const difference = polarity === 'dark' ? background - ink : ink - background;
  return difference / (Math.max(ink, background) + BRIGHTNESS_OFFSET);
}

/**
 * Returns each pixel's contrast with its local background: 0 is background and 255 is full ink.
 *
 * The background is a morphological closing, which erases strokes and keeps the edges of pages,
 * speech bubbles and shadows. A shadow scales ink and paper alike, so their ratio cancels it.
 */
export function createInkMap(photo: GrayImage, polarity: Polarity): GrayImage {
  const source = polarity === 'dark' ? photo : invertImage(photo);
  const dilated = dilateImage(poolMaximum(source, BLOCK_SIZE), BACKGROUND_RADIUS_BLOCKS);
  // Pooling also dilates, by up to one block.
  const background = erodeImage(dilated, BACKGROUND_RADIUS_BLOCKS + 1);

  const { width, height, pixels } = source;
  const isDark = polarity === 'dark';
  const inkMap = createImage(width, height);
  for (let y = 0; y < height; y++) {
    const rowOffset = Math.floor(y / BLOCK_SIZE) * background.width;
    for (let x = 0; x < width; x++) {
      const value = pixels[y * width + x] ?? 0;
      const backgroundValue = background.pixels[rowOffset + Math.floor(x / BLOCK_SIZE)] ?? 0;
      if (value >= backgroundValue) continue;
      const brightness = isDark ? backgroundValue : 255 - value;
      const difference = backgroundValue - value;
      inkMap.pixels[y * width + x] = (255 * difference) / (brightness + BRIGHTNESS_OFFSET);
    }
  }
  return inkMap;
}

/** Most of a photo is background, so the median of its ink map measures the noise. */
function estimateNoiseLevel({ pixels }: GrayImage): number {
  const samples = Array.from(
    { length: NOISE_SAMPLE_COUNT },
    (_, index) => pixels[Math.floor((index * pixels.length) / (NOISE_SAMPLE_COUNT + 3))] ?? 0,
  );
  return getQuantile(samples, 0.5);
}

/** Sets to 0 each pixel that is weak relative to the noise or to the strongest ink near it. */
export function thresholdInkMap(inkMap: GrayImage): GrayImage {
  const { width, height, pixels } = inkMap;
  const peaks = dilateImage(poolMaximum(inkMap, BLOCK_SIZE), THRESHOLD_RADIUS_BLOCKS);
  const minimum = Math.max(MIN_INK_LEVEL, THRESHOLD_TO_NOISE_RATIO * estimateNoiseLevel(inkMap));
  const result = createImage(width, height);
  for (let y = 0; y < height; y++) {
    const rowOffset = Math.floor(y / BLOCK_SIZE) * peaks.width;
    for (let x = 0; x < width; x++) {
      const value = pixels[y * width + x] ?? 0;
      if (value < minimum) continue;
      const peak = peaks.pixels[rowOffset + Math.floor(x / BLOCK_SIZE)] ?? 0;
      if (value >= THRESHOLD_TO_PEAK_RATIO * peak) result.pixels[y * width + x] = value;
    }
  }
  return result;
}
