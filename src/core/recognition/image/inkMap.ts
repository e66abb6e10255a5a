import { median } from 'es-toolkit/math/median';
import { percentile } from 'es-toolkit/math/percentile';

import { createImage, getPixel, type GrayImage, LEVEL_COUNT, renderImage } from './grayImage';
import { dilateImage, erodeImage, filterWithPadding, poolExtremes } from './morphology';

/** Whether text is darker or lighter than its background. */
export type Polarity = 'dark' | 'light';

/** Each pixel's contrast with its local background: 0 is background and 255 is full ink. */
export interface InkMap {
  readonly polarity: Polarity;
  readonly image: GrayImage;
  /** The highest level in each block of `image`. */
  readonly blockMaxima: GrayImage;
}

/** Backgrounds and thresholds vary slowly, so they are computed per block of this many pixels. */
const BLOCK_SIZE = 4;
/** A shape that is wider than twice this counts as background. */
const BACKGROUND_RADIUS_BLOCKS = 5;
const THRESHOLD_RADIUS_BLOCKS = 3;

/** Added to the divisor of the contrast, so that sensor noise in dark areas is not amplified. */
const BRIGHTNESS_OFFSET = 32;
const MIN_INK_LEVEL = 28;
const THRESHOLD_TO_PEAK_RATIO = 0.4;
const THRESHOLD_TO_NOISE_RATIO = 2.5;
const NOISE_SAMPLE_COUNT = 5000;

/** Returns the contrast of two brightnesses, which is positive if `ink` has `polarity`. */
export function getContrast(ink: number, background: number, polarity: Polarity): number {
  // Light text is often lit itself, and dividing by its dark background would amplify the noise.
  if (polarity === 'light') return (ink - background) / 255;
  return (background - ink) / (background + BRIGHTNESS_OFFSET);
}

/** `background` and `ink` hold one brightness per block. */
function createInkMap(
  photo: GrayImage,
  polarity: Polarity,
  background: GrayImage,
  ink: GrayImage,
): InkMap {
  const { width, height, pixels } = photo;
  // A lookup table, with a column per brightness and a row per background brightness.
  const table = renderImage(LEVEL_COUNT, LEVEL_COUNT, (brightness, backgroundBrightness) =>
    Math.floor(255 * getContrast(brightness, backgroundBrightness, polarity)),
  );
  const image = createImage(width, height);
  for (let y = 0; y < height; y++) {
    const rowOffset = Math.floor(y / BLOCK_SIZE) * background.width;
    for (let column = 0; column < background.width; column++) {
      const tableOffset = (background.pixels[rowOffset + column] ?? 0) * table.width;
      const endIndex = y * width + Math.min(width, (column + 1) * BLOCK_SIZE);
      for (let index = y * width + column * BLOCK_SIZE; index < endIndex; index++) {
        image.pixels[index] = table.pixels[tableOffset + (pixels[index] ?? 0)] ?? 0;
      }
    }
  }
  const blockMaxima = renderImage(ink.width, ink.height, (x, y) =>
    getPixel(table, getPixel(ink, x, y), getPixel(background, x, y)),
  );
  return { polarity, image, blockMaxima };
}

/**
 * The background is a morphological closing for dark text and an opening for light text. Both erase
 * strokes and keep the edges of pages, speech bubbles and shadows. A shadow scales ink and paper
 * alike, so their ratio cancels it.
 */
export function createInkMaps(photo: GrayImage): Record<Polarity, InkMap> {
  const { minima, maxima } = poolExtremes(photo, BLOCK_SIZE);
  const radius = BACKGROUND_RADIUS_BLOCKS;
  // Pooling adds up to one block to the radius of the first step. Without the padding, what
  // surrounds a sign at the edge of a box would be narrow enough to count as ink.
  const lightBackground = filterWithPadding(maxima, radius, (image) =>
    erodeImage(dilateImage(image, radius), radius + 1),
  );
  const darkBackground = filterWithPadding(minima, radius, (image) =>
    dilateImage(erodeImage(image, radius), radius + 1),
  );
  return {
    dark: createInkMap(photo, 'dark', lightBackground, minima),
    light: createInkMap(photo, 'light', darkBackground, maxima),
  };
}

/**
 * Most of a photo is background, so the median of its ink map measures the noise. A multiple of it
 * can exceed the ink of a textured sign, so the threshold is at most halfway up to that ink.
 */
function estimateNoiseThreshold({ pixels }: GrayImage): number {
  const samples = Array.from(
    { length: NOISE_SAMPLE_COUNT },
    (_, index) => pixels[Math.floor((index * pixels.length) / (NOISE_SAMPLE_COUNT + 3))] ?? 0,
  );
  const noiseLevel = median(samples);
  const inkLevel = percentile(samples, 99.5);
  return Math.min(THRESHOLD_TO_NOISE_RATIO * noiseLevel, (noiseLevel + inkLevel) / 2);
}

/** Sets to 0 each pixel that is weak relative to the noise or to the strongest ink near it. */
export function thresholdInkMap({ image, blockMaxima }: InkMap): GrayImage {
  const { width, height, pixels } = image;
  const peaks = dilateImage(blockMaxima, THRESHOLD_RADIUS_BLOCKS);
  const minimum = Math.max(MIN_INK_LEVEL, estimateNoiseThreshold(image));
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
