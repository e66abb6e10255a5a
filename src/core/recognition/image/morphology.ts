import { createImage, type GrayImage, mapLevels } from './grayImage';

/** Reduces each square of `blockSize` by `blockSize` pixels to its maximum. */
export function poolMaximum({ width, height, pixels }: GrayImage, blockSize: number): GrayImage {
  const pooled = createImage(Math.ceil(width / blockSize), Math.ceil(height / blockSize));
  for (let y = 0; y < height; y++) {
    const rowOffset = Math.floor(y / blockSize) * pooled.width;
    for (let column = 0; column < pooled.width; column++) {
      const endIndex = y * width + Math.min(width, (column + 1) * blockSize);
      let maximum = pooled.pixels[rowOffset + column] ?? 0;
      for (let index = y * width + column * blockSize; index < endIndex; index++) {
        maximum = Math.max(maximum, pixels[index] ?? 0);
      }
      pooled.pixels[rowOffset + column] = maximum;
    }
  }
  return pooled;
}

export function invertImage(image: GrayImage): GrayImage {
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
