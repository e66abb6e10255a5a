import { extractHanCharacters } from '../../../src/core/zhuyin/han';
import { convertPinyinToSyllable } from '../../../src/core/zhuyin/pinyin';

/** Caches conversions. CC-CEDICT writes the suffix 兒 as "r5". */
const syllablesByPinyin = new Map<string, string | null>([['r5', 'ㄦ']]);

export function parsePinyinSyllable(pinyin: string): string | null {
  if (!syllablesByPinyin.has(pinyin))
    syllablesByPinyin.set(pinyin, convertPinyinToSyllable(pinyin));
  return syllablesByPinyin.get(pinyin) ?? null;
}

/** Returns undefined unless `word` is all Han and `pinyin` has a syllable for each character. */
export function parseWordPinyin(word: string, pinyin: string): string[] | undefined {
  const zhuyin = pinyin.split(/ +|(?<=\d)(?=\w)/).map(parsePinyinSyllable);
  const characters = extractHanCharacters(word);
  const isAligned = characters.join('') === word && characters.length === zhuyin.length;
  return isAligned && zhuyin.every((syllable) => syllable !== null) ? zhuyin : undefined;
}
