import { startsWithHan } from '../../zhuyin/han';
import { endsWithSentenceEnd } from '../text/sentences';
import { type Column, countColumns, countDistinct, hasMostly, type TableSample } from './column';
import { isPunctuation } from './table';

/** With fewer words, repeated values do not show that a column holds categories. */
const MIN_CATEGORY_SAMPLE_SIZE = 5;

const PART_OF_SPEECH =
  /^(?:n|v[aips]{0,2}t?|vaux|m|mw|adj|adv|attr|pred|sep|conj|det|prep|pron|ptc|num|noun|verb|adjective|adverb|pronoun|particle|phrase|interjection|(?:[名動动副量代介助連连數数]|形容)[詞词]?)$/i;
/** An identifier (BR13), a numbered tag, a file name, a URL or JSON. */
const CODE =
  /^(?:[!-~]*(?:[\d_]|[.:][\w/])[!-~]*|(?:lesson|unit|chapter|level|book|hsk) \d+)$|^[[{]+"/i;
/** May continue a meaning, as in "一千,1,000". A date does not match. */
const NUMBER_OR_SYMBOL = /^[^\p{L}/-]+$/u;

function isDescriptive(cell: string): boolean {
  const words = cell.match(/\p{L}+/gu) ?? [];
  return !CODE.test(cell) && !words.every((word) => PART_OF_SPEECH.test(word));
}

/** False for numbers, codes and parts of speech, and for topics, which repeat while words vary. */
function canBeMeaning(column: Column, word: Column): boolean {
  const wordCount = new Set(word.cells.filter((_, rowIndex) => column.cells[rowIndex])).size;
  const isTopic = wordCount >= MIN_CATEGORY_SAMPLE_SIZE && countDistinct(column) <= wordCount / 2;
  return column.label !== 'skip' && !isTopic && hasMostly(column, isDescriptive);
}

/** Selects among the `columns` that hold neither the word nor its reading. */
export function findMeaningColumns(columns: Column[], word: Column, sample: TableSample): Column[] {
  const { records, delimiter, header } = sample;
  const following = columns.filter(({ index }) => index > word.index);
  const width = countColumns(sample);
  const isTyped = !header && isPunctuation(delimiter);
  // Programs write equal widths and, unlike "大,big, large", no space after a delimiter.
  const isAfterTypedComma = (cell = '') => isTyped && cell.startsWith(' ');
  const isGrid = records.every(
    (cells) => cells.length === width && !isAfterTypedComma(cells.at(-1)),
  );
  const isOtherField = (column: Column) =>
    (column !== following[0] && hasMostly(column, endsWithSentenceEnd)) ||
    column.cells.some((cell) => cell.includes(delimiter)) ||
    !(canBeMeaning(column, word) || hasMostly(column, (cell) => NUMBER_OR_SYMBOL.test(cell)));
  const hasReadingOrLeadingColumn = following.length < width - 1;
  const hasFieldBesideMeaning =
    following.some(isOtherField) && following.some((column) => canBeMeaning(column, word));
  const tableIndicators = [isGrid, hasReadingOrLeadingColumn, hasFieldBesideMeaning];
  const isTable = tableIndicators.filter(Boolean).length >= 2;
  // In the specified format, all that follows the word is its meaning.
  if (isTyped && !isTable && following.length > 0) return following;

  const labelled = columns.filter(({ label }) => label === 'meaning');
  const unlabelled = [...following, ...columns].filter((column) => canBeMeaning(column, word));
  const candidates = labelled.length > 0 ? labelled : unlabelled;
  const best = candidates.find((column) => !hasMostly(column, startsWithHan)) ?? candidates[0];
  // A meaning continues after a typed ", ", and one aligned with tabs starts in varying columns.
  const continuesBest = ({ index, cells }: Column) =>
    cells.every(
      (cell, row) => !cell || !best?.cells[row] || isAfterTypedComma(records[row]?.[index]),
    );
  return candidates.filter((column) => column === best || continuesBest(column));
}
