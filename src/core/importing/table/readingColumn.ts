import { hasReadingMarks, parseReading, parseSyllables } from '../reading/parseReading';
import { countHeadwordSyllables } from '../text/headword';
import { type Column, getMatchRatio, isForeignColumn, type Sample } from './column';
import { isDescriptive } from './meaningColumn';
import { getCell } from './records';

/** English such as "you", "change" and "Taiwan" is also toneless Pinyin, so that needs evidence. */
function canBeTonelessPinyin(column: Column, { columns, delimiter }: Sample): boolean {
  const hasOtherMeaning = columns.some(
    (other) =>
      other !== column &&
      isForeignColumn(other) &&
      getMatchRatio(other, hasReadingMarks) < 0.5 &&
      getMatchRatio(other, isDescriptive) >= 0.5,
  );
  if (column.role !== undefined || !hasOtherMeaning) return false;
  // The next column may be only the rest of a meaning with an unquoted comma: "他,he, him".
  const longWords = column.cells.filter(
    (cell) => /^[a-z]/.test(cell) && (parseSyllables(cell)?.length ?? 0) > 1,
  );
  return (
    !',;'.includes(delimiter) ||
    longWords.length > 1 ||
    longWords.some((cell) => cell.includes(' '))
  );
}

export function isReadingColumn(column: Column, wordColumn: Column, sample: Sample): boolean {
  if (column === wordColumn) return false;
  if (column.role === 'reading') return true;
  const readingRatio = getMatchRatio(
    column,
    (cell, rowIndex) =>
      parseSyllables(cell) !== null &&
      parseReading(cell, countHeadwordSyllables(getCell(wordColumn.cells, rowIndex))) !== null,
  );
  if (getMatchRatio(column, hasReadingMarks) >= 0.5) return readingRatio >= 0.5;
  return readingRatio > 0.8 && canBeTonelessPinyin(column, sample);
}
