import { validateItem } from '../words/customItem';
import { containsHan } from '../zhuyin/han';
import { EXPORT_HEADER, unescapeCell } from './exportFormat';
import type { ImportRow } from './importRow';
import { DELIMITERS, parseRecords, type TextRecord } from './table/records';
import { shortenMeaning } from './text/shortenMeaning';

interface ExportLayout {
  readonly delimiter: string;
  readonly headerIndex: number;
  /** The column of each label in `EXPORT_HEADER`. */
  readonly columnIndexes: readonly number[];
}

const HEADER_SEARCH_LENGTH = 1000;

function readCell(record: TextRecord, columnIndex: number): string {
  // An export escapes leading white space, so any that is left is padding.
  const cell = record[columnIndex]?.trimStart() ?? '';
  return unescapeCell(columnIndex === record.length - 1 ? cell.replace(/\r$/, '') : cell);
}

function convertCellsToRow([hanzi = '', meaning = '', reading = '']: readonly string[]): ImportRow {
  const zhuyin = reading.trim().split(' ');
  if (validateItem({ hanzi, meaning, zhuyin }) === null) {
    return { hanzi, meaning, exactZhuyin: zhuyin };
  }
  // The learner added or edited this row after the export.
  return { hanzi: hanzi.trim(), meaning: shortenMeaning(meaning), reading };
}

function normalizeLabel(label: string): string {
  return label.toLowerCase().replace(/\P{L}/gu, '');
}

/** Finds the header, which a spreadsheet user may have reordered or put below a title. */
function findExportLayout(text: string): ExportLayout | null {
  const exportLabels = EXPORT_HEADER.map(normalizeLabel);
  for (const delimiter of DELIMITERS) {
    const records = parseRecords(text.slice(0, HEADER_SEARCH_LENGTH), delimiter);
    for (const [headerIndex, record] of records.entries()) {
      const labels = record.map(normalizeLabel);
      const columnIndexes = exportLabels.map((label) => labels.indexOf(label));
      if (!columnIndexes.includes(-1)) return { delimiter, headerIndex, columnIndexes };
    }
  }
  return null;
}

/** Reads the output of `exportCsv`, also after a spreadsheet saved it. Otherwise returns null. */
export function parseExportedCsv(text: string): ImportRow[] | null {
  const csv = text.includes('\n') ? text : text.replaceAll('\r', '\n');
  const layout = findExportLayout(csv);
  if (!layout) return null;
  return parseRecords(csv, layout.delimiter)
    .slice(layout.headerIndex + 1)
    .map((record) =>
      convertCellsToRow(layout.columnIndexes.map((index) => readCell(record, index))),
    )
    .filter(({ hanzi }) => containsHan(hanzi));
}
