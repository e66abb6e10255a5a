import type { Dictionary } from '../../dictionary/dictionary';
import { extractHanCharacters } from '../../zhuyin/han';
import { getTone, NEUTRAL_TONE, removeTone } from '../../zhuyin/syllable';
import { hasReadingMarks, parseReading } from './parseReading';

/** Zhuyin, a macron, a caron or a tone number. Many languages have acute and grave accents. */
export const DISTINCTIVE_READING_MARK = /[ㄅ-ㄩāēīōūǖǎěǐǒǔǚĀĒŌǍĚǑ]|[a-z]{2}[1-4]/;

/**
 * True if `text` is Pinyin or Zhuyin for `hanzi` by the dictionary: yú for 魚, but not cá. With tone
 * marks, half of the syllables may differ, because a list may follow the mainland's standard.
 */
export function isReadingOf(text: string, hanzi: string, dictionary: Dictionary): boolean {
  const syllables = parseReading(text, extractHanCharacters(hanzi).length);
  if (!syllables) return false;

  // A Simplified character may stand for several Traditional ones: 干 is also 乾 and 幹.
  const forms = [hanzi, dictionary.convertFromSimplified(hanzi, syllables)].map(
    extractHanCharacters,
  );
  const readings = syllables.map((_, index) =>
    forms
      .flatMap((characters) => dictionary.listReadingOptions(characters[index] ?? ''))
      .map(({ reading }) => reading),
  );
  const matchCount = syllables.filter((syllable, index) =>
    readings[index]?.map(removeTone).includes(removeTone(syllable)),
  ).length;
  if (!hasReadingMarks(text)) return matchCount === syllables.length;

  const hasMatchingTone = syllables.some(
    (syllable, index) =>
      (getTone(syllable) !== NEUTRAL_TONE || syllables.length === 1) &&
      readings[index]?.includes(syllable),
  );
  return (
    matchCount >= syllables.length / 2 && (hasMatchingTone || DISTINCTIVE_READING_MARK.test(text))
  );
}

/** True for one word in two scripts, such as 学习 and 學習, which have the same syllables. */
export function isSameWord(left: string, right: string, dictionary: Dictionary): boolean {
  const spellWord = (word: string) =>
    dictionary.getReadings(dictionary.convertFromSimplified(word)).map(removeTone).join();
  return left.length === right.length && (left === right || spellWord(left) === spellWord(right));
}
