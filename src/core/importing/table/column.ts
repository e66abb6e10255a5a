import { containsHan } from '../../zhuyin/han';
import { isMajority } from '../sampling';
import { extractHeadword } from '../text/headword';
import { findLabelRole } from './header';
import { getCell, type TextRecord } from './records';
import { type ColumnRole, isPunctuation } from './table';

export interface TableSample {
  readonly records: readonly TextRecord[];
  readonly delimiter: string;
  readonly header?: TextRecord;
  /** The columns that the file declares not to be content. */
  readonly metadataIndexes: readonly number[];
}

export interface Column {
  readonly index: number;
  /** The role that the file itself gives the column. */
  readonly label?: ColumnRole;
  /** One trimmed cell for each record of the sample. */
  readonly cells: readonly string[];
}

/** The number of cells that are looked up in the dictionary to classify a column. */
const MAX_LOOKUP_COUNT = 15;

/** Unquoted commas make some records wider than the table, so the median width counts. */
export function countColumns({ records, delimiter, header }: TableSample): number {
  const widths = records.map(({ length }) => length).sort((left, right) => left - right);
  if (!isPunctuation(delimiter)) return Math.max(header?.length ?? 0, ...widths);
  return header?.length ?? widths[Math.floor((widths.length - 1) / 2)] ?? 0;
}

export function listColumns(sample: TableSample): Column[] {
  const { records, header = [], metadataIndexes } = sample;
  return Array.from({ length: countColumns(sample) }, (_, index) => ({
    index,
    label: metadataIndexes.includes(index) ? 'skip' : findLabelRole(getCell(header, index)),
    cells: records.map((record) => getCell(record, index)),
  }));
}

export function hasMostly({ cells }: Column, predicate: (cell: string) => boolean): boolean {
  return isMajority(cells.filter(Boolean), predicate);
}

export function countDistinct({ cells }: Column): number {
  return new Set(cells.filter(Boolean)).size;
}

/** Returns the fraction of the first filled cells that satisfy `predicate` with their row's word. */
export function getMatchRatio(
  column: Column,
  wordColumn: Column,
  predicate: (cell: string, word: string) => boolean,
): number {
  const results = column.cells
    .map((cell, rowIndex) => ({ cell, word: getCell(wordColumn.cells, rowIndex) }))
    .filter(({ cell, word }) => cell !== '' && containsHan(word))
    .slice(0, MAX_LOOKUP_COUNT)
    .map(({ cell, word }) => predicate(cell, extractHeadword(word)));
  return results.filter(Boolean).length / Math.max(1, results.length);
}
