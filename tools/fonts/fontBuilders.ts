import fs from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

import type { AssetBuilder } from '../assets/assetBuilder';
import { listFiles, resolveProjectPath } from '../paths';
import {
  extractChinese,
  extractJapanese,
  listAllCharacters,
  listCommonCharacters,
  listCommonJapaneseCharacters,
  listLatinCharacters,
} from './characterSets';
import { createZhuyinFont } from './zhuyinFont';

const SOURCE_FONT =
  'node_modules/@expo-google-fonts/noto-sans-tc/400Regular/NotoSansTC_400Regular.ttf';
const COURSE_TEXT_PATHS = ['src/core/course', 'src/i18n/en', 'src/i18n/languageNames.ts'];

const JAPANESE_SOURCE_FONTS = {
  regular: 'node_modules/@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf',
  bold: 'node_modules/@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf',
};
const JAPANESE_TEXT_PATHS = ['src/core/meanings/ja', 'src/i18n/ja'];

function readSourceText(projectPaths: readonly string[]): string {
  return projectPaths
    .flatMap(listFiles)
    .map((file) => fs.readFileSync(file, 'utf8'))
    .join('');
}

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
    await writeSubset(path.join(outputDirectory, 'han.woff2'), [
      ...extractChinese(readSourceText(COURSE_TEXT_PATHS)),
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

/** The app's Japanese text and the common kanji, as TrueType for phones and WOFF2 for browsers. */
export const japaneseFontsBuilder: AssetBuilder = {
  name: 'japanese-fonts',
  inputPaths: [...Object.values(JAPANESE_SOURCE_FONTS), 'tools/fonts', ...JAPANESE_TEXT_PATHS],
  async build(outputDirectory) {
    const text = [
      ...extractJapanese(readSourceText(JAPANESE_TEXT_PATHS)),
      ...listCommonJapaneseCharacters(),
      ...listLatinCharacters(),
    ].join('');
    for (const [weight, fontPath] of Object.entries(JAPANESE_SOURCE_FONTS)) {
      const font = fs.readFileSync(resolveProjectPath(fontPath));
      const outputPath = path.join(outputDirectory, weight);
      fs.writeFileSync(`${outputPath}.ttf`, await subsetFont(font, text, { targetFormat: 'sfnt' }));
      fs.writeFileSync(
        `${outputPath}.woff2`,
        await subsetFont(font, text, { targetFormat: 'woff2' }),
      );
    }
  },
};
