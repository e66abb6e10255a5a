import { getHeight, getWidth } from '../../core/recognition/box';
import { type Crop, getCrop, WHOLE_AREA } from '../../core/recognition/photoArea';
import type { Photo } from '../../services/photoPicker';

const JPEG_QUALITY = 0.92;

function drawCrop(
  bitmap: ImageBitmap,
  { box, size }: Crop,
  quarterTurnCount: number,
): HTMLCanvasElement {
  const { width, height } = size;
  const isSideways = quarterTurnCount % 2 === 1;
  const canvas = document.createElement('canvas');
  canvas.width = isSideways ? height : width;
  canvas.height = isSideways ? width : height;
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context for a canvas of ${width} by ${height} pixels`);
  // Without a fill, transparent pixels become black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((quarterTurnCount * Math.PI) / 2);
  context.translate(-width / 2, -height / 2);
  context.drawImage(bitmap, box.left, box.top, getWidth(box), getHeight(box), 0, 0, width, height);
  return canvas;
}

/**
 * Decodes `source` and applies its EXIF orientation. Rejects if the browser cannot decode it.
 * expo-image-manipulator is not used: it needs a full-size canvas, which Safari refuses for large
 * photos, and it resamples in JavaScript on the main thread.
 */
export async function openBrowserPhoto(source: Blob | HTMLCanvasElement): Promise<Photo> {
  const bitmap = await createImageBitmap(source);
  const { width, height } = bitmap;
  return {
    width,
    height,
    transformPhoto: async (crop, quarterTurnCount) =>
      openBrowserPhoto(drawCrop(bitmap, crop, quarterTurnCount)),
    encodeImage() {
      const canvas = drawCrop(bitmap, getCrop(bitmap, WHOLE_AREA, width * height), 0);
      return Promise.resolve({ uri: canvas.toDataURL('image/jpeg', JPEG_QUALITY), width, height });
    },
    releasePixels: () => bitmap.close(),
  };
}
