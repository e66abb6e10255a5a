import fs from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

import type { AssetBuilder } from '../assets/assetBuilder';
import { listFiles, resolveProjectPath } from '../paths';
import {
  extractChinese,
  listAllCharacters,
  listCommonCharacters,
  listLatinCharacters,
} from './characterSets';
import { createZhuyinFont } from './zhuyinFont';

const SOURCE_FONT =
  'node_modules/@expo-google-fonts/noto-sans-tc/400Regular/NotoSansTC_400Regular.ttf';
const COURSE_TEXT_PATHS = ['src/core/course', 'src/i18n/en', 'src/i18n/languageNames.ts'];

function readSourceFont(): Buffer {
  return fs.readFileSync(resolveProjectPath(SOURCE_FONT));
}

async function writeSubset(outputFile: string, characters: Iterable<string>): Promise<void> {
  const text = [...characters].join('');
  fs.writeFileSync(outputFile, await subsetFont(readSourceFont(), text, { targetFormat: 'woff2' }));
}

/** The Zhuyin font, and the browser's font for the characters of the course and the interface. */
export const courseFontsBuilder: AssetBuilder = {
  name: 'course-fonts',
  inputPaths: [SOURCE_FONT, 'tools/fonts', ...COURSE_TEXT_PATHS],
  async build(outputDirectory) {
    const sourceText = COURSE_TEXT_PATHS.flatMap(listFiles)
      .map((file) => fs.readFileSync(file, 'utf8'))
      .join('');
    await writeSubset(path.join(outputDirectory, 'han.woff2'), [
      ...extractChinese(sourceText),
      ...listLatinCharacters(),
    ]);
    fs.writeFileSync(path.join(outputDirectory, 'zhuyin.otf'), createZhuyinFont(readSourceFont()));
  },
};

/** The browser's fonts for the packs and the learner's own text. */
export const fallbackFontsBuilder: AssetBuilder = {
  name: 'fallback-fonts',
  inputPaths: [SOURCE_FONT, 'tools/fonts/characterSets.ts', 'tools/fonts/fontBuilders.ts'],
  async build(outputDirectory) {
    const common = listCommonCharacters();
    const rare = [...listAllCharacters()].filter((character) => !common.has(character));
    await writeSubset(path.join(outputDirectory, 'han-common.woff2'), common);
    await writeSubset(path.join(outputDirectory, 'han-rare.woff2'), rare);
  },
};
