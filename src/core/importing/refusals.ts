import { ImportError, type ImportFailure } from './ImportError';
import { MAX_IMPORT_BYTES } from './importLimits';
import type { ImportSource } from './importRow';

type FailurePatterns = readonly (readonly [ImportFailure, RegExp])[];

const FAILURES_BY_FILE_NAME: FailurePatterns = [
  ['workbook', /\.(?:xls[xmb]?|ods|numbers)$/i],
  ['ankiPackage', /\.(?:apkg|colpkg|anki2)$/i],
  ['plecoBackup', /\.pqb$|(?:pleco|flash).*\.xml$/i],
  ['document', /\.(?:docx?|pptx?|pdf|rtf|odt|pages|epub)$/i],
  ['image', /\.(?:jpe?g|png|gif|webp|hei[cf]|bmp|tiff?)$/i],
  ['archive', /\.(?:zip|rar|7z|gz)$/i],
  ['structuredData', /\.(?:xml|json)$/i],
];

const FAILURES_BY_CONTENT: FailurePatterns = [
  ['plecoBackup', /<plecoflash\b/],
  ['structuredData', /^\s*(?:<\?xml|\[?\s*\{\s*"[^"]*"\s*:|\[\s*\[?\s*"[^"]*"\s*,)/],
  ['document', /^(?:%PDF-|\{\\rtf)/],
  ['styledSubtitles', /^\s*\[Script Info\]/],
];

/** The length of the prefix that identifies a format. */
export const SIGNATURE_LENGTH = 1024;

function findFailure(patterns: FailurePatterns, text: string): ImportFailure | undefined {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0];
}

/** Returns the error for a file that cannot be read. Advice for its format replaces `reason`. */
export function createFileError(fileName: string, reason: ImportFailure): ImportError {
  return new ImportError(findFailure(FAILURES_BY_FILE_NAME, fileName) ?? reason);
}

export function assertSupportedFormat(text: string): void {
  const reason = findFailure(FAILURES_BY_CONTENT, text.slice(0, SIGNATURE_LENGTH));
  if (reason) throw new ImportError(reason);
}

/** `decodeFile` checks the exact size of a file, whose encoding may be more compact than UTF-8. */
export function assertTextSize(text: string, source: ImportSource): void {
  const isTooLarge =
    text.length > MAX_IMPORT_BYTES ||
    (source === 'paste' && new TextEncoder().encode(text).length > MAX_IMPORT_BYTES);
  if (isTooLarge) throw new ImportError('tooLarge');
}
