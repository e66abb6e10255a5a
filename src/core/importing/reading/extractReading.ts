import type { Dictionary } from '../../dictionary/dictionary';
import { containsHan, extractHanCharacters } from '../../zhuyin/han';
import { extractHeadword } from '../text/headword';
import { trimSeparators, unwrapText } from '../text/punctuation';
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

/** What may be attached to a reading: end punctuation, "(zi)", or variants such as "/bà". */
const READING_SUFFIX = /^(?:[.!?]+|\(\p{L}{1,6}\d?\)|\/[\p{L}\d/]+(?=\s))/u;

/** Returns the first `words` that are Pinyin or Zhuyin, up to one syllable a Han character. */
function takeSyllableWords(words: readonly RegExpExecArray[], headword: string) {
  let remainingCount = extractHanCharacters(headword).length;
  const end = words.findIndex(([word]) => {
    // The reading of SIM 卡 is written "SIM kǎ".
    const syllables = headword.includes(word) ? [] : parseSyllables(word);
    if (!syllables || remainingCount <= 0) return true;
    remainingCount -= syllables.length;
    return false;
  });
  return end < 0 ? [...words] : words.slice(0, end);
}

function isReading(text: string, headword: string, dictionary: Dictionary): boolean {
  const syllables = parseSyllables(text) ?? [];
  // Zhuyin may annotate only part of a word, as in 名字(˙ㄗ), and Pinyin may be mainland: 垃圾 lājī.
  const isCertain = containsZhuyin(text)
    ? /[ㄚ-ㄩ˙]/.test(text)
    : syllables.length > 1 && DISTINCTIVE_READING_MARK.test(text);
  if (isCertain) return true;
  // Toneless text may be a meaning (Taiwan, mama), unless it is spaced out or reads a particle.
  const isPlausible =
    hasReadingMarks(text) ||
    /^[a-zü]+ [a-zü ]+$/.test(text) ||
    dictionary.listReadingOptions(headword).some(({ reading }) => reading === syllables[0]);
  return isPlausible && isReadingOf(text, headword, dictionary);
}

/**
 * Takes the reading of `hanzi` from either end of a gloss such as "(nǐ hǎo) hello". Of Pinyin and
 * Zhuyin together, the Zhuyin is returned.
 */
export function extractReading(gloss: string, hanzi: string, dictionary: Dictionary): Gloss {
  const headword = extractHeadword(hanzi);
  const words = [...gloss.slice(0, MAX_READING_LENGTH).matchAll(READING_WORD)];
  const spans = [takeSyllableWords(words, headword)];
  // After Chinese, trailing Pinyin belongs to a usage example.
  if (!containsHan(gloss)) spans.push(takeSyllableWords(words.reverse(), headword).reverse());

  for (const span of spans) {
    const [first, last] = [span[0], span.at(-1)];
    const reading = span.flatMap(([word]) => (headword.includes(word) ? [] : word)).join(' ');
    if (!first || !last || !isReading(reading, headword, dictionary)) continue;
    const textAfter = gloss.slice(last.index + last[0].length).replace(READING_SUFFIX, '');
    const rest = (gloss.slice(0, first.index) + textAfter).replace(/[(（[【][)）\]】]/, '');
    const meaning = trimSeparators(unwrapText(gloss) === gloss ? rest : unwrapText(rest));
    if (!containsZhuyin(gloss)) return { meaning, reading };
    const other = extractReading(meaning, hanzi, dictionary);
    return { ...other, reading: containsZhuyin(reading) ? reading : (other.reading ?? reading) };
  }
  return { meaning: gloss };
}
