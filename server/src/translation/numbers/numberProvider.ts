import type { Translation } from '../../../../src/core/api/translation';
import { parseEnglishTerm } from '../english/englishTerm';
import type { TranslationProvider } from '../translationProvider';
import { formatChineseNumber } from './chineseNumber';
import { parseCardinal, parseOrdinal } from './englishNumber';

/** These have several translations, which the glossary lists: 二 and 兩, 秒 and 第二. */
const AMBIGUOUS_HEADWORDS = ['two', 'second'];

function translateNumber(text: string): Translation | null {
  const { headword, marker } = parseEnglishTerm(text);
  if (marker === 'infinitive' || AMBIGUOUS_HEADWORDS.includes(headword)) return null;

  const cardinal = parseCardinal(headword);
  if (cardinal !== null) return { translatedText: formatChineseNumber(cardinal) };

  const ordinal = parseOrdinal(headword);
  if (ordinal === null) return null;
  const numeral = formatChineseNumber(ordinal);
  const isFraction = /^an? /i.test(text) && ordinal > 2;
  return { translatedText: isFraction ? `${numeral}分之一` : `第${numeral}` };
}

/** Translates English cardinal and ordinal numbers, in words or digits. */
export const numberProvider: TranslationProvider = {
  language: 'en',
  translate: ({ text }) => Promise.resolve(translateNumber(text)),
};
