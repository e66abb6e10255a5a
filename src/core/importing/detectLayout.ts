import type { ParsedText } from './openList';
import { SAMPLE_SIZE } from './sampling';
import { hasFields, isProse } from './table/delimiter';
import { detectColumns } from './table/detectColumns';
import { findHeaderIndex } from './table/header';
import { cleanSampleRecord, isComment, joinFilledCells, joinLeadingNumber } from './table/records';
import { isPunctuation, type Table } from './table/table';
import { hasSpaceSeparatedGlosses } from './text/glossBoundary';
import { hasBareNumbering, removeListMarker } from './text/listStructure';
import { CHAT_PREFIX, findSpeakerPrefix, SUBTITLE_TIMING } from './text/transcript';

/** The decisions that hold for every line of a text. */
export interface Layout {
  /** Null if no delimiter separates fields, as in prose or a chat. */
  readonly table: Table | null;
  /** The index of the header or of a chat's first message. The records before it are titles. */
  readonly startIndex: number;
  readonly speakerPrefix?: RegExp;
  readonly isNumbered: boolean;
  readonly isSpaceSeparated: boolean;
}

/** Anki declares the columns that are not fields of the note, as in "#deck column:2". */
const METADATA_COLUMN = /^#\w+ column:(\d+)/;

export function detectLayout(text: ParsedText): Layout {
  const { records, delimiter, source, dictionary } = text;
  const joinCells = (record: readonly string[]) => joinFilledCells(record, delimiter);
  const firstRecords = records.slice(0, SAMPLE_SIZE).map(cleanSampleRecord);
  const firstLines = firstRecords.map(joinCells);
  const startIndex = findHeaderIndex(firstRecords.map((cells) => (isComment(cells) ? [] : cells)));
  const header = firstRecords[startIndex];
  const sample = text.sampleIndexes
    .filter((index) => index > startIndex)
    .map((index) => cleanSampleRecord(records[index] ?? []))
    .filter((record) => text.isExport || !isComment(record));
  const lines = sample.map(joinCells);
  const layout = {
    table: null,
    startIndex,
    speakerPrefix: findSpeakerPrefix(lines),
    isNumbered: hasBareNumbering(lines),
    isSpaceSeparated: hasSpaceSeparatedGlosses(lines.map(removeListMarker)),
  };
  if (layout.speakerPrefix === CHAT_PREFIX && !header) {
    return { ...layout, startIndex: firstLines.findIndex((line) => CHAT_PREFIX.test(line)) };
  }
  if (firstLines.some((line) => SUBTITLE_TIMING.test(line))) return layout;

  const tableRecords = sample
    .map((record) => (delimiter === ',' && !header ? joinLeadingNumber(record) : record))
    .filter((record) => record.length > 1 && (header ?? hasFields(joinCells(record), delimiter)));
  const canBeProse = !header && isPunctuation(delimiter);
  if (canBeProse && isProse(tableRecords.map(joinCells), source, dictionary)) return layout;
  const metadataIndexes = firstLines.map((line) => Number(METADATA_COLUMN.exec(line)?.[1]) - 1);
  const tableSample = { records: tableRecords, delimiter, header, metadataIndexes };
  return { ...layout, table: detectColumns(tableSample, dictionary) };
}
