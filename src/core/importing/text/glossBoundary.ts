import type { Dictionary } from '../../dictionary/dictionary';
import { extractReading } from '../reading/extractReading';
import { trimSeparators } from './punctuation';
import { endsWithSentenceEnd } from './sentences';

// A gloss is the text beside the Chinese of a line: a meaning, a reading or both.

export interface NoteStyle {
  readonly dictionary: Dictionary;
  /** True if a space alone separates a gloss, as in "貓 gato". Otherwise "下載 app" is one item. */
  readonly isSpaceSeparated?: boolean;
}

const HAN_CHARACTER = /\p{Script=Han}/u;
/** Chinese with its closing punctuation. Group 1 is the text up to the next Chinese. */
const CHINESE_THEN_OTHER =
  /[\p{Script=Han}。！？][\p{Script=Han}。！？!?.…」』”’"）)\]］】]*([^\p{Script=Han}。！？]*)/gu;
/** Separates a gloss in any language: a tab, a dash, an arrow, or the start of Japanese. */
export const EXPLICIT_SEPARATOR = /[\t\n=＝→]|\s[-–—|]\s|[\s:：，](?=\p{Script=Han}*[ぁ-ヺ])/u;
const FOREIGN_AFTER_SEPARATOR = /[\t\nぁ-ヺ]|[-–—|=＝→] ?[(（]?(?!\p{Script=Han})\p{L}{2}/u;
/** Punctuation before a word, but not inside one, as in Wi-Fi. */
const PUNCTUATION_BEFORE_WORD = /(?:[,，:：;；(（[【]|(?<!\w)[/–—-])[^\p{L}\d]*[\p{L}˙]/u;
const SPACE_BEFORE_WORD = /\s[^\p{L}\d]*\p{L}|^\p{Ll}{3}/u;
/** A word of running text in any script but Han, unlike SIM, iPhone, Wi-Fi or C. */
const PLAIN_WORD =
  /(?<![A-Za-z])(?:(?<!-)\p{Lu})?\p{Ll}{2,}(?![A-Za-z]|-\p{Lu})|(?!\p{Script=Han})\p{Lo}/u;
const LOWER_CASE_WORD = /(?<![A-Za-z-])\p{Ll}{2}|(?!\p{Script=Han})\p{Lo}/u;
/** Chinese may embed two foreign words, as in 我在 Apple Store 工作, but a third makes a phrase. */
const PHRASE = /\p{L}\s+\S+\s+\p{L}/u;

/** True if the dictionary's meaning of `chinese` has a word of `text`. */
function isDictionaryMeaning(text: string, chinese: string, { dictionary }: NoteStyle): boolean {
  const listWords = (phrase = ''): string[] => phrase.toLowerCase().match(/[a-z]{3,}/g) ?? [];
  if (!PLAIN_WORD.test(text)) return false;
  const meaningWords = listWords(dictionary.findMeaning(chinese));
  return listWords(text).some((word) => meaningWords.includes(word));
}

/** Returns the offset of a gloss in `run`, which lies between `chinese` and `rest`, or -1. */
function findGlossOffset(chinese: string, run: string, rest: string, style: NoteStyle): number {
  if (!/\p{L}/u.test(run)) return -1;
  const gloss = trimSeparators(run);
  const { reading, meaning } = extractReading(gloss, chinese, style.dictionary);
  if (reading !== undefined && (rest === '' || meaning !== '')) return 0;
  if (rest !== '' && (endsWithSentenceEnd(rest) || !LOWER_CASE_WORD.test(run))) return -1;
  if (endsWithSentenceEnd(chinese) && PLAIN_WORD.test(run)) return 0;

  const isSpaceEnough =
    (rest === '' || PHRASE.test(run)) &&
    (style.isSpaceSeparated || isDictionaryMeaning(run.replace(/[,，:：].*/, ''), chinese, style));
  const patterns = [PUNCTUATION_BEFORE_WORD, ...(isSpaceEnough ? [SPACE_BEFORE_WORD] : [])];
  const offsets = patterns.map((pattern) => run.search(pattern)).filter((offset) => offset >= 0);
  return offsets.length === 0 ? -1 : Math.min(...offsets);
}

/** Returns the index at which the gloss after the Chinese of `line` starts, or the line's length. */
export function findChineseEnd(line: string, style: NoteStyle): number {
  const chineseStart = line.search(HAN_CHARACTER);
  const separatorOffset = line.slice(chineseStart).search(EXPLICIT_SEPARATOR);
  // The dash in "台北 - 高雄要兩小時。" is punctuation.
  const isChineseSentence = endsWithSentenceEnd(line) && !FOREIGN_AFTER_SEPARATOR.test(line);
  if (separatorOffset >= 0 && !isChineseSentence) {
    const { dictionary } = style;
    return findChineseEnd(line.slice(0, chineseStart + separatorOffset), { dictionary });
  }

  for (const { 0: text, 1: run = '', index } of line.matchAll(CHINESE_THEN_OTHER)) {
    const runEnd = index + text.length;
    const runStart = runEnd - run.length;
    if (runStart <= chineseStart) continue;
    const offset = findGlossOffset(line.slice(0, runStart), run, line.slice(runEnd), style);
    if (offset >= 0) return runStart + offset;
  }
  return line.length;
}

/** Text up to its last separator or sentence end, or up to a bracket that holds the Chinese. */
const SEPARATED_PREFIX = /^.*\p{L}.*(?:[\t\n=＝→:：,;；]|\s[-–—|]\s|\p{Ll}[.!?)]|(?=[(（]$))/su;

/** Returns the index at which the Chinese of `text` starts: 0, unless a gloss precedes it. */
export function findChineseStart(text: string, style: NoteStyle): number {
  const prefix = text.slice(0, text.search(HAN_CHARACTER)).replace(/\d[\d,.:]*\s*$/, '');
  const separatedLength = SEPARATED_PREFIX.exec(prefix)?.[0].length;
  if (separatedLength) return separatedLength;

  const chinese = text.slice(prefix.length);
  if (extractReading(trimSeparators(prefix), chinese, style.dictionary).reading)
    return prefix.length;
  // A sentence may start with a name: "Tom 是我的朋友。" or "Tom，你好嗎？".
  if (!(endsWithSentenceEnd(text) ? LOWER_CASE_WORD : /\p{L}/u).test(prefix)) return 0;
  if (prefix.endsWith('，') && PLAIN_WORD.test(prefix)) return prefix.length;
  if (!style.isSpaceSeparated && !isDictionaryMeaning(prefix, chinese, style)) return 0;
  return /^.*(?:\s|\p{Ll}{3}$)/u.exec(prefix)?.[0].length ?? 0;
}

/** The text between the last Chinese and the next punctuation, or before the first Chinese. */
const BARE_GLOSS =
  /^([^\p{Script=Han},，:：]*)\p{Script=Han}(?:[^,，:：(（]*?\p{Script=Han})??([^\p{Script=Han},，:：;(（。！？]*)(?:$|, |[，:：;(（])/u;

const SPACED_WORD = /[\s-][\p{Ll}\p{Lo}]{2}|^[\p{Ll}\p{Lo}\p{M}]+\s/u;
const MARKED_GLOSS = /\p{Script=Han} ?[，:：(（] ?(?!\p{Script=Han})\p{L}/u;

/** True if most of the `chineseLines` that have no other separator start or end with plain words. */
export function hasSpaceSeparatedGlosses(chineseLines: readonly string[]): boolean {
  const lines = chineseLines.filter(
    (line) => !EXPLICIT_SEPARATOR.test(line) && !MARKED_GLOSS.test(line),
  );
  const glosses = lines
    .map((line) => BARE_GLOSS.exec(line)?.slice(1).join('|') ?? '')
    .filter((gloss) => PLAIN_WORD.test(gloss));
  // One or two lines may have a name or a loanword: "Google 地圖", "下載app".
  const isConvincing = glosses.length > 2 || glosses.some((gloss) => SPACED_WORD.test(gloss));
  return glosses.length > lines.length / 2 && isConvincing;
}
