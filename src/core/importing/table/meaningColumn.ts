import {
  type Column,
  countDistinct,
  filterByScore,
  getMatchRatio,
  isForeignColumn,
} from './column';
import { NUMBERED_TAG } from './header';

/** With fewer cells, repeated values do not show that a column holds categories. */
const MIN_CATEGORY_SAMPLE_SIZE = 5;

const PART_OF_SPEECH =
  /^(?:n|v[aips]{0,2}t?|vaux|m|mw|adj|adv|attr|pred|sep|conj|det|prep|pron|ptc|num|noun|verb|adjective|adverb|pronoun|particle|phrase|interjection|(?:[名動动副量代介助連连數数]|形容)[詞词]?)$/i;
const JSON_START = /^[[{]+"/;
/** A word of letters alone, unlike an identifier (BR13), a file name or a URL. */
const PLAIN_WORD = /(?:^|[\s(（])[-'"]?\p{L}[\p{L}\p{M}]*(?![\p{L}\p{M}\d_]|[.:][\w/]|-\d)/u;

function isPartOfSpeech(cell: string): boolean {
  return cell.match(/\p{L}+/gu)?.every((word) => PART_OF_SPEECH.test(word)) ?? false;
}

export function isDescriptive(cell: string): boolean {
  return (
    PLAIN_WORD.test(cell) &&
    !isPartOfSpeech(cell) &&
    !NUMBERED_TAG.test(cell) &&
    !JSON_START.test(cell)
  );
}

/** A topic, a level or a yes/no column has far fewer values than the words beside it. */
function isCategoryColumn({ cells }: Column, wordColumn: Column): boolean {
  const wordCount = countDistinct(wordColumn.cells.filter((_, rowIndex) => cells[rowIndex]));
  return wordCount >= MIN_CATEGORY_SAMPLE_SIZE && countDistinct(cells) <= wordCount / 2;
}

/** Prefers a labelled column, then descriptive text: not Chinese if possible, and after the word. */
export function findMeaningColumn(
  columns: readonly Column[],
  wordColumn: Column,
  isRagged: boolean,
): Column | undefined {
  const labelledColumns = columns.filter(({ role }) => role === 'meaning');
  if (labelledColumns.length > 0)
    return labelledColumns.find(isForeignColumn) ?? labelledColumns[0];

  const candidates = columns.filter(({ role }) => role !== 'other');
  const columnsAfter = candidates.filter(({ index }) => index > wordColumn.index);
  const columnsBefore = candidates.filter(({ index }) => index < wordColumn.index);
  // In "word,meaning" the meaning is whatever follows the word, such as the number in "十,10".
  const isPair = columns.length === 1 && columns[0]?.index === wordColumn.index + 1;
  if (columnsBefore.length === 0 && (isRagged || isPair)) {
    const isLabelColumn = (column: Column) =>
      getMatchRatio(column, isPartOfSpeech) > 0.8 &&
      (column !== columns.at(-1) || isCategoryColumn(column, wordColumn));
    return columnsAfter.find((column) => !isLabelColumn(column));
  }
  const descriptiveColumns = [...columnsAfter, ...columnsBefore].filter(
    (column) =>
      getMatchRatio(column, isDescriptive) >= 0.5 && !isCategoryColumn(column, wordColumn),
  );
  const fullColumns = filterByScore(descriptiveColumns, ({ cells }) => countDistinct(cells));
  return fullColumns.find(isForeignColumn) ?? fullColumns[0];
}
