import fc from 'fast-check';

import { decodeFile } from './decodeFile';
import { MAX_IMPORT_BYTES } from './importLimits';

const BIG5_BYTES = Buffer.from('a4a4a4e5', 'hex');

test.each([
  ['UTF-8', (text) => Buffer.from(text)],
  ['UTF-8 with a byte order mark', (text) => Buffer.from(`\ufeff${text}`)],
  ['UTF-16LE', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['UTF-16BE', (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
])('decodes %s', (_, encode) => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'貓𨋢ā😀,\t\r\n') }), (text) => {
      expect(decodeFile(encode(`貓${text}`))).toBe(`貓${text}`);
    }),
  );
});

test('decodes Big5 on request', () => {
  expect(decodeFile(BIG5_BYTES, 'big5')).toBe('中文');
});

test('accepts a replacement character that is validly encoded', () => {
  expect(decodeFile(Buffer.from('貓\ufffd'))).toBe('貓\ufffd');
});

test('accepts a file of exactly the size limit', () => {
  expect(decodeFile(Buffer.alloc(MAX_IMPORT_BYTES, 'a'))).toHaveLength(MAX_IMPORT_BYTES);
});

test.each([
  ['zero bytes', 'empty', Buffer.alloc(0)],
  ['only white space', 'empty', Buffer.from('\ufeff \r\n')],
  ['one byte over the limit', 'tooLarge', Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a')],
  ['a PNG header', 'binary', Buffer.from('89504e470d0a1a0a0000000d', 'hex')],
  ['a ZIP header', 'workbook', Buffer.from('504b030414000600', 'hex')],
  ['an XLS header', 'workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['Big5', 'notUnicode', BIG5_BYTES],
  ['truncated UTF-8', 'notUnicode', Buffer.from('\ufeff中文').subarray(0, -1)],
])('rejects %s as %s', (_, reason, bytes) => {
  expect(() => decodeFile(bytes)).toThrow(expect.objectContaining({ reason }));
});
