import { validateItem } from '../words/customItem';
import type { ImportRow } from './importRow';

/**
 * This header identifies an export, whose rows are imported verbatim. Zhuyin is last so that the
 * CR of a line ending never becomes part of a free-text cell.
 */
export const EXPORT_HEADER = ['Chinese', 'Meaning', 'Zhuyin (exact)'];

/** Returns the delimiter of an export, also one that a spreadsheet has saved, or else undefined. */
export function findExportDelimiter(text: string): string | undefined {
  const header = text.split(/[\r\n]/).find((line) => /zhuyin[\s_(（]*exact/i.test(line));
  return header?.match(/[\t,;|]/)?.[0];
}

/**
 * Cells that are written with a leading apostrophe: those that a spreadsheet would evaluate (=1+1)
 * or reformat (007, 1/2), and those that start with an apostrophe, so that escaping is reversible.
 */
export const NEEDS_ESCAPE = /^(?:[=+\-@＝＋－＠'\s]|0\d|\d+[/:-]\d)/;

export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && NEEDS_ESCAPE.test(cell.slice(1)) ? cell.slice(1) : cell;
}

/** Returns the item of an exported record, or null if the learner has added or invalidated it. */
export function readExportedRow(cells: readonly string[]): ImportRow | null {
  // An export escapes leading white space, so any that is left is padding.
  const [hanzi = '', meaning = '', reading = ''] = cells.map((cell) =>
    unescapeCell(cell.trimStart()),
  );
  const zhuyin = reading.trim().split(' ');
  return validateItem({ hanzi, meaning, zhuyin }) ? null : { hanzi, meaning, exactZhuyin: zhuyin };
}
