import { isChineseCell } from './delimiter';
import type { ColumnRole } from './header';

export interface Column {
  readonly index: number;
  readonly role?: ColumnRole;
  /** One trimmed cell for each record. */
  readonly cells: readonly string[];
}

export interface Sample {
  readonly columns: readonly Column[];
  readonly delimiter: string;
}

export type CellPredicate = (cell: string, rowIndex: number) => boolean;

/** Returns the fraction of the filled cells that satisfy `predicate`. */
export function getMatchRatio({ cells }: Column, predicate: CellPredicate): number {
  const matchCount = cells.filter((cell, rowIndex) => cell && predicate(cell, rowIndex)).length;
  return matchCount / Math.max(1, cells.filter(Boolean).length);
}

export function countDistinct(cells: readonly string[]): number {
  return new Set(cells.filter(Boolean)).size;
}

/** Returns the columns, in order, whose score is more than half of the best. */
export function filterByScore(
  columns: readonly Column[],
  getScore: (column: Column) => number,
): Column[] {
  const scores = columns.map(getScore);
  const threshold = Math.max(...scores) / 2;
  return columns.filter((_, index) => (scores[index] ?? 0) > threshold);
}

export function isForeignColumn(column: Column): boolean {
  return getMatchRatio(column, isChineseCell) < 0.5;
}
