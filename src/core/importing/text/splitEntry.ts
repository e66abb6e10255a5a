import { containsHan, extractHanCharacters } from '../../zhuyin/han';
import type { ImportRow } from '../importRow';
import { extractReading } from '../reading/extractReading';
import { hasReadingMarks, parseReading } from '../reading/parseReading';
import { trimSeparators, unwrapText } from './punctuation';

// A gloss is the text beside the Chinese of a line: a meaning, a reading or both.

/** Chinese text may embed this many foreign words, as in 我在 Apple Store 工作. */
const MAX_EMBEDDED_WORD_COUNT = 2;
/** Inside longer Chinese text, only an explicit separator or the end of the line marks a gloss. */
const MAX_ENTRY_LENGTH = 120;

const HAN_CHARACTER = /\p{Script=Han}/u;
const NON_CHINESE_RUN = /[^\p{Script=Han}。！？]+/gu;
const WORD = /\p{L}[\p{L}\p{M}\d'’]*/gu;
const EXPLICIT_SEPARATOR = /\t|\s[-–—=＝|→]\s/;
/** The first letter of a word that is not attached to the Chinese, unlike 卡拉OK or 有Wi-Fi. */
const DETACHED_LETTER = /(?<=[^\p{L}\d])(?<!\w[-.'&/])[\p{L}˙]/u;
/** A character that cannot be part of the Chinese word beside it. */
const WORD_BOUNDARY = /[\s,，;；:：=＝|/→–—－(（[［【-]/;
const CHINESE_SENTENCE_ENDING = /(?:。|\p{Script=Han}[！？!?])[」』”"]?$/u;
/** A Chinese word and a lower-case word with nothing between them, in either order. */
const UNSEPARATED_PAIR = /^(\p{Script=Han}+)(\p{Ll}{3,})$|^(\p{Ll}{3,})(\p{Script=Han}+)$/u;
/** The brackets belong to the meaning in "嗎 - (particle)", but only separate it in "你好 (hello)". */
const BRACKET_AFTER_SEPARATOR = /[-–—,，;:：=]\s?[(（[]/;

const ASCII_ARROW = / ?(?:--?|=)> ?/;
/** Matches the end of a gloss that precedes the Chinese, as in "Really?真的嗎？". */
const GLOSS_ENDING = /[.!?)]/;
const QUOTED_WORD = /^["“「](\p{Script=Han}+)["”」]$/u;
const TWO_WORDS = /^(\p{Script=Han}+) +(\p{Script=Han}+) (.+)$/u;
/** Text in brackets, or bare Zhuyin, directly after a Han character. */
const INLINE_ANNOTATION =
  /(?<=\p{Script=Han})(?:[(（[][^()（）[\]\p{Script=Han}]+[)）\]]|[ㄅ-ㄩˊˇˋ˙]+)/gu;

function listWords(text: string): string[] {
  return text.match(WORD) ?? [];
}

/** Returns the index at which the Chinese starts: 0, unless a gloss precedes it. */
function findChineseStart(line: string): number {
  let start = line.search(HAN_CHARACTER);
  const isBoundary = (character: string) =>
    WORD_BOUNDARY.test(character) || GLOSS_ENDING.test(character);
  while (start > 0 && !isBoundary(line.charAt(start - 1))) start--;
  if (/[(（[［【]/.test(line.charAt(start - 1))) start--;

  const prefix = line.slice(0, start);
  const words = listWords(prefix);
  // A sentence may start with a name or an acronym, as in "Tom 是我的朋友。".
  const startsSentence =
    CHINESE_SENTENCE_ENDING.test(line) &&
    words.every((word) => word !== word.toLowerCase()) &&
    !/[.!?,:]/.test(prefix) &&
    !EXPLICIT_SEPARATOR.test(prefix);
  return words.length === 0 || startsSentence ? 0 : start;
}

/** Returns the offset in `run` at which a gloss would start, or -1 if it has no detached word. */
function findGlossOffset(run: string, followsSentence: boolean): number {
  if (followsSentence && /^\p{L}/u.test(run)) return 0;
  const letterOffset = run.search(DETACHED_LETTER);
  if (letterOffset === -1) return run.search(EXPLICIT_SEPARATOR);
  const boundaryOffset = run.slice(0, letterOffset).search(WORD_BOUNDARY);
  return boundaryOffset === -1 ? letterOffset : boundaryOffset;
}

/** Decides whether `run`, which is followed by more Chinese, still starts the gloss of `chinese`. */
function startsGloss(run: string, chinese: string, isInSentence: boolean): boolean {
  if (EXPLICIT_SEPARATOR.test(run) && (!isInSentence || listWords(run).length > 0)) return true;
  if (chinese.length > MAX_ENTRY_LENGTH) return false;
  const { reading, meaning } = extractReading(run, chinese);
  if (reading !== undefined && meaning !== '') return true;
  if (isInSentence) return false;
  return /^[,，:：]\s?\p{Ll}/u.test(run) || listWords(run).length > MAX_EMBEDDED_WORD_COUNT;
}

/** Returns the index at which the Chinese at the start of `text` ends. */
function findChineseEnd(text: string): number {
  const firstHanIndex = text.search(HAN_CHARACTER);
  const isSentence = CHINESE_SENTENCE_ENDING.test(text);
  for (const { 0: run, index } of text.matchAll(NON_CHINESE_RUN)) {
    if (index < firstHanIndex) continue;
    const offset = findGlossOffset(run, /[。！？]/.test(text.charAt(index - 1)));
    if (offset === -1) continue;
    const end = index + offset;
    const isLastRun = index + run.length === text.length;
    const chinese = text.slice(0, Math.min(end, MAX_ENTRY_LENGTH + 1));
    if (isLastRun || startsGloss(run.slice(offset), chinese, isSentence)) return end;
  }
  return text.length;
}

function splitAroundChinese(line: string): ImportRow {
  const start = findChineseStart(line);
  const end = start + findChineseEnd(line.slice(start));
  const hanzi = line.slice(start, end);
  // An empty meaning may leave its delimiter behind: "你好,".
  if (hanzi === line)
    return { hanzi: /[,;|]$/.test(line) ? trimSeparators(line) : line, meaning: '' };

  const before = extractReading(trimSeparators(line.slice(0, start)), hanzi);
  const after = extractReading(trimSeparators(line.slice(end)), hanzi);
  const meaning = `${before.meaning} ${after.meaning}`.trim();
  return {
    hanzi: hanzi.replace(QUOTED_WORD, '$1'),
    meaning: BRACKET_AFTER_SEPARATOR.test(line) ? meaning : unwrapText(meaning),
    reading: after.reading ?? before.reading,
  };
}

/** Reads Chinese with a reading after each character or word: 你(nǐ)好(hǎo) or 你ㄋㄧˇ好ㄏㄠˇ. */
function splitAnnotatedEntry(line: string): ImportRow | null {
  const annotations = line.match(INLINE_ANNOTATION) ?? [];
  const reading = annotations.map(unwrapText).join(' ');
  if (annotations.length < 2 || !hasReadingMarks(reading)) return null;
  const entry = splitAroundChinese(line.replace(INLINE_ANNOTATION, ''));
  const isComplete = parseReading(reading, extractHanCharacters(entry.hanzi).length) !== null;
  return isComplete ? { ...entry, reading } : null;
}

/** Reads a word in both scripts, which share one reading: "学习 學習 xuéxí to study". */
function splitTwoScriptEntry(line: string): ImportRow | null {
  const [, hanzi, alternateHanzi, gloss = ''] = TWO_WORDS.exec(line) ?? [];
  if (!hanzi || hanzi.length !== alternateHanzi?.length) return null;
  // In "我們 學習 wǒmen xuéxí", the reading covers both words.
  if (splitAroundChinese(line).reading !== undefined) return null;
  const { reading, meaning } = extractReading(trimSeparators(gloss), hanzi);
  return reading === undefined ? null : { hanzi, alternateHanzi, reading, meaning };
}

/** Splits free text such as "你好 (nǐ hǎo) - hello" or "hello 你好". Prose is returned whole. */
export function splitEntry(text: string): ImportRow {
  if (!containsHan(text)) return { hanzi: '', meaning: text };
  const line = text.trim().replace(UNSEPARATED_PAIR, '$1$4 $2$3').replace(ASCII_ARROW, ' → ');
  return splitAnnotatedEntry(line) ?? splitTwoScriptEntry(line) ?? splitAroundChinese(line);
}
