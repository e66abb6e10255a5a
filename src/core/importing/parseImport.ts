import { countCodePoints, MAX_HANZI_LENGTH } from '../words/customItem';
import { containsHan } from '../zhuyin/han';
import { assertImportSize, ImportError } from './importLimits';
import type { ImportRow, ImportSource } from './importRow';
import { parseExportedCsv } from './parseExportedCsv';
import { isHeaderLine } from './table/header';
import { readTable } from './table/readTable';
import { extractChatMessages } from './text/chatLog';
import { normalizeText } from './text/cleanText';
import { attachGlossLines } from './text/glossLines';
import { extractHeadword } from './text/headword';
import {
  hasBareNumbering,
  isSectionHeading,
  isTitle,
  removeBareNumber,
  removeListMarker,
  splitInlineEntries,
} from './text/listStructure';
import { splitSentences } from './text/sentences';
import { shortenMeaning } from './text/shortenMeaning';
import { splitEntry } from './text/splitEntry';

export type { ImportRow };

function isLine(rowOrLine: ImportRow | string | undefined): rowOrLine is string {
  return typeof rowOrLine === 'string';
}

/** Returns the entries of `text` as written, whether they are table rows or lines of free text. */
function readEntries(text: string, source: ImportSource): ImportRow[] {
  const rowsAndLines = readTable(splitInlineEntries(extractChatMessages(text)), source);
  const isHeading = (line: string) =>
    rowsAndLines.length > 1 && (isSectionHeading(line) || isHeaderLine(line));
  const content = rowsAndLines.filter((line) => !isLine(line) || !isHeading(line));
  const chineseContent = content.filter((line) => !isLine(line) || containsHan(line));

  const isNumbered = hasBareNumbering(chineseContent.filter(isLine));
  const parseLine = (line: string) =>
    splitEntry(removeListMarker(isNumbered ? removeBareNumber(line) : line));
  const entries = attachGlossLines(
    content.map((line) => (isLine(line) && containsHan(line) ? parseLine(line) : line)),
  );

  const [firstEntry, ...otherEntries] = entries;
  return isLine(chineseContent[0]) && firstEntry && isTitle(firstEntry, otherEntries)
    ? otherEntries
    : entries;
}

function cleanEntry({ hanzi, meaning, reading, alternateHanzi }: ImportRow): ImportRow {
  return {
    hanzi: extractHeadword(hanzi),
    meaning: shortenMeaning(meaning),
    ...(reading && { reading }),
    ...(alternateHanzi && { alternateHanzi: extractHeadword(alternateHanzi) }),
  };
}

/** Splits pasted prose, and any row that is too long for one item. The first part has the meaning. */
function splitRow(row: ImportRow, source: ImportSource): ImportRow[] {
  const isPastedProse = source === 'paste' && row.meaning === '';
  if (!isPastedProse && countCodePoints(row.hanzi) <= MAX_HANZI_LENGTH) return [row];
  const sentences = splitSentences(row.hanzi).filter(containsHan);
  if (sentences.length === 1) return [row];
  return sentences.map((hanzi, index) => ({ hanzi, meaning: index === 0 ? row.meaning : '' }));
}

/** Finds the words and sentences in a list or in prose. Throws an `ImportError` if there are none. */
export function parseImport(text: string, source: ImportSource): ImportRow[] {
  // No encoding has fewer bytes than code units. `decodeFile` has checked a file's exact size.
  assertImportSize(text.length);
  if (source === 'paste') assertImportSize(new TextEncoder().encode(text).length);

  const normalizedText = normalizeText(text);
  if (normalizedText.trim() === '') throw new ImportError('empty');

  const rows =
    parseExportedCsv(text) ??
    readEntries(normalizedText, source)
      .map(cleanEntry)
      .filter(({ hanzi }) => containsHan(hanzi))
      .flatMap((row) => splitRow(row, source));
  if (rows.length === 0) throw new ImportError('noChinese');
  return rows;
}
