import { containsHan } from '../../zhuyin/han';
import type { ImportSource } from '../importRow';
import { BRACKETED_TEXT, trimSeparators } from '../text/punctuation';
import { containsSentenceEnd } from '../text/sentences';
import { splitEntry } from '../text/splitEntry';
import { hasColumnLabels } from './header';
import {
  DELIMITERS,
  listFilledCells,
  readContentRecords,
  SAMPLE_SIZE,
  type TextRecord,
} from './records';

const SAMPLE_LENGTH = 32_768;
const KANA = /[ぁ-ゖァ-ヺ]/;

/** True for a Chinese word or sentence, with or without its reading and notes, but no meaning. */
export function isChineseCell(cell: string): boolean {
  if (!containsHan(cell) || KANA.test(cell)) return false;
  const text = cell.replace(BRACKETED_TEXT, '').trim();
  // After a separator, a bracket is the meaning and not a note: "本 - (for books)".
  return text.endsWith(trimSeparators(text)) && splitEntry(text).meaning === '';
}

function isThousandsGroup(cell: string, previousCell = ''): boolean {
  return /^\d{3}$/.test(cell) && /\d$/.test(previousCell);
}

/**
 * Decides whether the delimiters in `record` separate fields. They are punctuation in
 * "你好 - hello, hi" and in "你好,我是學生。".
 */
export function isTabular(record: TextRecord, delimiter: string, source: ImportSource): boolean {
  const cells = listFilledCells(record);
  if (cells.length < 2) return false;
  if (delimiter === '\t') return cells.some(containsHan);

  if (!cells.some(isChineseCell)) return false;
  const hasOtherField = cells.some(
    (cell, index) => !isChineseCell(cell) && !isThousandsGroup(cell, cells[index - 1]),
  );
  if (hasOtherField || delimiter === '|') return true;
  return source === 'file' && !cells.some(containsSentenceEnd);
}

/** Returns the delimiter that separates fields on the most lines at the start of `text`. */
export function detectDelimiter(text: string, source: ImportSource): string {
  const scores = DELIMITERS.map((delimiter) => {
    const records = readContentRecords(text.slice(0, SAMPLE_LENGTH), delimiter);
    return records
      .slice(0, SAMPLE_SIZE)
      .filter((record) => isTabular(record, delimiter, source) || hasColumnLabels(record)).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? DELIMITERS[0];
}
