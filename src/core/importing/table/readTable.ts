import { containsHan } from '../../zhuyin/han';
import type { ImportRow, ImportSource } from '../importRow';
import { extractReading } from '../reading/extractReading';
import { splitEntry } from '../text/splitEntry';
import { alignRecord, findUniformWidth } from './alignRecord';
import { detectDelimiter, isTabular } from './delimiter';
import { type ColumnLayout, detectColumns } from './detectColumns';
import { findHeaderIndex } from './header';
import {
  getCell,
  joinFilledCells,
  listFilledCells,
  readContentRecords,
  SAMPLE_SIZE,
  type TextRecord,
} from './records';

/** Returns the first records and the fullest one, so that a column that starts late is found. */
function selectSample(records: readonly TextRecord[]): TextRecord[] {
  const cellCounts = records.map((record) => listFilledCells(record).length);
  const maxCellCount = cellCounts.reduce((max, count) => Math.max(max, count), 0);
  const fullestIndex = cellCounts.indexOf(maxCellCount);
  return records.filter((_, index) => index < SAMPLE_SIZE || index === fullestIndex);
}

function readRow(record: TextRecord, columns: ColumnLayout): ImportRow | null {
  const wordCell = getCell(record, columns.word);
  if (!containsHan(wordCell)) return null;
  const readingCell = getCell(record, columns.reading);
  const meaningCell = getCell(record, columns.meaning);
  const alternateCell = getCell(record, columns.alternateWord);

  const entry = splitEntry(wordCell);
  // Beside a meaning, foreign words in the cell belong to the Chinese: 我常用 Google Maps.
  const word =
    entry.reading !== undefined || meaningCell === '' ? entry : { hanzi: wordCell, meaning: '' };
  const gloss = readingCell
    ? { meaning: meaningCell, reading: readingCell }
    : extractReading(meaningCell, word.hanzi);
  return {
    hanzi: word.hanzi,
    meaning: gloss.meaning || word.meaning,
    reading: gloss.reading ?? entry.reading,
    alternateHanzi: containsHan(alternateCell) ? alternateCell : undefined,
  };
}

/**
 * Returns a row for each record that fits the columns of `text`, and the text of every other
 * record. The header, the titles above it and comments are omitted.
 */
export function readTable(text: string, source: ImportSource): (ImportRow | string)[] {
  const delimiter = detectDelimiter(text, source);
  const records = readContentRecords(text, delimiter);
  const headerIndex = findHeaderIndex(records);
  const header = records[headerIndex];
  const headerText = header?.join();
  const body = records.slice(headerIndex + 1).filter((record) => record.join() !== headerText);

  const hasFields = (record: TextRecord) =>
    header ? listFilledCells(record).length > 1 : isTabular(record, delimiter, source);
  const tabularRecords = new Set(body.filter(hasFields));
  const sample = selectSample([...tabularRecords]);
  const format = { delimiter, width: header?.length ?? findUniformWidth(sample) };
  const columns = detectColumns(sample, header ?? [], format);

  return body.flatMap<ImportRow | string>((record) => {
    if (columns && tabularRecords.has(record)) {
      const row = readRow(alignRecord(record, { ...format, columns }), columns);
      if (row) return row;
    }
    const line = joinFilledCells(record, delimiter).trim();
    // In a regular table, a lone cell outside the word column is a section heading.
    const isHeading =
      (format.width ?? 0) > 2 &&
      listFilledCells(record).length === 1 &&
      getCell(record, columns?.word) === '';
    const isOutsideMarkdownTable = delimiter === '|' && record.length === 1;
    return isHeading && !isOutsideMarkdownTable ? [] : line;
  });
}
