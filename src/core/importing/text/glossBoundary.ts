import { partition } from 'es-toolkit/array/partition';

import { hasReadingMarks, parseSyllables } from '../reading/parseReading';
import { endsWithSentenceEnd } from './sentences';

// A gloss is the text beside the Chinese of a line: a meaning, a reading or both.

const HAN_CHARACTER = /\p{Script=Han}/u;
/** Separates a gloss in any language, Chinese included. */
export const EXPLICIT_SEPARATOR = /[\t\n=＝→]|\s[-–—|]\s/;
/** The start of a gloss even in a line that ends as a Chinese sentence does. */
const CERTAIN_GLOSS_STARTS = [
  /[\t\n]|(?:[=＝→]|\s[-–—|]\s) ?[(（]?(?!\p{Script=Han})\p{L}{2}/u,
  // Japanese, which may start with Han characters.
  /[\s(（:：,，]+\p{Script=Han}*[ぁ-ヺ]/u,
];
const MARKED_GLOSS_STARTS = [
  EXPLICIT_SEPARATOR,
  // Toneless Pinyin before a dash, or after a particle.
  / [a-z]+ [a-z ]+[-–—=] |(?<=^[啊吧的得地了嗎吗呢]) (?:[bm]?a|[dln]e)\b/,
  // Punctuation before a foreign word, but not inside one, as in Wi-Fi.
  /(?:[,，:：;；(（[【]|(?<!\w)[/–—-])[^\p{L}\d]*(?:\p{Ll}|(?=\P{Script=Han}+$)\p{L})/u,
  // A translation after a sentence.
  /(?<=(?:[。！？]|\p{Script=Han}[!?])[」』”]?)[\s(（"“¿¡]*(?=\P{Script=Han}+$)\p{L}/u,
];
/** A space before the last foreign words, or before a phrase: "本 measure word for 書". */
const BARE_GLOSS_START =
  /(?:\s[^\p{L}\d]*|(?<=\p{Script=Han})(?=\p{Ll}{3}))(?=\P{Script=Han}+$|(?:[a-z]+ ){3}|[a-z ]+[,;(])\p{L}/u;

const DETACHED_WORD = /[\s(（[【:：,，/]+([\p{Script=Latin}\d:ㄅ-ㄩˊˇˋ˙]+)/gu;

/** True for Pinyin or Zhuyin with a tone, but not for a code such as A4. */
function isReadingWord(word = ''): boolean {
  return hasReadingMarks(word) && !/^[A-Z]+\d/.test(word) && parseSyllables(word) !== null;
}

/** Returns the offset of the first Pinyin or Zhuyin word that is not a name in a sentence, or -1. */
function findReadingOffset(text: string): number {
  const isName = (word = '') => /^\p{Lu}/u.test(word) && endsWithSentenceEnd(text);
  const words = [...text.matchAll(DETACHED_WORD)];
  return words.find(([, word]) => isReadingWord(word) && !isName(word))?.index ?? -1;
}

/** Returns the index at which the gloss after the Chinese of `line` starts, or the line's length. */
function findChineseEnd(line: string, isSpaceSeparated: boolean): number {
  const patterns = [...CERTAIN_GLOSS_STARTS];
  if (!endsWithSentenceEnd(line)) patterns.push(...MARKED_GLOSS_STARTS);
  if (isSpaceSeparated && !EXPLICIT_SEPARATOR.test(line) && !/\w[。！？]$/.test(line)) {
    patterns.push(BARE_GLOSS_START);
  }
  const start = line.search(HAN_CHARACTER);
  const text = line.slice(start);
  const offsets = [findReadingOffset(text), ...patterns.map((pattern) => text.search(pattern))];
  return Math.min(line.length, ...offsets.flatMap((offset) => (offset < 0 ? [] : start + offset)));
}

/** Text up to its last separator, sentence end or Pinyin, or up to a bracket around the Chinese. */
const MARKED_PREFIX =
  /^(?=.*\p{L}).*(?:[\t\n=＝→:：,;；]|\s[-–—|]\s|[\p{Ll}\d][.!?)]+|[à-ǜ]\w*\s|(?=[(（]$))/su;
const BARE_PREFIX = /^(?=.*\p{L}).*(?:[\s，]|\p{Ll}{3}$)/u;
/** A word of running text in any script but Han, unlike SIM, iPhone or Wi-Fi. */
const PLAIN_WORD =
  /(?<![A-Za-z])\p{Lu}?(?:\p{Ll}{2,}|(?!\p{Script=Han})\p{Lo})(?![A-Za-z]|-\p{Lu})/u;
/** Such a word that cannot be a name, with a space between it and the Chinese. */
const LOWER_CASE_WORD = /[ -](?!\p{Script=Han})(?:\p{Ll}{2}|\p{Lo})|^\p{Ll}+[ ，]/u;

/** Returns the range of the Chinese in `line`. Whatever lies outside it is the gloss. */
export function findChineseRange(line: string, isSpaceSeparated: boolean): [number, number] {
  const end = findChineseEnd(line, isSpaceSeparated);
  const prefix = line.slice(0, line.search(HAN_CHARACTER)).replace(/\S*\d\s*$/, '');
  const markedLength = MARKED_PREFIX.exec(prefix)?.[0].length ?? 0;
  // A name belongs to the Chinese in "Tom 是我的朋友。", "SIM 卡 SIM card" and "card: SIM 卡".
  const canBeName = markedLength > 0 || end < line.length || endsWithSentenceEnd(line);
  const isBare =
    isSpaceSeparated && (!canBeName || LOWER_CASE_WORD.test(prefix.slice(markedLength)));
  const bareLength = isBare ? (BARE_PREFIX.exec(prefix)?.[0].length ?? 0) : 0;
  return [Math.max(markedLength, bareLength), end];
}

/** Returns the text that would become a gloss if a space alone separated one. */
function findBareGloss(line: string): string {
  if (/,\S|[:：]/.test(line)) return '';
  const bareChinese = line.slice(...findChineseRange(line, true));
  return line.slice(...findChineseRange(line, false)).replace(bareChinese, '');
}

/** True for notes such as "貓 gato", in which a space alone separates the gloss. */
export function hasSpaceSeparatedGlosses(chineseLines: readonly string[]): boolean {
  const [glossedLines, otherLines] = partition(chineseLines, (line) =>
    PLAIN_WORD.test(findBareGloss(line)),
  );
  // Notes with other separators and example sentences are no evidence either way.
  const plainLines = otherLines.filter(
    (line) =>
      (line.includes(',') && !EXPLICIT_SEPARATOR.test(line)) ||
      (line.slice(...findChineseRange(line, false)) === line && !endsWithSentenceEnd(line)),
  );
  // A few lines may have a name or a loanword: "Google 地圖", "下載app".
  const isConvincing =
    glossedLines.length > 2 ||
    glossedLines.some((line) => LOWER_CASE_WORD.test(findBareGloss(line)));
  return isConvincing && glossedLines.length > plainLines.length;
}
