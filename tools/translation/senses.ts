import {
  type EnglishTerm,
  parseEnglishTerm,
} from '../../server/src/translation/english/englishTerm';
import { type CedictRow, readCedictRows } from '../dictionary/sources/cedict';

export interface TranslationEntry extends Omit<CedictRow, 'definitions'> {
  /** The definitions, without editorial notes. */
  readonly senses: readonly string[];
}

/** Matches a sense that is a note about the entry and not a translation of it. */
const EDITORIAL_NOTE =
  /^(\(.*?\) )?(see |used in |also written|same as |surname [A-Z]|abbr\. (for|to) \p{Script=Han}|classifier |\w+ pr\. |(\w+ )?variant of )/u;
const TYPEABLE_WORD = /^[\p{Script=Han}，]+$/u;
const INNERMOST_PARENTHESES = /\([^()]*\)/g;
const CROSS_REFERENCE = /, (abbr\.|also |same as ).*/;
/** Matches a place name and its description, as in "London, capital of United Kingdom". */
const DESCRIBED_PLACE =
  /^([A-Z][\w' -]*), (?:[a-z-]+ ){0,4}(?:capital|city|country|municipality|region|state)\b.*/;
const PLAIN_HEADWORD = /^[a-z0-9]+( [a-z0-9]+){0,6}$/;

/** Returns, in file order, the entries that can be typed in Zhuyin. */
export function readTranslationEntries(): TranslationEntry[] {
  return readCedictRows()
    .filter(({ traditional }) => TYPEABLE_WORD.test(traditional))
    .map(({ definitions, ...row }) => ({
      ...row,
      senses: definitions.filter((definition) => !EDITORIAL_NOTE.test(definition)),
    }));
}

/** Returns the whole glosses of `sense`: "(Tw) scooter; motorcycle" has two. */
export function listGlosses(sense: string): EnglishTerm[] {
  // Parentheses nest at most two deep.
  return sense
    .replace(INNERMOST_PARENTHESES, '')
    .replace(INNERMOST_PARENTHESES, '')
    .replace(CROSS_REFERENCE, '')
    .replace(DESCRIBED_PLACE, '$1')
    .split('; ')
    .map(parseEnglishTerm)
    .filter(({ headword }) => PLAIN_HEADWORD.test(headword));
}

/** Removes classifiers, Pinyin and Simplified forms from `sense`, for display to a learner. */
export function formatSense(sense: string): string {
  return sense
    .replace(/ ?\((CL:|Taiwan pr\.|also pr\.)[^()]*\)/g, '')
    .replace(/\|\p{Script=Han}+|\[[^\]]*\]/gu, '')
    .replaceAll('(Tw)', '(Taiwan)')
    .trim();
}
