import { union } from 'es-toolkit/array/union';

import type { Dictionary } from '../dictionary/dictionary';
import { LongTask } from '../scheduling/LongTask';
import { containsHan } from '../zhuyin/han';
import { detectLayout, type Layout } from './detectLayout';
import { findExportDelimiter } from './exportFormat';
import { ImportError } from './ImportError';
import type { ImportSource } from './importRow';
import { assertSupportedFormat, assertTextSize, SIGNATURE_LENGTH } from './refusals';
import { selectSample } from './sampling';
import { detectDelimiter } from './table/delimiter';
import { cleanSampleCell, parseRecords, removePadding, type TextRecord } from './table/records';
import { normalizeLineBreaks } from './text/cleanText';
import { splitInlineCards } from './text/listStructure';

export interface ParsedText {
  readonly source: ImportSource;
  readonly dictionary: Dictionary;
  readonly delimiter: string;
  readonly isExport: boolean;
  /** Every record of the input, blank ones included, before any cleaning. */
  readonly records: readonly TextRecord[];
  /** The records that are not blank. A spreadsheet may end with a million that are. */
  readonly filledIndexes: readonly number[];
  /** Records with Chinese from all over the input. */
  readonly sampleIndexes: readonly number[];
}

/** A text whose layout is decided, but none of whose rows has been read. */
export type ImportList = ParsedText & Layout;

/** The sample includes the widest record, so that a column that starts late is found. */
async function indexRecords(records: readonly TextRecord[], task: LongTask) {
  const filledIndexes: number[] = [];
  const chineseIndexes: number[] = [];
  let widest = { index: 0, width: 0 };
  await task.forEach(records, (record, index) => {
    const text = record.join('');
    if (text.trim() !== '') filledIndexes.push(index);
    if (!containsHan(text)) return;
    chineseIndexes.push(index);
    const width = record.filter(Boolean).length;
    if (width > widest.width) widest = { index, width };
  });
  return { filledIndexes, sampleIndexes: union(selectSample(chineseIndexes), [widest.index]) };
}

/** Splits `text` into records and decides their layout, or rejects with an `ImportError`. */
export async function openList(
  text: string,
  source: ImportSource,
  dictionary: Dictionary,
  task = new LongTask(),
): Promise<ImportList> {
  assertSupportedFormat(text);
  assertTextSize(text, source);
  const firstText = cleanSampleCell(text.trim());
  if (!containsHan(text) && !containsHan(firstText)) {
    throw new ImportError(firstText.trim() === '' ? 'empty' : 'noChinese');
  }

  const exportDelimiter = findExportDelimiter(text.slice(0, SIGNATURE_LENGTH));
  const isExport = exportDelimiter !== undefined;
  // The cells of an export keep their own line break characters.
  const body =
    isExport && text.includes('\n')
      ? text
      : splitInlineCards(removePadding(normalizeLineBreaks(text)));
  await task.yieldIfDue(0.1);
  const sampleLines = selectSample(body.split('\n')).map(cleanSampleCell).filter(containsHan);
  const delimiter = exportDelimiter ?? detectDelimiter(sampleLines);
  await task.yieldIfDue(0.2);
  const records = await parseRecords(body, delimiter, task.createSubtask(0.2, 0.6));
  const indexes = await indexRecords(records, task.createSubtask(0.6, 0.9));
  await task.yieldIfDue(0.9);
  const parsedText = { source, dictionary, delimiter, isExport, records, ...indexes };
  return { ...parsedText, ...detectLayout(parsedText) };
}
