import type { TextRecord } from './records';

export const COLUMN_ROLES = ['chinese', 'reading', 'meaning', 'skip'] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export interface Table {
  /** The role of each column. One is the Chinese, and the cells of several meanings are joined. */
  readonly roles: readonly ColumnRole[];
  /** One cell of each column, by which the learner recognizes it. Empty if no line has columns. */
  readonly exampleCells: readonly string[];
  readonly header?: TextRecord;
  /** The column with the words in Simplified, which stands in where the Chinese column is empty. */
  readonly otherScriptIndex?: number;
  /** True if the learner chose the roles, which then apply to every record with several cells. */
  readonly isConfirmed?: boolean;
  /** True if the meanings hold the readings too, as in Quizlet's "(māo) cat". */
  readonly hasInlineReadings?: boolean;
}

/** True for a delimiter that people also type as punctuation. */
export function isPunctuation(delimiter: string): boolean {
  return delimiter === ',' || delimiter === ';';
}

/** Gives a column `role`. The column that was the Chinese or the reading takes its old role. */
export function assignColumnRole(
  roles: readonly ColumnRole[],
  columnIndex: number,
  role: ColumnRole,
): ColumnRole[] {
  const isExclusive = role === 'chinese' || role === 'reading';
  return roles.map((currentRole, index) => {
    if (index === columnIndex) return role;
    return isExclusive && currentRole === role ? (roles[columnIndex] ?? 'skip') : currentRole;
  });
}
