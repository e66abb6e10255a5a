import type { Dictionary } from '../../dictionary/dictionary';
import { containsHan } from '../../zhuyin/han';
import { extractReading } from '../reading/extractReading';
import { isReadingOf, isSameWord } from '../reading/isReadingOf';
import { containsZhuyin, hasReadingMarks, parseSyllables } from '../reading/parseReading';
import { extractHeadword } from '../text/headword';
import {
  type Column,
  countDistinct,
  getMatchRatio,
  hasMostly,
  listColumns,
  type TableSample,
} from './column';
import { KANA } from './delimiter';
import { findMeaningColumns } from './meaningColumns';
import type { ColumnRole, Table } from './table';

function isReadingColumn(column: Column, word: Column, dictionary: Dictionary): boolean {
  // Without tone marks, a capitalized word is a name: 台灣,Taiwan.
  const isReading = (cell: string, headword: string) =>
    !/^[A-Z][a-z]*$/.test(cell) &&
    !!parseSyllables(cell) &&
    isReadingOf(cell, headword, dictionary);
  return column.label ? column.label === 'reading' : getMatchRatio(column, word, isReading) > 0.5;
}

/** Prefers a labelled column, then one that has a reading, then the first whose words vary. */
function findWordColumn(columns: readonly Column[], dictionary: Dictionary): Column | undefined {
  const isChinese = (cell: string) => containsHan(cell) && !KANA.test(cell);
  const candidates = columns.filter((column) => !column.label && hasMostly(column, isChinese));
  const minDistinctCount = Math.max(...candidates.map(countDistinct)) / 2;
  const hasReading = (word: Column) =>
    columns.some(({ index, cells }) => isReadingColumn({ index, cells }, word, dictionary));
  return (
    columns.find(({ label, cells }) => label === 'chinese' && cells.some(containsHan)) ??
    candidates.find(hasReading) ??
    candidates.find((column) => countDistinct(column) > minDistinctCount) ??
    columns.find(({ cells }) => cells.some(containsHan))
  );
}

/** If a column has the words in the other script, returns the Traditional one as `word`. */
function findScriptColumns(columns: readonly Column[], word: Column, dictionary: Dictionary) {
  const isAlternate = (cell: string, headword: string) =>
    containsHan(cell) && isSameWord(extractHeadword(cell), headword, dictionary);
  const alternate = columns.find(
    (column) =>
      column !== word &&
      (column.label ?? 'chinese') === 'chinese' &&
      getMatchRatio(column, word, isAlternate) > 0.85,
  );
  if (!alternate) return { word };
  const countSimplified = ({ cells }: Column) =>
    cells.filter((cell) => dictionary.detectScript(cell) === 'simplified').length;
  // By convention Simplified comes first, so the later column wins a tie.
  return countSimplified(alternate) <= countSimplified(word)
    ? { word: alternate, alternate: word }
    : { word, alternate };
}

/** Infers the role of each column from its label, its content and the dictionary. */
export function detectColumns(sample: TableSample, dictionary: Dictionary): Table {
  const { header } = sample;
  const allColumns = listColumns(sample);
  const columns = allColumns.filter(({ cells, label }) => label ?? cells.some(Boolean));
  const firstWord = findWordColumn(columns, dictionary);
  if (!firstWord) return { roles: ['chinese', 'meaning'], exampleCells: [], header };

  // In a pair, the other script and toneless Pinyin are meanings: 學校,学校 and 媽媽,mama.
  const isPair = !header && columns.length === 2;
  const { word, alternate } = findScriptColumns(isPair ? [] : columns, firstWord, dictionary);
  const readings = columns
    .filter((column) => !isPair || hasMostly(column, hasReadingMarks))
    .filter((column) => isReadingColumn(column, word, dictionary));
  const reading = readings.find(({ cells }) => cells.some(containsZhuyin)) ?? readings[0];
  const others = columns.filter((column) => ![word, alternate, ...readings].includes(column));
  const meanings =
    isPair && word === columns[0] ? others : findMeaningColumns(others, word, sample);

  const getRole = (column: Column): ColumnRole => {
    if (column === word) return 'chinese';
    if (column === reading) return 'reading';
    return meanings.includes(column) ? 'meaning' : 'skip';
  };
  const holdsReading = (cell: string, headword: string) =>
    extractReading(cell, headword, dictionary).reading !== undefined;
  return {
    header,
    roles: allColumns.map(getRole),
    exampleCells: allColumns.map(
      ({ index, cells }) => cells.find(Boolean) ?? header?.[index] ?? '',
    ),
    otherScriptIndex: alternate?.index,
    hasInlineReadings: meanings.some((column) => getMatchRatio(column, word, holdsReading) > 0.5),
  };
}
