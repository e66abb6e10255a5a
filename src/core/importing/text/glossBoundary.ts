import { isMajority } from '../sampling';
import { endsWithSentenceEnd } from './sentences';

// A gloss is the text beside the Chinese of a line: a meaning, a reading or both.

const HAN_CHARACTER = /\p{Script=Han}/u;
/** Separates a gloss in any language, Chinese included. */
export const EXPLICIT_SEPARATOR = /[\t\n=＝→]|\s[-–—|]\s/;
/** The start of a gloss even in a line that ends as a Chinese sentence does. */
const CERTAIN_GLOSS_STARTS = [
  /[\t\n]|(?:[=＝→]|\s[-–—|]\s) ?[(（]?(?!\p{Script=Han})\p{L}{2}/u,
  // Pinyin with a tone mark, Zhuyin or Japanese.
  /[\s(（[:：，]+(?:[a-z]*[āáǎàēěīíǐìōóǒòūúǔùǘǚǜㄅ-ㄩ˙]|\p{Script=Han}*[ぁ-ヺ])/iu,
];
const MARKED_GLOSS_STARTS = [
  EXPLICIT_SEPARATOR,
  // Punctuation before a foreign word, but not inside one, as in Wi-Fi.
  /(?:[,，:：;；(（[【]|(?<!\w)[/–—-])[^\p{L}\d]*(?:\p{Ll}|(?=\P{Script=Han}+$)\p{L})/u,
  // A translation after a sentence.
  /(?<=(?:[。！？]|\p{Script=Han}[!?])[」』”]?)[\s(（"“¿¡]*(?=\P{Script=Han}+$)\p{L}/u,
];
/** A space before the last foreign words, or before three of them: "本 measure word for 書". */
const BARE_GLOSS_START =
  /(?:\s[^\p{L}\d]*|(?<=\p{Script=Han})(?=\p{Ll}{3}))(?=\P{Script=Han}+$|(?:[a-z]+ ){3})\p{L}/u;

/** Returns the index at which the gloss after the Chinese of `line` starts, or the line's length. */
export function findChineseEnd(line: string, isSpaceSeparated: boolean): number {
  const patterns = [...CERTAIN_GLOSS_STARTS];
  if (!endsWithSentenceEnd(line)) patterns.push(...MARKED_GLOSS_STARTS);
  if (isSpaceSeparated && !EXPLICIT_SEPARATOR.test(line) && !/\w[。！？]$/.test(line)) {
    patterns.push(BARE_GLOSS_START);
  }
  const start = line.search(HAN_CHARACTER);
  const offsets = patterns.map((pattern) => line.slice(start).search(pattern));
  return Math.min(line.length, ...offsets.flatMap((offset) => (offset < 0 ? [] : start + offset)));
}

/** Text up to its last separator, sentence end or Pinyin, or up to a bracket around the Chinese. */
const MARKED_PREFIX =
  /^(?=.*\p{L}).*(?:[\t\n=＝→:：,;；]|\s[-–—|]\s|\p{Ll}[.!?)]|[āáǎàēěīíǐìōóǒòūúǔùǘǚǜ]\w*\s|(?=[(（]$))/su;
const BARE_PREFIX = /^(?=.*\p{L}).*(?:[\s，]|\p{Ll}{3}$)/u;

/** Returns the index at which the Chinese of `text` starts: 0, unless a gloss precedes it. */
export function findChineseStart(text: string, isSpaceSeparated: boolean): number {
  const prefix = text.slice(0, text.search(HAN_CHARACTER)).replace(/\S*\d\s*$/, '');
  // A sentence may start with a name: "Tom 是我的朋友。".
  const canBeBare = isSpaceSeparated && !endsWithSentenceEnd(text);
  const match = MARKED_PREFIX.exec(prefix) ?? (canBeBare ? BARE_PREFIX.exec(prefix) : null);
  return match?.[0].length ?? 0;
}

/** Chinese with a word of running text, unlike SIM, iPhone or Wi-Fi, directly after or before it. */
const BARE_GLOSSES = [
  /^[^,]*\p{Script=Han}[A-Z\d」”)）]* ?(?:\p{Lu}[ -]?)?(?=\P{Script=Han}+$|(?:[a-z]+ ){3})[\p{Ll}\p{Lo}]{2}(?!-\p{Lu})[^,]*(?:$|, )/u,
  /^\p{Lu}?(?:(?!\p{Script=Han})[\p{Ll}\p{Lo}\p{M}]){2,}(?:[ ，]\P{Script=Han}*)?\p{Script=Han}+$/u,
];
const LOWER_CASE_WORD = /[ -](?!\p{Script=Han})[\p{Ll}\p{Lo}]{2}|^\p{Ll}+[ ，]/u;

/** True for notes such as "貓 gato", in which a space alone separates the gloss. */
export function hasSpaceSeparatedGlosses(chineseLines: readonly string[]): boolean {
  const hasBareGloss = (line: string) => BARE_GLOSSES.some((pattern) => pattern.test(line));
  const isOtherwiseMarked = (line: string) => !line.includes(',') && findChineseEnd(line, false) < line.length;
  const lines = chineseLines.filter((line) => !EXPLICIT_SEPARATOR.test(line) && (hasBareGloss(line) || !isOtherwiseMarked(line)));
  const glossedLines = lines.filter(hasBareGloss);
  // A few lines may have a name or a loanword: "Google 地圖", "下載app".
  if (glossedLines.length < 3 && !glossedLines.some((line) => LOWER_CASE_WORD.test(line))) return false;
  // Notes may have an example sentence under each word.
  return isMajority(lines, hasBareGloss) || (glossedLines.length > 1 && glossedLines.length * 2 === lines.length);
}
