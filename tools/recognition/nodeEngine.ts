import fs from 'node:fs';

import sharp from 'sharp';

import { getHeight, getWidth } from '../../src/core/recognition/box';
import type { ColorImage } from '../../src/core/recognition/image/views';
import { type Area, getCrop, WHOLE_AREA } from '../../src/core/recognition/photoArea';
import { recognizeLines } from '../../src/core/recognition/recognizeLines';
import type { ShapeClassifier } from '../../src/core/recognition/shapes/ShapeClassifier';
import { arrangeLines } from '../../src/core/recognition/text/arrangeLines';
import type { TextLine, WritingDirection } from '../../src/core/recognition/text/textLine';
import { loadClassifier } from '../../src/device/recognition/engine/loadClassifier';
import { resolveProjectPath } from '../paths';

export interface ReadOptions {
  readonly area?: Area;
  readonly direction?: WritingDirection;
}

/** Loads the same model that the app ships. */
export function loadClassifierFromDisk(): Promise<ShapeClassifier> {
  return loadClassifier(
    fs.readFileSync(resolveProjectPath('generated/recognition/model/model.bin')),
  );
}

/** Node's counterpart of `Photo.transformPhoto` and the worker's `decodePhoto`. */
export async function cropPhotoFile(file: string, area = WHOLE_AREA): Promise<sharp.Sharp> {
  const image = sharp(file, { autoOrient: true });
  const { box, size } = getCrop((await image.metadata()).autoOrient, area);
  return image
    .extract({ left: box.left, top: box.top, width: getWidth(box), height: getHeight(box) })
    .resize({ ...size, fit: 'fill' })
    .flatten({ background: 'white' });
}

async function decodePixels(image: sharp.Sharp): Promise<ColorImage> {
  const { data, info } = await image
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, rgba: data };
}

/** Returns the Chinese lines of an image file in reading order, before wrapped lines are joined. */
export async function readPhotoFile(
  file: string,
  classifier: ShapeClassifier,
  { area, direction }: ReadOptions = {},
): Promise<TextLine[]> {
  const photo = await decodePixels(await cropPhotoFile(file, area));
  return arrangeLines(recognizeLines(photo, classifier, { direction }));
}
