export const MAX_IMPORT_BYTES = 1024 * 1024;
export const MAX_IMPORT_ROWS = 500;

export type ImportFailure =
  'empty' | 'tooLarge' | 'binary' | 'workbook' | 'notUnicode' | 'noChinese';

const FAILURE_MESSAGES: Readonly<Record<ImportFailure, string>> = {
  empty: 'The input is empty.',
  tooLarge: `The input is larger than 1 MB (${MAX_IMPORT_BYTES} bytes).`,
  binary: 'The file contains binary data. Save the list as UTF-8 text or CSV.',
  workbook: 'The file is a spreadsheet workbook or another archive. Save the list as UTF-8 CSV.',
  notUnicode:
    'The file is not valid Unicode text. Save it as UTF-8, or specify its encoding, such as big5.',
  noChinese: 'The input contains no Chinese words or sentences.',
};

export class ImportError extends Error {
  override readonly name = 'ImportError';
  readonly reason: ImportFailure;

  constructor(reason: ImportFailure) {
    super(FAILURE_MESSAGES[reason]);
    this.reason = reason;
  }
}

export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) throw new ImportError('tooLarge');
}

/** Splits `rows`, in order, into parts of at most `MAX_IMPORT_ROWS`. */
export function splitIntoParts<T>(rows: readonly T[]): T[][] {
  const partCount = Math.ceil(rows.length / MAX_IMPORT_ROWS);
  return Array.from({ length: partCount }, (_, partIndex) =>
    rows.slice(partIndex * MAX_IMPORT_ROWS, (partIndex + 1) * MAX_IMPORT_ROWS),
  );
}
