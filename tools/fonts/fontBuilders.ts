import fs from 'node:fs';
import path from 'node:path';

import subsetFont from 'subset-font';

import type { AssetBuilder } from '../assets/assetBuilder';
import { listFiles, resolveProjectPath } from '../paths';
import { createZhuyinFont } from './zhuyinFont';

const SOURCE_FONT =
  'node_modules/@expo-google-fonts/noto-sans-tc/400Regular/NotoSansTC_400Regular.ttf';
const COURSE_TEXT_DIRECTORIES = ['src/core/course', 'src/i18n'];
const CHINESE_CHARACTER = /[\p{Script=Han}\u3001-\u303f\uff01-\uff5e]/gu;

function readSourceFont(): Buffer {
  return fs.readFileSync(resolveProjectPath(SOURCE_FONT));
}

function listRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

function extractChinese(text: string): Set<string> {
  return new Set(text.match(CHINESE_CHARACTER));
}

/** Big5 codes A140 to C67E are its punctuation and the 5,401 commonly used characters. */
function listCommonCharacters(): Set<string> {
  const decoder = new TextDecoder('big5');
  const characters = listRange(0xa140, 0xc67e).map((code) =>
    decoder.decode(Uint8Array.of(code >> 8, code & 0xff)),
  );
  return extractChinese(characters.join(''));
}

/** Printable ASCII and Pinyin's vowels. */
function listLatinCharacters(): string {
  return `${String.fromCodePoint(...listRange(0x20, 0x7e))}āáǎàēéěèêīíǐìōóǒòūúǔùüǖǘǚǜ`;
}

function listAllCharacters(): Set<string> {
  const characters = listRange(0x2e80, 0x323af).map((codePoint) => String.fromCodePoint(codePoint));
  return extractChinese(characters.join(' '));
}

async function writeSubset(outputFile: string, characters: Iterable<string>): Promise<void> {
  const text = [...characters].join('');
  fs.writeFileSync(outputFile, await subsetFont(readSourceFont(), text, { targetFormat: 'woff2' }));
}

/** The Zhuyin font, and the browser's font for the characters of the course and the interface. */
export const courseFontsBuilder: AssetBuilder = {
  name: 'course-fonts',
  inputPaths: [SOURCE_FONT, 'tools/fonts', ...COURSE_TEXT_DIRECTORIES],
  async build(outputDirectory) {
    const sourceText = COURSE_TEXT_DIRECTORIES.flatMap(listFiles)
      .map((file) => fs.readFileSync(file, 'utf8'))
      .join('');
    await writeSubset(path.join(outputDirectory, 'han.woff2'), [
      ...extractChinese(sourceText),
      ...listLatinCharacters(),
    ]);
    fs.writeFileSync(path.join(outputDirectory, 'zhuyin.otf'), createZhuyinFont(readSourceFont()));
  },
};

/** The browser's fonts for the learner's own text. */
export const fallbackFontsBuilder: AssetBuilder = {
  name: 'fallback-fonts',
  inputPaths: [SOURCE_FONT, 'tools/fonts/fontBuilders.ts'],
  async build(outputDirectory) {
    const common = listCommonCharacters();
    const rare = [...listAllCharacters()].filter((character) => !common.has(character));
    await writeSubset(path.join(outputDirectory, 'han-common.woff2'), common);
    await writeSubset(path.join(outputDirectory, 'han-rare.woff2'), rare);
  },
};
