import type { Dictionary } from '../../dictionary/dictionary';
import { extractHanCharacters } from '../../zhuyin/han';
import type { ImportRow } from '../importRow';
import { extractReading } from '../reading/extractReading';
import { hasReadingMarks, parseReading } from '../reading/parseReading';
import { findChineseRange } from './glossBoundary';
import { trimSeparators, unwrapText } from './punctuation';

interface NoteStyle {
  readonly dictionary: Dictionary;
  /** True if a space alone separates a gloss, as in "貓 gato". Otherwise "下載 app" is one item. */
  readonly isSpaceSeparated?: boolean;
}

/** The brackets belong to the meaning in "嗎 - (particle)", but only separate it in "你好 (hello)". */
const BRACKET_AFTER_SEPARATOR = /[-–—,，;:：=]\s?[(（[]/;
const ASCII_ARROW = / ?(?:--?|=)> ?/;
/** Text in brackets, or bare Zhuyin, directly after a Han character. */
const INLINE_ANNOTATION =
  /(?<=\p{Script=Han})(?:[(（[][^()（）[\]\p{Script=Han}]+[)）\]]|[ㄅ-ㄩˊˇˋ˙]+)/gu;

function splitAroundChinese(line: string, style: NoteStyle): ImportRow {
  const { dictionary, isSpaceSeparated = false } = style;
  const [start, end] = findChineseRange(line, isSpaceSeparated);
  const hanzi = line.slice(start, end).trim();
  if (hanzi === line) return { hanzi, meaning: '' };

  const before = extractReading(trimSeparators(line.slice(0, start)), hanzi, dictionary);
  const after = extractReading(trimSeparators(line.slice(end)), hanzi, dictionary);
  const meaning = `${before.meaning} ${after.meaning}`.trim();
  return {
    hanzi,
    meaning: BRACKET_AFTER_SEPARATOR.test(line) ? meaning : unwrapText(meaning),
    reading: after.reading ?? before.reading,
  };
}

/** Reads Chinese with a reading after each character or word: 你(nǐ)好(hǎo) or 你ㄋㄧˇ好ㄏㄠˇ. */
function splitAnnotatedEntry(line: string, style: NoteStyle): ImportRow | null {
  const annotations = line.match(INLINE_ANNOTATION) ?? [];
  const reading = annotations.map(unwrapText).join(' ');
  if (annotations.length < 2 || !hasReadingMarks(reading)) return null;
  const entry = splitAroundChinese(line.replace(INLINE_ANNOTATION, ''), style);
  const isComplete = parseReading(reading, extractHanCharacters(entry.hanzi).length) !== null;
  return isComplete ? { ...entry, reading } : null;
}

/** Splits a line with Chinese, such as "你好 (nǐ hǎo) - hello" or "hello 你好". Prose stays whole. */
export function splitEntry(text: string, style: NoteStyle): ImportRow {
  const line = text.trim().replace(ASCII_ARROW, ' → ');
  return splitAnnotatedEntry(line, style) ?? splitAroundChinese(line, style);
}
