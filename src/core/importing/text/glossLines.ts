import { compact } from 'es-toolkit/array/compact';

import type { Dictionary } from '../../dictionary/dictionary';
import { isLeftOut, type LeftOutLine, type ListEntry, type ListRow } from '../importRow';
import { extractReading } from '../reading/extractReading';
import { DISTINCTIVE_READING_MARK } from '../reading/isReadingOf';
import { parseSyllables } from '../reading/parseReading';

/** Where a list with one field a line has each item's meaning. */
export type MeaningPosition = 'above' | 'below' | 'none';

/** If fewer rows have a line beside them, such lines are headings or remarks. */
const MIN_GLOSSED_RATIO = 0.7;

function isGlossLine({ text, reason }: LeftOutLine): boolean {
  return reason === 'noChinese' && /^(?!https?:|www\.).*\p{L}/u.test(text);
}

function isMeaningLine(line: LeftOutLine): boolean {
  const isPinyin = DISTINCTIVE_READING_MARK.test(line.text) && parseSyllables(line.text) !== null;
  return isGlossLine(line) && !isPinyin;
}

export function detectMeaningPosition(entries: readonly ListEntry[]): MeaningPosition {
  const lines = entries.filter((entry) => !isLeftOut(entry) || isMeaningLine(entry));
  const isRow = lines.map((entry) => !isLeftOut(entry));
  const rowCount = isRow.filter(Boolean).length;
  const hasLinesAt = (offset: number) =>
    isRow.filter((value, index) => value && isRow[index + offset] === false).length >=
    MIN_GLOSSED_RATIO * rowCount;
  if (rowCount > 1 && !isRow[0] && isRow.at(-1) && hasLinesAt(-1)) return 'above';
  return hasLinesAt(1) ? 'below' : 'none';
}

/** Moves the readings and meanings that stand on their own lines into the rows beside them. */
export function* attachGlossLines<Row extends ListRow>(
  entries: Iterable<Row | LeftOutLine>,
  position: MeaningPosition,
  dictionary: Dictionary,
): Generator<Row | LeftOutLine> {
  /** Returns null unless `line` holds only what `row` lacks. */
  function mergeLine(row: Row, line: LeftOutLine, side: MeaningPosition): Row | null {
    const { meaning, reading } = extractReading(line.text, row.hanzi, dictionary);
    const canTakeMeaning =
      row.meaning === '' && side === position && isMeaningLine({ ...line, text: meaning });
    if (!isGlossLine(line) || (reading && row.reading) || (meaning && !canTakeMeaning)) return null;
    return { ...row, meaning: meaning || row.meaning, reading: reading ?? row.reading };
  }

  let row: Row | null = null;
  let lineAbove: LeftOutLine | null = null;
  for (const entry of entries) {
    if (isLeftOut(entry)) {
      const mergedRow: Row | null = row && mergeLine(row, entry, 'below');
      if (!mergedRow) yield* compact([row, lineAbove]);
      [row, lineAbove] = [mergedRow, mergedRow ? null : entry];
    } else {
      const mergedRow: Row | null = lineAbove && mergeLine(entry, lineAbove, 'above');
      if (!mergedRow) yield* compact([row, lineAbove]);
      [row, lineAbove] = [mergedRow ?? entry, null];
    }
  }
  yield* compact([row, lineAbove]);
}
