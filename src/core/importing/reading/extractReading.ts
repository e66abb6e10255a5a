import { containsHan, extractHanCharacters } from '../../zhuyin/han';
import { extractHeadword } from '../text/headword';
import { BRACKETED_TEXT, trimSeparators, unwrapText } from '../text/punctuation';
import {
  containsZhuyin,
  hasReadingMarks,
  MAX_READING_LENGTH,
  parseReading,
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

/** The words whose Pinyin never has a tone mark, by that Pinyin. */
// prettier-ignore
const NEUTRAL_PARTICLES: ReadonlyMap<string, string> = new Map([
  ['a', '啊'], ['ba', '吧'], ['de', '的得地'], ['ge', '個个'], ['guo', '過过'], ['la', '啦'],
  ['le', '了'], ['ma', '嗎吗嘛'], ['men', '們们'], ['ne', '呢'], ['zhe', '著着'],
]);

/** Other toneless Pinyin is distinguishable from English only as several separate syllables. */
function isReading(text: string, headword: string): boolean {
  if (MEANING_AFTER_COMMA.test(text)) return false;
  // Zhuyin may annotate only part of a word, as in 名字(˙ㄗ).
  if (containsZhuyin(text)) return parseSyllables(text) !== null;
  if (NEUTRAL_PARTICLES.get(text)?.includes(headword)) return true;
  const syllableCount = extractHanCharacters(headword).length;
  const isSpacedPinyin =
    syllableCount > 1 && /^[a-zü ]+$/.test(text) && text.split(' ').length === syllableCount;
  return (hasReadingMarks(text) || isSpacedPinyin) && parseReading(text, syllableCount) !== null;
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

function findReading(gloss: string, headword: string): Required<Gloss> | null {
  for (const span of generateSpans(gloss, extractHanCharacters(headword).length)) {
    if (!span) continue;
    const reading = unwrapText(gloss.slice(span.start, span.end));
    if (!isReading(reading, headword)) continue;
    const textAfter = gloss.slice(span.end).replace(READING_SUFFIX, '');
    return { meaning: trimSeparators(gloss.slice(0, span.start) + textAfter), reading };
  }
  return null;
}

/**
 * Separates the reading of `hanzi` from its meaning in a gloss such as "(nǐ hǎo) hello" or
 * "(nǐ hǎo, hello)". Of Pinyin and Zhuyin together, the Zhuyin is returned.
 */
export function extractReading(gloss: string, hanzi: string): Gloss {
  if (gloss === '') return { meaning: '' };
  const headword = extractHeadword(hanzi);
  const unwrappedGloss = unwrapText(gloss);
  const first =
    findReading(gloss, headword) ??
    (unwrappedGloss === gloss ? null : findReading(unwrappedGloss, headword));
  if (!first) return { meaning: gloss };

  const second = containsZhuyin(gloss) ? findReading(first.meaning, headword) : null;
  if (!second) return first;
  return containsZhuyin(first.reading) ? { ...second, reading: first.reading } : second;
}
