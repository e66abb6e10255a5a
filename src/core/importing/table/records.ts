import { chunk } from 'es-toolkit/array/chunk';
import Papa from 'papaparse';

import type { LongTask } from '../../scheduling/LongTask';
import { cleanText } from '../text/cleanText';

/** The cells of one line, or of several lines if a quoted cell spans them. */
export type TextRecord = readonly string[];

/** Inference needs only the start of a long cell, and the first columns of a wide table. */
const MAX_SAMPLE_CELL_LENGTH = 200;
const MAX_SAMPLE_MARKUP_LENGTH = 1000;
const MAX_COLUMN_COUNT = 40;
const BATCH_LINE_COUNT = 200;
/** A lone # is a column label, and #1 is an item number. */
const COMMENT = /^(?:\/\/|#\D)/;
// The lookbehinds start a match only at the start of a run, which keeps the search linear.
const EXCESS_BLANK_LINES = /\n(?<!\n\n)[\s,;]{100,}\n/g;
const EXCESS_EMPTY_CELLS = /(?<![\t,;])([\t,;]{100})[\t,;]+/g;

/** Shortens runs of blank lines and empty cells, a million of which would block the parser. */
export function removePadding(text: string): string {
  return text.replace(EXCESS_BLANK_LINES, '\n').replace(EXCESS_EMPTY_CELLS, '$1');
}

function parseQuotedText(text: string, delimiter: string): string[][] | null {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  return errors.length === 0 ? data : null;
}

function parseLine(line: string, delimiter: string): TextRecord {
  const records = line.includes('"') ? parseQuotedText(line.trimEnd(), delimiter) : null;
  return records?.[0] ?? line.split(delimiter);
}

/** Parses CSV. A batch with invalid quoting is parsed by line, so a stray quote affects only one. */
export async function parseRecords(
  text: string,
  delimiter: string,
  task: LongTask,
): Promise<TextRecord[]> {
  const body = text.replace(/\n$/, '');
  const records = parseQuotedText(body, delimiter);
  if (records) return records;
  const batches = await task.map(
    chunk(body.split('\n'), BATCH_LINE_COUNT),
    (lines) =>
      parseQuotedText(lines.join('\n'), delimiter) ??
      lines.map((line) => parseLine(line, delimiter)),
  );
  return batches.flat();
}

export function listFilledCells(record: TextRecord): string[] {
  return record.map((cell) => cell.trim()).filter(Boolean);
}

export function joinFilledCells(record: TextRecord, delimiter: string): string {
  return record
    .filter((cell) => cell.trim() !== '')
    .join(delimiter)
    .trim();
}

/** Returns the trimmed cell, or the empty string if the record has no such column. */
export function getCell(record: TextRecord, columnIndex: number): string {
  return record[columnIndex]?.trim() ?? '';
}

export function isComment(record: TextRecord): boolean {
  return COMMENT.test(getCell(record, 0));
}

/** Three digits that continue a number, unlike those of the meaning in "台北101,101 Tower". */
const THOUSANDS_GROUP = /^\d{3}(?:\.\d+)?(?:$| ?[\p{Script=Han}。！？，])/u;

/** Undoes the split of a first cell at a thousands separator, as in "一共1,200元". */
export function joinLeadingNumber(record: TextRecord): TextRecord {
  let end = 1;
  while (/(?<!\d)\d{1,3}$/.test(record[end - 1] ?? '') && THOUSANDS_GROUP.test(record[end] ?? '')) {
    end++;
  }
  return end === 1 ? record : [record.slice(0, end).join(','), ...record.slice(end)];
}

export function cleanSampleCell(cell: string): string {
  return cleanText(cell.slice(0, MAX_SAMPLE_MARKUP_LENGTH)).slice(0, MAX_SAMPLE_CELL_LENGTH);
}

export function cleanSampleRecord(record: TextRecord): TextRecord {
  return record.slice(0, MAX_COLUMN_COUNT).map(cleanSampleCell);
}
