import { getQuantile } from '../statistics';
import { createImage, type GrayImage, LEVEL_COUNT, renderImage } from './grayImage';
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
 * Returns the brightness of the background, per block. It is a morphological closing, which erases
 * strokes and keeps the edges of pages, speech bubbles and shadows.
 */
function estimateBackground(photo: GrayImage, polarity: Polarity): GrayImage {
  if (polarity === 'light') return invertImage(estimateBackground(invertImage(photo), 'dark'));
  const dilated = dilateImage(poolMaximum(photo, BLOCK_SIZE), BACKGROUND_RADIUS_BLOCKS);
  // Pooling also dilates, by up to one block.
  return erodeImage(dilated, BACKGROUND_RADIUS_BLOCKS + 1);
}

/** Returns a lookup table of ink levels, with a column per brightness and a row per background. */
function createInkLevelTable(polarity: Polarity): GrayImage {
  return renderImage(LEVEL_COUNT, LEVEL_COUNT, (brightness, background) =>
    Math.floor(255 * getContrast(brightness, background, polarity)),
  );
}

/**
 * Returns each pixel's contrast with its local background: 0 is background and 255 is full ink.
 * A shadow scales ink and paper alike, so their ratio cancels it.
 */
export function createInkMap(photo: GrayImage, polarity: Polarity): GrayImage {
  const { width, height, pixels } = photo;
  const background = estimateBackground(photo, polarity);
  const table = createInkLevelTable(polarity);
  const inkMap = createImage(width, height);
  for (let y = 0; y < height; y++) {
    const rowOffset = Math.floor(y / BLOCK_SIZE) * background.width;
    for (let column = 0; column < background.width; column++) {
      const tableOffset = (background.pixels[rowOffset + column] ?? 0) * table.width;
      const endIndex = y * width + Math.min(width, (column + 1) * BLOCK_SIZE);
      for (let index = y * width + column * BLOCK_SIZE; index < endIndex; index++) {
        inkMap.pixels[index] = table.pixels[tableOffset + (pixels[index] ?? 0)] ?? 0;
      }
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
  const blockMaxima = poolMaximum(inkMap, BLOCK_SIZE);
  const peaks = dilateImage(blockMaxima, THRESHOLD_RADIUS_BLOCKS);
  const minimum = Math.max(MIN_INK_LEVEL, THRESHOLD_TO_NOISE_RATIO * estimateNoiseLevel(inkMap));
  const result = createImage(width, height);
  for (let y = 0; y < height; y++) {
    const rowOffset = Math.floor(y / BLOCK_SIZE) * peaks.width;
    for (let column = 0; column < peaks.width; column++) {
      if ((blockMaxima.pixels[rowOffset + column] ?? 0) < minimum) continue;
      const peak = peaks.pixels[rowOffset + column] ?? 0;
      const threshold = Math.max(minimum, THRESHOLD_TO_PEAK_RATIO * peak);
      const endIndex = y * width + Math.min(width, (column + 1) * BLOCK_SIZE);
      for (let index = y * width + column * BLOCK_SIZE; index < endIndex; index++) {
        const value = pixels[index] ?? 0;
        if (value >= threshold) result.pixels[index] = value;
      }
    }
  }
  return result;
}
