import { convertToGray, type GrayImage } from '../../../core/recognition/image/grayImage';
import { MAX_PHOTO_SIZE } from '../../../core/recognition/photoSize';

/** Decodes a `data:` or `blob:` URI to grayscale, within `MAX_PHOTO_SIZE`. */
export async function decodePhoto(photoUri: string): Promise<GrayImage> {
  const response = await fetch(photoUri);
  // `createImageBitmap` applies the EXIF orientation by default.
  const bitmap = await createImageBitmap(await response.blob());
  const scale = Math.min(1, MAX_PHOTO_SIZE / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));

  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for a canvas of ${width} by ${height} pixels`);
  // Without a fill, transparent pixels are black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  return convertToGray(width, height, context.getImageData(0, 0, width, height).data);
}
