import { PackedTable, packTable, type TableContent } from './PackedTable';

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
const FIELD_BYTES = Uint32Array.BYTES_PER_ELEMENT;

/** Writes the signature, the byte length of each table, and then the tables. */
export function packTableFile<File extends DictionaryFileName>(
  fileName: File,
  contents: Readonly<Record<TableName<File>, TableContent>>,
): Uint8Array {
  const tables = TABLE_NAMES[fileName].map((name: TableName<File>) => packTable(contents[name]));
  const sections = [
    Uint32Array.of(SIGNATURE, ...tables.map((table) => table.byteLength)),
    ...tables,
  ];
  const bytes = new Uint8Array(sections.reduce((sum, section) => sum + section.byteLength, 0));
  let offset = 0;
  for (const section of sections) {
    bytes.set(new Uint8Array(section.buffer), offset);
    offset += section.byteLength;
  }
  return bytes;
}

/** Throws if `bytes` is truncated or is another kind of file, such as a server's error page. */
export function openTableFile<File extends DictionaryFileName>(
  fileName: File,
  bytes: Uint8Array,
): Record<TableName<File>, PackedTable> {
  const tableNames = TABLE_NAMES[fileName];
  // A typed array view needs an aligned offset, which a copy always has.
  const { buffer, byteOffset } =
    bytes.byteOffset % FIELD_BYTES === 0 ? bytes : new Uint8Array(bytes);
  const fieldCount = 1 + tableNames.length;
  const headerBytes = fieldCount * FIELD_BYTES;
  const [signature, ...tableSizes] =
    bytes.length < headerBytes ? [] : new Uint32Array(buffer, byteOffset, fieldCount);
  const expectedSize = tableSizes.reduce((sum, size) => sum + size, headerBytes);
  if (signature !== SIGNATURE || bytes.length !== expectedSize) {
    throw new Error(
      `Dictionary file "${fileName}" (${bytes.length} bytes) is invalid or truncated`,
    );
  }

  let offset = byteOffset + headerBytes;
  const tables = tableSizes.map((size, index) => {
    const units = new Uint16Array(buffer, offset, size / Uint16Array.BYTES_PER_ELEMENT);
    offset += size;
    return [tableNames[index], new PackedTable(units)];
  });
  return Object.fromEntries(tables) as Record<TableName<File>, PackedTable>;
}
