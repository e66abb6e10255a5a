import {
  getBOMEncoding,
  legacyHookDecode,
  TextDecoder as StandardTextDecoder,
} from '@exodus/bytes/encoding.js';

import { ImportError } from './ImportError';
import { MAX_IMPORT_BYTES } from './importLimits';
import { assertSupportedFormat, createFileError, SIGNATURE_LENGTH } from './refusals';

export interface ImportFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

const LEGACY_ENCODINGS = ['big5', 'gb18030', 'shift_jis'] as const;
export type LegacyEncoding = (typeof LEGACY_ENCODINGS)[number];

export interface EncodingPreview {
  readonly encoding: LegacyEncoding;
  readonly lines: readonly string[];
}

const BINARY_CONTROL_CHARACTER = /[\u0000-\u0008]/;
/** A ZIP file that is named like a text file is nearly always a renamed workbook. */
const ZIP_SIGNATURE = 'PK\u0003\u0004';
const NON_ASCII_CHARACTER = /[^\u0000-\u007f]/;
const LINE_FEED = 0x0a;
const PREVIEW_BYTE_COUNT = 2048;
const PREVIEW_LINE_COUNT = 3;

/**
 * Decodes a text file, or throws an `ImportError`. `encoding` is a WHATWG label, which a byte
 * order mark overrides.
 */
export function decodeFile({ name, bytes }: ImportFile, encoding = 'utf-8'): string {
  const declaredEncoding = getBOMEncoding(bytes);
  const prefix = legacyHookDecode(bytes.subarray(0, SIGNATURE_LENGTH), encoding);
  assertSupportedFormat(prefix);
  if (!declaredEncoding && BINARY_CONTROL_CHARACTER.test(prefix)) {
    throw createFileError(name, prefix.startsWith(ZIP_SIGNATURE) ? 'workbook' : 'binary');
  }
  if (bytes.length > MAX_IMPORT_BYTES) throw createFileError(name, 'tooLarge');

  const decoder = new StandardTextDecoder(declaredEncoding ?? encoding, { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    throw new ImportError(encoding === 'utf-8' ? 'notUnicode' : 'wrongEncoding');
  }
}

/** Decodes the first lines of `bytes` that are not ASCII in each legacy encoding. */
export function previewEncodings(bytes: Uint8Array): EncodingPreview[] {
  const firstNonAsciiIndex = bytes.findIndex((byte) => byte > 0x7f);
  const start = bytes.lastIndexOf(LINE_FEED, firstNonAsciiIndex) + 1;
  const sample = bytes.subarray(start, start + PREVIEW_BYTE_COUNT);
  return LEGACY_ENCODINGS.map((encoding) => ({
    encoding,
    lines: legacyHookDecode(sample, encoding)
      .split(/[\r\n]/)
      .filter((line) => NON_ASCII_CHARACTER.test(line))
      .slice(0, PREVIEW_LINE_COUNT),
  }));
}
