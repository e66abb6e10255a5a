import { clamp } from 'es-toolkit/math/clamp';

import { createImage, getPixel, type GrayImage, mapLevels, renderImage } from './grayImage';

interface BlockExtremes {
  readonly minima: GrayImage;
  readonly maxima: GrayImage;
}

/** Reduces each square of `blockSize` by `blockSize` pixels to its minimum and its maximum. */
export function poolExtremes(
  { width, height, pixels }: GrayImage,
  blockSize: number,
): BlockExtremes {
  const minima = createImage(Math.ceil(width / blockSize), Math.ceil(height / blockSize));
  const maxima = createImage(minima.width, minima.height);
  for (let row = 0; row < minima.height; row++) {
    const bottom = Math.min(height, (row + 1) * blockSize);
    for (let column = 0; column < minima.width; column++) {
      const right = Math.min(width, (column + 1) * blockSize);
      let minimum = 255;
      let maximum = 0;
      for (let y = row * blockSize; y < bottom; y++) {
        for (let x = column * blockSize; x < right; x++) {
          const value = pixels[y * width + x] ?? 0;
          minimum = Math.min(minimum, value);
          maximum = Math.max(maximum, value);
        }
      }
      minima.pixels[row * minima.width + column] = minimum;
      maxima.pixels[row * maxima.width + column] = maximum;
    }
  }
  return { minima, maxima };
}

function invertImage(image: GrayImage): GrayImage {
  return mapLevels(image, (level) => 255 - level);
}

/** One pass of a separable filter: the transposition makes a second pass filter the columns. */
function dilateRowsAndTranspose({ width, height, pixels }: GrayImage, radius: number): GrayImage {
  const result = createImage(height, width);
  for (let y = 0; y < height; y++) {
    let maximum = 0;
    let maximumColumn = -1;
    for (let x = 0; x < width; x++) {
      const firstColumn = Math.max(0, x - radius);
      const lastColumn = Math.min(width - 1, x + radius);
      // While the previous maximum is inside the window, only the last column can exceed it.
      const needsFullScan = maximumColumn < firstColumn;
      if (needsFullScan) maximum = 0;
      for (let column = needsFullScan ? firstColumn : lastColumn; column <= lastColumn; column++) {
        const value = pixels[y * width + column] ?? 0;
        if (value < maximum) continue;
        maximum = value;
        maximumColumn = column;
      }
      result.pixels[x * height + y] = maximum;
    }
  }
  return result;
}

/** Replaces each pixel with the maximum of the square of `radius` pixels around it. */
export function dilateImage(image: GrayImage, radius: number): GrayImage {
  return dilateRowsAndTranspose(dilateRowsAndTranspose(image, radius), radius);
}

/** Replaces each pixel with the minimum of the square of `radius` pixels around it. */
export function erodeImage(image: GrayImage, radius: number): GrayImage {
  return invertImage(dilateImage(invertImage(image), radius));
}

/** Applies `filterImage` as if the pixels at the edges continued for `padding` more pixels. */
export function filterWithPadding(
  image: GrayImage,
  padding: number,
  filterImage: (image: GrayImage) => GrayImage,
): GrayImage {
  const { width, height } = image;
  const paddedImage = renderImage(width + 2 * padding, height + 2 * padding, (x, y) =>
    getPixel(image, clamp(x - padding, 0, width - 1), clamp(y - padding, 0, height - 1)),
  );
  const result = filterImage(paddedImage);
  return renderImage(width, height, (x, y) => getPixel(result, x + padding, y + padding));
}
