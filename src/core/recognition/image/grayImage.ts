import type { Point } from '../box';

/** An 8-bit, single-channel image in row-major order. */
export interface GrayImage {
  readonly width: number;
  readonly height: number;
  readonly pixels: Uint8Array;
}

export const LEVEL_COUNT = 256;

export function createImage(width: number, height: number): GrayImage {
  return { width, height, pixels: new Uint8Array(width * height) };
}

/** Creates an image from a function of the coordinates. Values are clamped to 0..255. */
export function renderImage(
  width: number,
  height: number,
  getValue: (x: number, y: number) => number,
): GrayImage {
  const pixels = new Uint8ClampedArray(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) pixels[y * width + x] = getValue(x, y);
  }
  return { width, height, pixels: new Uint8Array(pixels.buffer) };
}

/** Applies `getLevel` to each pixel through a lookup table. Values are clamped to 0..255. */
export function mapLevels(image: GrayImage, getLevel: (level: number) => number): GrayImage {
  const { width, height, pixels } = image;
  const table = Uint8ClampedArray.from({ length: LEVEL_COUNT }, (_, level) => getLevel(level));
  const result = new Uint8Array(pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    result[index] = table[pixels[index] ?? 0] ?? 0;
  }
  return { width, height, pixels: result };
}

/** Returns the lowest level that more than `fraction` of the pixels do not exceed. */
export function getLevelQuantile({ pixels }: GrayImage, fraction: number): number {
  const histogram = new Uint32Array(LEVEL_COUNT);
  for (const level of pixels) histogram[level] = (histogram[level] ?? 0) + 1;
  let pixelCount = 0;
  for (let level = 0; level < LEVEL_COUNT; level++) {
    pixelCount += histogram[level] ?? 0;
    if (pixelCount > fraction * pixels.length) return level;
  }
  return LEVEL_COUNT - 1;
}

/** Returns 0 outside the image. */
export function getPixel({ width, height, pixels }: GrayImage, x: number, y: number): number {
  return x < 0 || y < 0 || x >= width || y >= height ? 0 : (pixels[y * width + x] ?? 0);
}

/** Interpolates bilinearly. The centre of pixel (0, 0) is at (0.5, 0.5). */
function interpolatePixel(image: GrayImage, x: number, y: number): number {
  const left = Math.floor(x - 0.5);
  const top = Math.floor(y - 0.5);
  const rightWeight = x - 0.5 - left;
  const bottomWeight = y - 0.5 - top;
  const upper =
    getPixel(image, left, top) * (1 - rightWeight) + getPixel(image, left + 1, top) * rightWeight;
  const lower =
    getPixel(image, left, top + 1) * (1 - rightWeight) +
    getPixel(image, left + 1, top + 1) * rightWeight;
  return upper * (1 - bottomWeight) + lower * bottomWeight;
}

/** Maps the pixel centres of a new image to positions in a source image. */
interface SamplingGrid {
  readonly width: number;
  readonly height: number;
  /** Returns the source position of the top pixel of column `x`. */
  readonly getColumnStart: (x: number) => Point;
  /** The source displacement from one row to the next. */
  readonly rowStep: Point;
}

export function resampleImage(source: GrayImage, grid: SamplingGrid): GrayImage {
  const { width, height, getColumnStart, rowStep } = grid;
  const pixels = new Uint8ClampedArray(width * height);
  for (let x = 0; x < width; x++) {
    const start = getColumnStart(x);
    for (let y = 0; y < height; y++) {
      pixels[y * width + x] = interpolatePixel(
        source,
        start.x + y * rowStep.x,
        start.y + y * rowStep.y,
      );
    }
  }
  return { width, height, pixels: new Uint8Array(pixels.buffer) };
}

/** Reduces each square of `factor` by `factor` pixels to its mean. */
export function downsampleImage({ width, height, pixels }: GrayImage, factor: number): GrayImage {
  return renderImage(Math.floor(width / factor), Math.floor(height / factor), (column, row) => {
    let sum = 0;
    for (let y = row * factor; y < (row + 1) * factor; y++) {
      for (let x = column * factor; x < (column + 1) * factor; x++) {
        sum += pixels[y * width + x] ?? 0;
      }
    }
    return sum / (factor * factor);
  });
}
