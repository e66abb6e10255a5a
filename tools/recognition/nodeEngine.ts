import fs from 'node:fs';

import sharp from 'sharp';

import { convertToGray, type GrayImage } from '../../src/core/recognition/image/grayImage';
import type { LineReader } from '../../src/core/recognition/lineReader';
import { MAX_PHOTO_SIZE } from '../../src/core/recognition/photoSize';
import { createTesseractLineReader } from '../../src/device/recognition/engine/tesseractLineReader';
import { resolveProjectPath } from '../paths';

function readEngineFile(fileName: string): ArrayBuffer {
  return new Uint8Array(fs.readFileSync(resolveProjectPath('generated/recognition', fileName)))
    .buffer;
}

/** Starts the engine from the same files that the app ships. */
export function loadLineReader(): Promise<LineReader> {
  return createTesseractLineReader({
    wasm: readEngineFile('wasm.bin'),
    model: readEngineFile('model.bin'),
  });
}

/** Node's counterpart of the worker's `decodePhoto`. `input` is a path or a file's contents. */
export async function decodePhotoFile(input: string | Buffer): Promise<GrayImage> {
  const { data, info } = await sharp(input, { autoOrient: true })
    .resize(MAX_PHOTO_SIZE, MAX_PHOTO_SIZE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return convertToGray(info.width, info.height, data);
}
