/**
 * This header identifies an export, whose rows are imported verbatim. Zhuyin is last so that the
 * CR of a line ending never becomes part of a free-text cell.
 */
export const EXPORT_HEADER = ['Chinese', 'Meaning', 'Zhuyin (exact)'];

/**
 * Cells that are written with a leading apostrophe: those that a spreadsheet would evaluate (=1+1)
 * or reformat (007, 1/2), and those that start with an apostrophe, so that escaping is reversible.
 */
export const NEEDS_ESCAPE = /^(?:[=+\-@＝＋－＠'\s]|0\d|\d+[/:-]\d)/;

export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && NEEDS_ESCAPE.test(cell.slice(1)) ? cell.slice(1) : cell;
}
