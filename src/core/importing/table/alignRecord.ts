import { hasReadingMarks, parseReading } from '../reading/parseReading';
import { countHeadwordSyllables } from '../text/headword';
import { removeListMarker } from '../text/listStructure';
import type { ColumnLayout, TableFormat } from './detectColumns';
import { getCell, joinFilledCells, listFilledCells, type TextRecord } from './records';

interface Table extends TableFormat {
  readonly columns: ColumnLayout;
}

/** Fewer records may have equal widths by chance. */
const MIN_UNIFORM_RECORD_COUNT = 3;

/** Programs write no space after a delimiter, so the last comma of "大,big, large" is text. */
function followsPunctuation(cell = ''): boolean {
  return cell.startsWith(' ');
}

export function findUniformWidth(records: readonly TextRecord[]): number | undefined {
  const widths = records.map(({ length }) => length).sort((left, right) => left - right);
  const medianWidth = widths[Math.floor(widths.length / 2)];
  const uniformCount = records.filter(
    (record) => record.length === medianWidth && !followsPunctuation(record.at(-1)),
  ).length;
  return uniformCount >= Math.max(MIN_UNIFORM_RECORD_COUNT, 0.8 * records.length)
    ? medianWidth
    : undefined;
}

/** Removes the empty cells that come from aligning a meaning with several tabs. */
function removeAlignmentCells(record: TextRecord, { columns, width = 0 }: Table): TextRecord {
  const { meaning } = columns;
  if (meaning === undefined || record.length <= width) return record;
  const isAligned =
    meaning > columns.word && listFilledCells(record.slice(meaning, -1)).length === 0;
  return isAligned ? [...record.slice(0, meaning), ...record.slice(meaning).slice(-1)] : record;
}

function hasReadingCell(record: TextRecord, { word, reading }: ColumnLayout): boolean {
  const cell = getCell(record, reading);
  if (cell === '' || hasReadingMarks(cell)) return true;
  return parseReading(cell, countHeadwordSyllables(getCell(record, word))) !== null;
}

/** Inserts an empty reading into a record whose meaning directly follows its word. */
function insertOmittedReading(record: TextRecord, { columns, width }: Table): TextRecord {
  const { reading, meaning = 0 } = columns;
  if (reading === undefined || meaning < reading) return record;
  const isComplete = record.length === width && !followsPunctuation(record.at(-1));
  if (isComplete || hasReadingCell(record, columns)) return record;
  return [...record.slice(0, reading), '', ...record.slice(reading)];
}

/** Joins the cells into which unquoted delimiters split the meaning. */
function joinMeaningCells(record: TextRecord, { delimiter, columns, width }: Table): TextRecord {
  const { meaning: start, word, alternateWord = 0, reading = 0 } = columns;
  if (start === undefined || delimiter === '\t') return record;

  const laterFields = [word, alternateWord].filter((index) => index > start);
  if (reading > start && hasReadingCell(record, columns)) laterFields.push(reading);
  const end =
    width === undefined
      ? Math.min(record.length, ...laterFields)
      : start + 1 + Math.max(0, record.length - width);
  const meaning = joinFilledCells(record.slice(start, end), delimiter)
    // The CSV parser does not recognize an opening quote after a space.
    .replace(/^ +"([^"]*)" *$/, '$1');
  // The columns of a ragged table were detected in split records, so later cells must not shift.
  return [
    ...record.slice(0, start),
    meaning,
    ...record.slice(width === undefined ? start + 1 : end),
  ];
}

/** Moves the fields of a typed record into the columns of `table`. */
export function alignRecord([firstCell = '', ...otherCells]: TextRecord, table: Table): TextRecord {
  const record = [removeListMarker(firstCell.trimStart()), ...otherCells];
  return joinMeaningCells(insertOmittedReading(removeAlignmentCells(record, table), table), table);
}
