import { maxBy } from 'es-toolkit/array/maxBy';

import type { Dictionary } from '../../dictionary/dictionary';
import type { ImportSource } from '../importRow';
import { isMajority } from '../sampling';
import { containsSentenceEnd } from '../text/sentences';
import { isPunctuation } from './table';

export const KANA = /[ぁ-ゖァ-ヺ]/;
/** A tab between two cells, or else the first delimiter that touches Chinese. */
const DELIMITER_PATTERNS = [
  /\S *(\t)\s*\S/,
  /(?:[\p{Script=Han}。！？][!?]*|[)）\]])[" ]*([,;|])|([,;|])[" ]*\p{Script=Han}/u,
  /([,;|])\S/,
];
/** The Chinese has its gloss before any delimiter, as in "貓 - cat,kitten" or "貓 cat, 狗 dog". */
const NOTE =
  /^[^,;]*\p{Script=Han}[^,;]*(?:\t| [-–—=] \P{Script=Han}|\p{Ll}\)?[,;] \p{Script=Han})/u;
/** A delimiter with Chinese on both sides, or the only one in a Chinese sentence. */
const CLAUSE_DELIMITER =
  /^[^,;]*(?:\p{Script=Han}[\w ]*[,;] ?\p{Script=Han}|[^,;。！？.!?」][,;][^,;]*\p{Script=Han}[。！？])/u;

function findDelimiter(line: string): string | undefined {
  const match = DELIMITER_PATTERNS.map((pattern) => pattern.exec(line)).find(Boolean);
  return match?.[1] ?? match?.[2];
}

/** Returns the comma, unless another delimiter separates fields on more of `lines`. */
export function detectDelimiter(lines: readonly string[]): string {
  const votes = lines.map(findDelimiter);
  const countVotes = (delimiter: string) => votes.filter((vote) => vote === delimiter).length;
  const delimiter = maxBy([',', '\t', ';', '|'], countVotes);
  // Meanings are full of semicolons.
  return delimiter === ';' && countVotes(';') < lines.length / 2 ? ',' : delimiter;
}

/** False if `delimiter` is only punctuation in `line`, as in "你好 hello, hi". */
export function hasFields(line: string, delimiter: string): boolean {
  return !isPunctuation(delimiter) || (findDelimiter(line) !== undefined && !NOTE.test(line));
}

/** True if the commas of `lines` are those of Chinese sentences, as in "你好,我是學生。". */
export function isProse(lines: readonly string[], source: ImportSource, dictionary: Dictionary) {
  const startsWithWord = (line: string) => !!dictionary.findMeaning(line.replace(/[,;].*/, ''));
  const isGlossary = source === 'file' && lines.length > 1 && isMajority(lines, startsWithWord);
  const isSentence = (line: string) => CLAUSE_DELIMITER.test(line) && containsSentenceEnd(line);
  return !isGlossary && !KANA.test(lines.join()) && isMajority(lines, isSentence);
}
