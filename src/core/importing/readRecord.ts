import { containsHan } from '../zhuyin/han';
import { readExportedRow, unescapeCell } from './exportFormat';
import type { ImportRow, LeftOutLine, LeftOutReason, ListRow } from './importRow';
import type { ImportList } from './openList';
import { hasFields } from './table/delimiter';
import { isHeaderLine } from './table/header';
import { readTableRow } from './table/readTableRow';
import {
  isComment,
  joinFilledCells,
  joinLeadingNumber,
  listFilledCells,
  type TextRecord,
} from './table/records';
import type { Table } from './table/table';
import { cleanText } from './text/cleanText';
import { EXPLICIT_SEPARATOR } from './text/glossBoundary';
import { BARE_NUMBER, isTitle, removeListMarker, splitGlossedWords } from './text/listStructure';
import { splitTranslatedPairs } from './text/sentences';
import { splitEntry } from './text/splitEntry';
import { ATTACHMENT_PLACEHOLDER, DIALOGUE_PREFIX, TIMESTAMP_LINE } from './text/transcript';

/** A row as the list has it, with its notes and variants and at any length. */
export interface RawRow extends ListRow {
  /** The row's line, if that is pasted prose and so is split into sentences. */
  readonly proseLine?: string;
}

type RawEntry = RawRow | LeftOutLine;

/** Up to 500 characters, to the last sentence end in them. It bounds the work done on one line. */
const LINE_SEGMENT = /.{1,500}$|.{1,500}[。！？]+[」』”]?|.{1,500}/gmu;
const WEB_ADDRESS = /(https?:\/\/[!-~]+)/;

function removePrefix(text: string, { speakerPrefix }: ImportList): string {
  return speakerPrefix?.test(text) ? text.replace(speakerPrefix, '') : removeListMarker(text);
}

function readTextLine(line: string, lineIndex: number, list: ImportList): RawEntry[] {
  const leaveOut = (reason: LeftOutReason, text = line) => ({ lineIndex, text, reason });
  const content = removePrefix(list.isNumbered ? line.replace(BARE_NUMBER, '') : line, list);
  if (TIMESTAMP_LINE.test(line)) return [leaveOut('timestamp')];
  if (list.speakerPrefix && ATTACHMENT_PLACEHOLDER.test(content)) return [leaveOut('attachment')];
  // A translated turn of a dialogue may become a meaning, which should not name the speaker.
  const foreignText = (list.speakerPrefix === DIALOGUE_PREFIX && content) || line;
  if (!containsHan(content)) return [leaveOut('noChinese', foreignText)];
  if (isHeaderLine(line)) return [leaveOut('header')];
  if (list.filledIndexes.length > 1 && isTitle(line)) return [leaveOut('title')];

  return content
    .split(WEB_ADDRESS)
    .flatMap(splitTranslatedPairs)
    .flatMap(splitGlossedWords)
    .map((text) => text.trim())
    .filter(Boolean)
    .map((text) => {
      if (!containsHan(text)) return leaveOut('noChinese', text);
      const row = splitEntry(text, list);
      const isNote = row.meaning !== '' && EXPLICIT_SEPARATOR.test(text);
      return { ...row, lineIndex, ...(list.source === 'paste' && !isNote && { proseLine: text }) };
    });
}

function readExportedRecord(record: TextRecord, { roles }: Table): ImportRow | null {
  const cells = [...record.slice(0, -1), record.at(-1)?.replace(/\r$/, '')];
  const fields = ['chinese', 'meaning', 'reading'] as const;
  return readExportedRow(fields.map((role) => cells[roles.indexOf(role)] ?? ''));
}

/** Returns the row of a record, why it is left out, or null if it is free text. */
function readFields(record: TextRecord, table: Table, list: ImportList) {
  const { delimiter } = list;
  const { header, roles, isConfirmed } = table;
  const cells = delimiter === ',' && roles[0] === 'chinese' ? joinLeadingNumber(record) : record;
  const hasFixedColumns = isConfirmed ?? header !== undefined;
  const isTabular = hasFixedColumns || hasFields(cells.join(delimiter), delimiter);
  if (cells.length === 1 || !isTabular) return null;

  const fields = cells.map((cell, index) =>
    index === 0 || roles[index] === 'chinese' ? removePrefix(cell, list) : cell,
  );
  const row = readTableRow(list.isExport ? fields.map(unescapeCell) : fields, table, list);
  if (!row) return hasFixedColumns ? 'emptyColumn' : null;
  // A lone cell may be a lesson heading.
  return listFilledCells(cells).length > 1 ? row : null;
}

function* readFreeText(text: string, lineIndex: number, list: ImportList): Generator<RawEntry> {
  for (const [line] of text.matchAll(LINE_SEGMENT)) {
    if (line.trim() !== '') yield* readTextLine(line.trim(), lineIndex, list);
  }
}

/** Returns what a record of `list` holds. Only a blank record gives no entry. */
export function readRecord(
  rawRecord: TextRecord,
  lineIndex: number,
  list: ImportList,
): Iterable<RawEntry> {
  const { table, delimiter, startIndex } = list;
  const exportedRow = list.isExport && table && readExportedRecord(rawRecord, table);
  if (exportedRow) return [{ ...exportedRow, lineIndex }];

  const record = rawRecord.map(cleanText);
  const text = joinFilledCells(record, delimiter);
  const leaveOut = (reason: LeftOutReason) => [{ lineIndex, text, reason }];
  if (text === '') {
    const markup = joinFilledCells(rawRecord, delimiter);
    return /[\p{L}\p{N}]/u.test(markup) ? [{ lineIndex, text: markup, reason: 'markup' }] : [];
  }
  // An identifier in the first column, such as Anki's, may start with #.
  const isFullRecord = table && record.length === table.roles.length && table.roles[0] === 'skip';
  if (isComment(record) && !isFullRecord) return leaveOut('comment');
  if (lineIndex < startIndex) return leaveOut('title');
  const isHeader =
    table?.header &&
    (lineIndex === startIndex || text === joinFilledCells(table.header, delimiter));
  if (isHeader) return leaveOut('header');

  const result = table && readFields(record, table, list);
  if (typeof result === 'string') return leaveOut(containsHan(text) ? result : 'noChinese');
  return result ? [{ ...result, lineIndex }] : readFreeText(text, lineIndex, list);
}
