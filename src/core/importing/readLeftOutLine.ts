import type { Dictionary } from '../dictionary/dictionary';
import { containsHan } from '../zhuyin/han';
import type { ImportRow, LeftOutLine } from './importRow';
import { collapseWhitespace } from './text/cleanText';
import { splitEntry } from './text/splitEntry';

/** Reads a line that the learner adds after all. Text without Chinese becomes the meaning. */
export function readLeftOutLine({ text }: LeftOutLine, dictionary: Dictionary): ImportRow {
  const cells = text
    .replace(/^(?:\/\/|#+)/, '')
    .split(/[\t,;|]/)
    .map(collapseWhitespace);
  const chineseIndex = cells.findIndex(containsHan);
  if (chineseIndex < 0) return { hanzi: '', meaning: collapseWhitespace(text) };
  const row = splitEntry(cells[chineseIndex] ?? '', { dictionary });
  const otherCells = cells.filter((_, index) => index !== chineseIndex);
  return { ...row, meaning: [row.meaning, ...otherCells].filter(Boolean).join(', ') };
}
