import { MAX_IMPORT_BYTES } from './importLimits';

const FAILURE_MESSAGES = {
  empty: 'The input is empty.',
  noChinese: 'The input contains no Chinese words or sentences.',
  tooLarge: `The input is larger than 1 MB (${MAX_IMPORT_BYTES} bytes). Split it into smaller files.`,
  notUnicode:
    'The file is not valid Unicode text. Save it as UTF-8, or specify its encoding: big5, gb18030 or shift_jis.',
  wrongEncoding: 'The file is not valid in the specified encoding. Try big5, gb18030 or shift_jis.',
  binary: 'The file contains binary data. Save the list as UTF-8 text or CSV.',
  workbook: 'The file is a spreadsheet workbook. Save the list as UTF-8 CSV.',
  ankiPackage: 'The file is an Anki package. In Anki, export it as "Notes in Plain Text".',
  plecoBackup:
    'The input is Pleco XML or a Pleco backup. In Pleco, export the cards as a text file.',
  document: 'The file is a formatted document. Copy its text and paste it.',
  image: 'The file is an image. Import it as a photo.',
  archive: 'The file is an archive. Extract it, and import the .txt or .csv file in it.',
  structuredData: 'The input is XML or JSON. Export the list as text or CSV.',
  styledSubtitles: 'The input is a SubStation subtitle file. Save it as SRT.',
};

export type ImportFailure = keyof typeof FAILURE_MESSAGES;

export class ImportError extends Error {
  override readonly name = 'ImportError';
  readonly reason: ImportFailure;

  constructor(reason: ImportFailure) {
    super(FAILURE_MESSAGES[reason]);
    this.reason = reason;
  }
}
