import { convertPinyinToSyllable } from '../zhuyin/pinyin';
import { getTone, NEUTRAL_TONE, removeTone } from '../zhuyin/syllable';
import { CODES_BY_SYLLABLE } from './syllableCodes';
import { listFullMatches, type SyllableMatch } from './syllableMatch';

const MAX_SPELLING_LENGTH = ' zhuang1'.length;

/** Returns the input for `matchPinyin`: precomposed letters, and one space for each separator. */
export function normalizePinyin(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/u:/gi, 'ü')
    .replace(/[\s\p{P}]+/gu, ' ')
    .trim();
}

/** Matches a Pinyin syllable. One with no tone number or diacritic matches every tone. */
export function matchPinyin(pinyin: string, end: number): SyllableMatch[] {
  const matches: SyllableMatch[] = [];
  for (let start = Math.max(0, end - MAX_SPELLING_LENGTH); start < end; start++) {
    const spelling = pinyin.slice(start, end).trimStart();
    const syllable = convertPinyinToSyllable(spelling) ?? '';
    const code = CODES_BY_SYLLABLE.get(removeTone(syllable));
    if (code === undefined) continue;
    const hasTone = getTone(syllable) !== NEUTRAL_TONE || /\d$/.test(spelling);
    matches.push(...listFullMatches(start, code, hasTone ? getTone(syllable) : null));
  }
  return matches;
}
