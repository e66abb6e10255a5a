import fs from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import type { AssetBuilder } from '../../assets/assetBuilder';
import { SOURCE_PACKAGES } from '../../dictionary/sources/packageFiles';
import { BRUSH_OUTLINES_DIRECTORY, FONT_FILES } from './fontFiles';

/** The shapes and word statistics of the characters that photo recognition can read. */
export const characterModelBuilder: AssetBuilder = {
  name: 'recognition/model',
  inputPaths: [
    ...Object.values(FONT_FILES),
    ...SOURCE_PACKAGES.map((name) => `node_modules/${name}/package.json`),
    `${BRUSH_OUTLINES_DIRECTORY}/package.json`,
    'src/core/recognition/shapes/characterModel.ts',
    'src/core/recognition/shapes/shapeFeatures.ts',
    'tools/recognition/characters',
  ],
  async build(outputDirectory) {
    // Imported here so that the fonts are not loaded when the output is up to date.
    const { buildCharacterModel } = await import('./buildCharacterModel');
    const json = JSON.stringify(await buildCharacterModel());
    fs.writeFileSync(path.join(outputDirectory, 'model.bin'), gzipSync(json));
  },
};
