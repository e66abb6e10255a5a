import { PackedTable, packTable, type TableContent } from './PackedTable';
import { openSections, packSections } from './sectionFile';

/** The tables of each dictionary file, in stored order. */
const TABLE_NAMES = {
  readings: [
    'words',
    'readingOptions',
    'characterForms',
    'wordForms',
    'traditionalForms',
    'otherWordReadings',
  ],
  meanings: ['meanings'],
} as const;

export type DictionaryFileName = keyof typeof TABLE_NAMES;
export type DictionaryFiles = Readonly<Record<DictionaryFileName, Uint8Array>>;
type TableName<File extends DictionaryFileName> = (typeof TABLE_NAMES)[File][number];

/** "ZYD1" as a little-endian integer. The digit is the format version. */
const SIGNATURE = 0x3144595a;

export function packTableFile<File extends DictionaryFileName>(
  fileName: File,
  contents: Readonly<Record<TableName<File>, TableContent>>,
): Uint8Array {
  const tables = TABLE_NAMES[fileName].map((name: TableName<File>) => packTable(contents[name]));
  return packSections(SIGNATURE, tables);
}

/** Throws if `bytes` is truncated or is another kind of file, such as a server's error page. */
export function openTableFile<File extends DictionaryFileName>(
  fileName: File,
  bytes: Uint8Array,
): Record<TableName<File>, PackedTable> {
  const tableNames = TABLE_NAMES[fileName];
  const sections = openSections(bytes, {
    description: `Dictionary file "${fileName}"`,
    signature: SIGNATURE,
    sectionCount: tableNames.length,
  });
  const tables = sections.map(({ buffer, byteOffset, byteLength }, index) => {
    const units = new Uint16Array(buffer, byteOffset, byteLength / Uint16Array.BYTES_PER_ELEMENT);
    return [tableNames[index], new PackedTable(units)];
  });
  return Object.fromEntries(tables) as Record<TableName<File>, PackedTable>;
}
