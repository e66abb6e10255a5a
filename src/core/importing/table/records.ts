import Papa from 'papaparse';

import { stripMarkup } from '../text/cleanText';

/** The cells of one line, or of several lines if a quoted cell spans them. */
export type TextRecord = readonly string[];

/** In order of preference. */
export const DELIMITERS = ['\t', ';', '|', ','] as const;

/** The number of records from which the delimiter and the columns are inferred. */
export const SAMPLE_SIZE = 100;

/** A lone # is a column label, and #1 is an item number. */
const COMMENT = /^(?:\/\/|#\D)/;
const SPREADSHEET_ERROR = /^#(?:N\/A|[A-Z/0]+[!?])$/;
/** Anki declares the columns that are not fields of the note, as in "#deck column:2". */
const METADATA_COLUMN = /^#\w+ column:(\d+)/gm;

function parseQuotedText(text: string, delimiter: string): string[][] | null {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  return errors.length === 0 ? data : null;
}

/** Parses CSV. Text with invalid quoting is parsed by line, so a stray quote affects only one. */
export function parseRecords(text: string, delimiter: string): TextRecord[] {
  return (
    parseQuotedText(text, delimiter) ??
    text.split('\n').map((line) => {
      const records = line.includes('"') ? parseQuotedText(line.trimEnd(), delimiter) : null;
      return records?.[0] ?? line.split(delimiter);
    })
  );
}

export function listFilledCells(record: TextRecord): string[] {
  return record.map((cell) => cell.trim()).filter(Boolean);
}

export function joinFilledCells(record: TextRecord, delimiter: string): string {
  return record.filter((cell) => cell.trim() !== '').join(delimiter);
}

/** Returns the trimmed cell, or the empty string if the record has no such column. */
export function getCell(record: TextRecord, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (record[columnIndex]?.trim() ?? '');
}

function cleanCell(cell: string): string {
  return SPREADSHEET_ERROR.test(cell) ? '' : stripMarkup(cell);
}

/** Returns the records of `text` without comments, blank lines, metadata columns or markup. */
export function readContentRecords(text: string, delimiter: string): TextRecord[] {
  const metadataIndexes = new Set(
    Array.from(text.matchAll(METADATA_COLUMN), (match) => Number(match[1]) - 1),
  );
  return parseRecords(text, delimiter)
    .map((record) => record.filter((_, index) => !metadataIndexes.has(index)).map(cleanCell))
    .filter((record) => listFilledCells(record).length > 0 && !COMMENT.test(getCell(record, 0)));
}
