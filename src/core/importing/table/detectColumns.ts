import { MAX_HANZI_LENGTH } from '../../words/customItem';
import { containsHan, extractHanCharacters } from '../../zhuyin/han';
import { containsZhuyin } from '../reading/parseReading';
import { countHeadwordSyllables } from '../text/headword';
import {
  type CellPredicate,
  type Column,
  countDistinct,
  filterByScore,
  getMatchRatio,
  isForeignColumn,
  type Sample,
} from './column';
import { isChineseCell } from './delimiter';
import { findColumnRole } from './header';
import { findMeaningColumn } from './meaningColumn';
import { isReadingColumn } from './readingColumn';
import { getCell, type TextRecord } from './records';

/** The index of the column that holds each field. */
export interface ColumnLayout {
  readonly word: number;
  readonly alternateWord?: number;
  readonly reading?: number;
  readonly meaning?: number;
}

export interface TableFormat {
  readonly delimiter: string;
  /** The number of cells in the header or in nearly every record. Undefined if it varies. */
  readonly width?: number;
}

const MAX_COLUMN_COUNT = 64;

/** Prefers a labelled column, then one that has a reading, then the first with varied Chinese. */
function findWordColumn(sample: Sample): Column | undefined {
  const { columns } = sample;
  const chineseColumns = columns.filter(
    (column) => column.role !== 'reading' && getMatchRatio(column, containsHan) >= 0.5,
  );
  const labelledColumn =
    chineseColumns.find(({ role, cells }) => role === 'traditional' && cells.every(Boolean)) ??
    chineseColumns.find(({ role }) => role === 'word');
  if (labelledColumn) return labelledColumn;

  const variedColumns = filterByScore(chineseColumns, ({ cells }) =>
    countDistinct(cells.filter(isChineseCell)),
  );
  const hasReading = (wordColumn: Column) =>
    columns.some((column) => isReadingColumn(column, wordColumn, sample));
  return variedColumns.find(hasReading) ?? variedColumns[0] ?? chineseColumns[0];
}

/** The same words in the other script have equal lengths, and usually some equal characters. */
function isAlternateColumn(column: Column, wordColumn: Column, { columns }: Sample): boolean {
  if (column.role === 'traditional') return true;
  if (column.role === 'meaning' || column.role === 'other') return false;
  const hasEqualLength: CellPredicate = (cell, rowIndex) =>
    isChineseCell(cell) &&
    countHeadwordSyllables(cell) === countHeadwordSyllables(getCell(wordColumn.cells, rowIndex));
  const sharesCharacter: CellPredicate = (cell, rowIndex) =>
    extractHanCharacters(cell.slice(0, MAX_HANZI_LENGTH)).some((character) =>
      getCell(wordColumn.cells, rowIndex).includes(character),
    );
  return (
    getMatchRatio(column, hasEqualLength) > 0.9 &&
    (columns.some(isForeignColumn) || getMatchRatio(column, sharesCharacter) >= 0.5)
  );
}

/** Infers the layout from the content of `records` and any labels. Returns null without Chinese. */
export function detectColumns(
  records: readonly TextRecord[],
  header: TextRecord,
  { delimiter, width }: TableFormat,
): ColumnLayout | null {
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.max(0, ...records.map(({ length }) => length)),
  );
  const columns = Array.from({ length: columnCount }, (_, index): Column => ({
    index,
    role: findColumnRole(getCell(header, index)),
    cells: records.map((record) => getCell(record, index)),
  })).filter(({ cells }) => cells.some(Boolean));

  const sample = { columns, delimiter };
  const wordColumn = findWordColumn(sample);
  if (!wordColumn) return null;
  const readingColumns = columns.filter((column) => isReadingColumn(column, wordColumn, sample));
  const otherColumns = columns.filter(
    (column) => column !== wordColumn && !readingColumns.includes(column),
  );
  const alternateColumn = otherColumns.find((column) =>
    isAlternateColumn(column, wordColumn, sample),
  );
  const isRagged = width === undefined && delimiter !== '\t';
  const meaningColumn = findMeaningColumn(
    otherColumns.filter((column) => column !== alternateColumn),
    wordColumn,
    isRagged,
  );
  const zhuyinColumn = readingColumns.find(({ cells }) => cells.some(containsZhuyin));
  return {
    word: wordColumn.index,
    alternateWord: alternateColumn?.index,
    reading: (zhuyinColumn ?? readingColumns[0])?.index,
    meaning: meaningColumn?.index,
  };
}
