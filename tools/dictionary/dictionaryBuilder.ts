import fs from 'node:fs/promises';
import path from 'node:path';

import type { AssetBuilder } from '../assets/assetBuilder';
import { listFiles, PROJECT_ROOT } from '../paths';
import { SOURCE_PACKAGES } from './sources/packageFiles';

const ZHUYIN_MODULES = [
  'acceptedReadings',
  'han',
  'pinyin',
  'syllable',
  'syllableInventory',
  'toneSandhi',
];

// The build runs the segmenter and the context rules to find the phrases that it can omit, and
// takes the meanings of the words that the course and the packs teach.
const SOURCE_FILES = [
  'tools/dictionary',
  'src/core/dictionary',
  'src/core/course',
  'src/core/meanings/en',
  'src/core/packs',
]
  .flatMap(listFiles)
  .filter((file) => !file.endsWith('.test.ts'))
  .map((file) => path.relative(PROJECT_ROOT, file));

export const dictionaryBuilder: AssetBuilder = {
  name: 'dictionary',
  inputPaths: [
    ...SOURCE_FILES,
    ...ZHUYIN_MODULES.map((name) => `src/core/zhuyin/${name}.ts`),
    // A manifest holds the version, and is much quicker to hash than the package's data.
    ...SOURCE_PACKAGES.map((name) => `node_modules/${name}/package.json`),
  ],
  async build(outputDirectory) {
    // Imported here so that OpenCC is not loaded when the output is up to date.
    const { buildDictionaryFiles } = await import('./buildDictionaryFiles');
    for (const [name, bytes] of Object.entries(buildDictionaryFiles())) {
      await fs.writeFile(path.join(outputDirectory, `${name}.bin`), bytes);
    }
  },
};
