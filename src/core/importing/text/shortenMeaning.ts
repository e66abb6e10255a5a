import { countCodePoints, MAX_MEANING_LENGTH } from '../../words/customItem';
import { collapseWhitespace } from './cleanText';
import { BRACKETED_TEXT, trimSeparators } from './punctuation';

/** A shorter prefix is usually only a label, such as "noun". */
const MIN_SHORTENED_LENGTH = 10;
/** Enough text to recognize a bracket or an example that starts just before the limit. */
const SEARCH_LENGTH = 3 * MAX_MEANING_LENGTH;

/** A usage example: Chinese, then a word with a Pinyin tone mark. */
const EXAMPLE_START = /\s\p{Script=Han}[^a-z]*\s[a-z]*[\u00c0-\u01dc]/giu;
/** The positions at which a meaning can end, in order of preference. */
const BOUNDARIES = [
  // Between senses: a semicolon, a line break, a sense number after the first, or a sentence end.
  /[;；\n]|\s(?:[2-9]|1\d)[.)]?\s|\s\/|(?<=[。！？])|(?<=[a-z]{4}[.!?])\s/g,
  /[,，、/]/g,
  /\s/g,
];

function findCutIndex(text: string): number {
  const maxIndex = Array.from(text).slice(0, MAX_MEANING_LENGTH).join('').length;
  const maskedText = text.replace(BRACKETED_TEXT, (note) => '_'.repeat(note.length));
  const listIndexes = (pattern: RegExp) =>
    Array.from(maskedText.matchAll(pattern), ({ index }) => index).filter(
      (index) => index >= MIN_SHORTENED_LENGTH && index <= maxIndex,
    );
  const cutIndexes = [
    listIndexes(EXAMPLE_START)[0],
    ...BOUNDARIES.map((boundary) => listIndexes(boundary).at(-1)),
  ];
  return cutIndexes.find((index) => index !== undefined) ?? maxIndex;
}

/**
 * Returns `meaning` on one line. Over `MAX_MEANING_LENGTH`, it is cut before its first usage
 * example, or else after the last sense that fits.
 */
export function shortenMeaning(meaning: string): string {
  const singleLine = collapseWhitespace(meaning);
  if (countCodePoints(singleLine) <= MAX_MEANING_LENGTH) return singleLine;

  const lines = meaning.split('\n').map(collapseWhitespace).filter(Boolean);
  const text = lines.join('\n').slice(0, SEARCH_LENGTH);
  return collapseWhitespace(trimSeparators(text.slice(0, findCutIndex(text))));
}
