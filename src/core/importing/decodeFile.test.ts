import fc from 'fast-check';

import { decodeFile, previewEncodings } from './decodeFile';
import { MAX_IMPORT_BYTES } from './importLimits';

const BIG5_BYTES = Buffer.from('a4a4a4e5', 'hex');
const ZIP_BYTES = Buffer.from('504b030414000600', 'hex');
const PNG_BYTES = Buffer.from('89504e470d0a1a0a0000000d', 'hex');

function decodeBytes(bytes, encoding) {
  return decodeFile({ name: 'list.csv', bytes }, encoding);
}

test.each([
  ['UTF-8', (text) => Buffer.from(text)],
  ['UTF-8 with a byte order mark', (text) => Buffer.from(`\ufeff${text}`)],
  ['UTF-16LE', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['UTF-16BE', (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
])('decodes %s', (_, encode) => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'貓𨋢ā😀,\t\r\n') }), (text) => {
      expect(decodeBytes(encode(`貓${text}`))).toBe(`貓${text}`);
    }),
  );
});

test('decodes Big5 on request', () => {
  expect(decodeBytes(BIG5_BYTES, 'big5')).toBe('中文');
});

test('accepts a replacement character that is validly encoded', () => {
  expect(decodeBytes(Buffer.from('貓\ufffd'))).toBe('貓\ufffd');
});

test('accepts a file of exactly the size limit', () => {
  expect(decodeBytes(Buffer.alloc(MAX_IMPORT_BYTES, 'a'))).toHaveLength(MAX_IMPORT_BYTES);
});

test('reads a text file that is named like a workbook', () => {
  expect(decodeFile({ name: 'list.xls', bytes: Buffer.from('貓\tcat') })).toBe('貓\tcat');
});

test.each([
  ['long.txt', 'tooLarge', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a')],
  ['large.xlsx', 'workbook', Buffer.concat([ZIP_BYTES], MAX_IMPORT_BYTES + 1)],
  ['renamed.csv', 'workbook', ZIP_BYTES],
  ['deck.apkg', 'ankiPackage', ZIP_BYTES],
  ['lesson.DOCX', 'document', ZIP_BYTES],
  ['lists.zip', 'archive', ZIP_BYTES],
  ['page.png', 'image', PNG_BYTES],
  ['page', 'binary', PNG_BYTES],
  ['lesson.txt', 'document', Buffer.from('%PDF-1.7\n')],
  [
    'cards.txt',
    'plecoBackup',
    Buffer.from('<?xml version="1.0"?>\n<plecoflash formatversion="2">'),
  ],
  ['cards.txt', 'structuredData', Buffer.from('[\n  { "word": "貓" }\n]')],
  ['film.ass', 'styledSubtitles', Buffer.from('\ufeff[Script Info]\nTitle: 貓')],
  ['big5.csv', 'notUnicode', BIG5_BYTES],
  ['truncated.csv', 'notUnicode', Buffer.from('\ufeff中文').subarray(0, -1)],
])('rejects %s as %s', (name, reason, bytes) => {
  expect(() => decodeFile({ name, bytes })).toThrow(expect.objectContaining({ reason }));
});

test('rejects bytes that are invalid in the chosen encoding', () => {
  expect(() => decodeBytes(Buffer.from('a4a4ff', 'hex'), 'big5')).toThrow(
    expect.objectContaining({ reason: 'wrongEncoding' }),
  );
});

test.each([
  ['big5', 'a4a4a4e5'],
  ['gb18030', 'd6d0cec4'],
  ['shift_jis', '928695b6'],
])('previews the first line that is not ASCII in %s', (encoding, hex) => {
  const bytes = Buffer.concat([Buffer.from('word\r\n'.repeat(1000)), Buffer.from(hex, 'hex')]);
  expect(previewEncodings(bytes)).toContainEqual({ encoding, lines: ['中文'] });
});
