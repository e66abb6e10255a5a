import type { Dictionary } from '../../dictionary/dictionary';
import { containsHan } from '../../zhuyin/han';
import type { ImportRow } from '../importRow';
import { extractReading } from '../reading/extractReading';
import { DISTINCTIVE_READING_MARK, isReadingOf } from '../reading/isReadingOf';
import { extractHeadword } from '../text/headword';
import { unwrapText } from '../text/punctuation';
import { splitEntry } from '../text/splitEntry';
import { getCell, joinFilledCells, type TextRecord } from './records';
import { type ColumnRole, isPunctuation, type Table } from './table';

/** Returns the role of each cell. Surplus cells come from unquoted delimiters in the meaning. */
function listCellRoles(record: TextRecord, { roles, isConfirmed }: Table): ColumnRole[] {
  const hasMeaning = roles.includes('meaning');
  const start = hasMeaning ? roles.indexOf('meaning') : roles.length;
  const surplusRole: ColumnRole = hasMeaning || !isConfirmed ? 'meaning' : 'skip';
  const surplusRoles = record.slice(roles.length).map(() => surplusRole);
  return [...roles.slice(0, start), ...surplusRoles, ...roles.slice(start)];
}

/** Returns the fields of `record` as written, or null if its Chinese column has no Chinese. */
export function readTableRow(
  record: TextRecord,
  table: Table,
  { delimiter, dictionary }: { delimiter: string; dictionary: Dictionary },
): ImportRow | null {
  const cellRoles = listCellRoles(record, table);
  const isTypedText = isPunctuation(delimiter) && record.length !== table.header?.length;
  const joinCells = (...roles: ColumnRole[]) =>
    joinFilledCells(
      record.filter((_, index) => roles.includes(cellRoles[index] ?? 'skip')),
      isTypedText ? delimiter : '; ',
    );
  const chinese = joinCells('chinese') || getCell(record, table.otherScriptIndex ?? -1);
  if (!containsHan(chinese)) return null;

  // A typed row may omit its reading, so that its meaning starts in the reading's column.
  const readingCell = joinCells('reading');
  const isFullRow = record.length === table.roles.length && !record.at(-1)?.startsWith(' ');
  const isDeclared = table.isConfirmed === true || table.header !== undefined;
  const hasReading =
    (isFullRow && (isDeclared || joinCells('meaning') !== '')) ||
    DISTINCTIVE_READING_MARK.test(readingCell) ||
    isReadingOf(readingCell, extractHeadword(chinese), dictionary);
  const meaningCells = hasReading ? joinCells('meaning') : joinCells('reading', 'meaning');
  // The CSV parser does not recognize an opening quote after a space.
  const isQuoted = record.some((cell) => cell.startsWith(' "'));
  const meaning = isQuoted ? unwrapText(meaningCells) : meaningCells;

  const entry = splitEntry(chinese, { dictionary });
  // Beside a meaning, foreign words in the cell belong to the Chinese: 你好，Tom.
  const word =
    entry.reading !== undefined || meaning === '' ? entry : { hanzi: chinese, meaning: '' };
  const gloss = table.hasInlineReadings
    ? extractReading(meaning, word.hanzi, dictionary)
    : { meaning };
  return {
    hanzi: word.hanzi,
    meaning: `${word.meaning} ${gloss.meaning}`.trim(),
    reading: (hasReading && readingCell) || (gloss.reading ?? entry.reading),
  };
}
