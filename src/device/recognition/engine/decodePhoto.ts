import type { ColorImage } from '../../../core/recognition/image/views';

/** Decodes a `data:` URI. */
export async function decodePhoto(photoUri: string): Promise<ColorImage> {
  const response = await fetch(photoUri);
  const bitmap = await createImageBitmap(await response.blob());
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for a canvas of ${width} by ${height} pixels`);
  // Without a fill, transparent pixels are black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  return { width, height, rgba: context.getImageData(0, 0, width, height).data };
}
