import type { Dictionary } from '../../dictionary/dictionary';
import { containsHan, extractHanCharacters } from '../../zhuyin/han';
import { extractHeadword } from '../text/headword';
import { BRACKETED_TEXT, trimSeparators, unwrapText } from '../text/punctuation';
import { DISTINCTIVE_READING_MARK, isReadingOf } from './isReadingOf';
import {
  containsZhuyin,
  hasReadingMarks,
  MAX_READING_LENGTH,
  parseSyllables,
  READING_WORD,
} from './parseReading';

interface Gloss {
  readonly meaning: string;
  readonly reading?: string;
}

interface Span {
  readonly start: number;
  readonly end: number;
}

/** What may be attached to a reading: end punctuation, "(zi)", or variants such as "/bà". */
const READING_SUFFIX = /^(?:[.!?]+|\(\p{L}{1,6}\d?\)|\/[\p{L}\d/]+(?=\s))/u;

/** In "chá, tea" the toneless text is a meaning, unlike the second reading in "cháng, zhǎng". */
const MEANING_AFTER_COMMA = /[,;][a-z' -]+$/i;

function isReading(text: string, headword: string, dictionary: Dictionary): boolean {
  if (MEANING_AFTER_COMMA.test(text)) return false;
  const syllables = parseSyllables(text) ?? [];
  // Zhuyin may annotate only part of a word, as in 名字(˙ㄗ), and Pinyin may be mainland: 垃圾 lājī.
  if (containsZhuyin(text)) return syllables.length > 0;
  if (syllables.length > 1 && DISTINCTIVE_READING_MARK.test(text)) return true;
  if (!isReadingOf(text, headword, dictionary)) return false;
  if (hasReadingMarks(text)) return true;

  // Toneless text may be a meaning (Taiwan, mama), unless it is spaced out or reads a particle.
  return syllables.length > 1
    ? text === text.toLowerCase() && text.split(' ').length === syllables.length
    : dictionary.getReadings(headword).join() === syllables.join();
}

/** Returns the span of the first `words` that together spell `syllableCount` syllables. */
function findSyllableSpan(words: readonly RegExpExecArray[], syllableCount: number): Span | null {
  let start = Infinity;
  let end = 0;
  let remainingCount = syllableCount;
  for (const { 0: word, index } of words) {
    const syllables = parseSyllables(word);
    if (!syllables) return null;
    start = Math.min(start, index);
    end = Math.max(end, index + word.length);
    remainingCount -= syllables.length;
    if (remainingCount <= 0) return { start, end };
  }
  return null;
}

/** Yields the spans of `gloss` that may be a reading: in brackets, at its start, or at its end. */
function* generateSpans(gloss: string, syllableCount: number): Generator<Span | null> {
  const searchedText = gloss.slice(0, MAX_READING_LENGTH);
  let labelsEnd = 0;
  for (const { 0: note, index } of searchedText.matchAll(BRACKETED_TEXT)) {
    const end = index + note.length;
    if (trimSeparators(gloss.slice(labelsEnd, index)) === '') labelsEnd = end;
    // A bracket in the middle of a definition is part of it: "noun (Lín) a surname".
    if (end === labelsEnd || end === gloss.length) yield { start: index, end };
  }
  const words = [...searchedText.matchAll(READING_WORD)].filter(({ index }) => index >= labelsEnd);
  yield findSyllableSpan(words, syllableCount);
  // After Chinese, trailing Pinyin belongs to a usage example.
  if (searchedText === gloss && hasReadingMarks(gloss) && !containsHan(gloss)) {
    yield findSyllableSpan(words.reverse(), syllableCount);
  }
}

function findReading(
  gloss: string,
  headword: string,
  dictionary: Dictionary,
): Required<Gloss> | null {
  for (const span of generateSpans(gloss, extractHanCharacters(headword).length)) {
    if (!span) continue;
    // The reading of SIM 卡 is written "SIM kǎ".
    const reading = unwrapText(gloss.slice(span.start, span.end))
      .replace(/\b[A-Z]+\b/g, (letters) => (headword.includes(letters) ? '' : letters))
      .trim();
    if (!isReading(reading, headword, dictionary)) continue;
    const textAfter = gloss.slice(span.end).replace(READING_SUFFIX, '');
    return { meaning: trimSeparators(gloss.slice(0, span.start) + textAfter), reading };
  }
  return null;
}

/**
 * Separates the reading of `hanzi` from its meaning in a gloss such as "(nǐ hǎo) hello" or
 * "(nǐ hǎo, hello)". Of Pinyin and Zhuyin together, the Zhuyin is returned.
 */
export function extractReading(gloss: string, hanzi: string, dictionary: Dictionary): Gloss {
  if (gloss === '') return { meaning: '' };
  const headword = extractHeadword(hanzi);
  const unwrappedGloss = unwrapText(gloss);
  const first =
    findReading(gloss, headword, dictionary) ??
    (unwrappedGloss === gloss ? null : findReading(unwrappedGloss, headword, dictionary));
  if (!first) return { meaning: gloss };

  const second = containsZhuyin(gloss) ? findReading(first.meaning, headword, dictionary) : null;
  if (!second) return first;
  return containsZhuyin(first.reading) ? { ...second, reading: first.reading } : second;
}
