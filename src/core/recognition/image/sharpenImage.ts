import { getPixel, type GrayImage, renderImage } from './grayImage';

/** One pass of a separable box blur: the transposition makes a second pass blur the columns. */
function blurRowsAndTranspose(image: GrayImage, radius: number): GrayImage {
  return renderImage(image.height, image.width, (y, x) => {
    let sum = 0;
    for (let offset = -radius; offset <= radius; offset++) sum += getPixel(image, x + offset, y);
    return sum / (2 * radius + 1);
  });
}

/** An unsharp mask, which separates strokes that blur has joined. */
export function sharpenImage(image: GrayImage, radius: number): GrayImage {
  const blurred = blurRowsAndTranspose(blurRowsAndTranspose(image, radius), radius);
  return renderImage(
    image.width,
    image.height,
    (x, y) => 2 * getPixel(image, x, y) - getPixel(blurred, x, y),
  );
}
