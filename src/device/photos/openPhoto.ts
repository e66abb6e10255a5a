import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';

import { getHeight, getWidth } from '../../core/recognition/box';
import type { Photo } from '../../services/photoPicker';
import { deleteTemporaryFile } from './temporaryFiles';

const JPEG_QUALITY = 0.92;

async function renderPhoto(context: ImageManipulatorContext, format: SaveFormat): Promise<Photo> {
  const image = await context.renderAsync().finally(() => context.release());
  return {
    width: image.width,
    height: image.height,
    async transformPhoto({ box, size }, quarterTurnCount) {
      const transformation = ImageManipulator.manipulate(image)
        .crop({ originX: box.left, originY: box.top, width: getWidth(box), height: getHeight(box) })
        .resize(size)
        .rotate(90 * quarterTurnCount);
      return renderPhoto(transformation, format);
    },
    async encodeImage() {
      const options = { format, compress: JPEG_QUALITY, base64: true };
      const { uri, base64, width, height } = await image.saveAsync(options);
      deleteTemporaryFile(uri);
      return { uri: `data:image/${format};base64,${base64}`, width, height };
    },
    releasePixels: () => image.release(),
  };
}

/** Decodes the image file at `uri` and applies its EXIF orientation. Rejects if it is damaged. */
export function openPhoto(uri: string, mimeType: string | undefined): Promise<Photo> {
  // As a JPEG, the transparent background of a PNG would be black on Android.
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  return renderPhoto(ImageManipulator.manipulate(uri), format);
}
