import { legacyHookDecode } from '@exodus/bytes/encoding.js';

import { assertImportSize, ImportError } from './importLimits';

const WORKBOOK_SIGNATURES = [
  // ZIP: .xlsx, .ods and .numbers.
  [0x50, 0x4b, 0x03, 0x04],
  // Compound File Binary: .xls.
  [0xd0, 0xcf, 0x11, 0xe0],
];
const UTF8_BYTE_ORDER_MARK = [0xef, 0xbb, 0xbf];
const UTF8_REPLACEMENT_CHARACTER = [0xef, 0xbf, 0xbd];
const BINARY_CONTROL_CHARACTER = /[\u0000-\u0008]/;

function hasSequenceAt(bytes: Uint8Array, sequence: readonly number[], offset: number): boolean {
  return sequence.every((byte, index) => bytes[offset + index] === byte);
}

/** The decoder emits U+FFFD for invalid bytes, but a valid file may also contain that character. */
function hasDecodingErrors(bytes: Uint8Array, text: string): boolean {
  const decodedCount = text.match(/\ufffd/g)?.length ?? 0;
  if (decodedCount === 0) return false;
  const encodedCount = bytes.filter((_, offset) =>
    hasSequenceAt(bytes, UTF8_REPLACEMENT_CHARACTER, offset),
  ).length;
  return decodedCount > encodedCount;
}

/**
 * Decodes a text file, or throws an `ImportError`. `encoding` is a WHATWG label, which a byte
 * order mark overrides.
 */
export function decodeFile(bytes: Uint8Array, encoding = 'utf-8'): string {
  assertImportSize(bytes.length);
  if (WORKBOOK_SIGNATURES.some((signature) => hasSequenceAt(bytes, signature, 0))) {
    throw new ImportError('workbook');
  }

  const text = legacyHookDecode(bytes, encoding);

  const isDeclaredText = hasSequenceAt(bytes, UTF8_BYTE_ORDER_MARK, 0);
  if (!isDeclaredText && BINARY_CONTROL_CHARACTER.test(text)) throw new ImportError('binary');
  if (hasDecodingErrors(bytes, text)) throw new ImportError('notUnicode');
  if (text.trim() === '') throw new ImportError('empty');
  return text;
}
