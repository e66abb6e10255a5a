import fc from 'fast-check';

import { countCodePoints, MAX_MEANING_LENGTH } from '../words/customItem';
import { containsHan } from '../zhuyin/han';
import { MAX_IMPORT_BYTES } from './importLimits';
import { parseImport } from './parseImport';

test.each([
  ['empty', ' \n\ufeff\u200b'],
  ['noChinese', 'cat,dog'],
  ['noChinese', '// 動物\n生詞,英譯'],
  ['tooLarge', '貓'.repeat(MAX_IMPORT_BYTES / 3 + 1)],
])('throws %s', (reason, text) => {
  expect(() => parseImport(text, 'paste')).toThrow(expect.objectContaining({ reason }));
});

test('accepts a file that exceeds the limit only when encoded as UTF-8', () => {
  expect(parseImport('貓'.repeat(MAX_IMPORT_BYTES / 2), 'file')).toHaveLength(1);
});

test('caps a run of combining marks', () => {
  expect(parseImport(`貓${'\u0301'.repeat(1000)}`, 'file')[0].hanzi).toHaveLength(31);
});

test('returns every row of a long list, including duplicates', () => {
  expect(parseImport('貓,cat\n'.repeat(1200), 'file')).toHaveLength(1200);
});

test('gives every row of arbitrary text some Chinese and a meaning within the limit', () => {
  const unit = fc.constantFrom(...'貓一，。,;|\t\n "()[]/<>#-1ㄇ˙', 'māo', 'cat '.repeat(20), '😀');
  fc.assert(
    fc.property(
      fc.string({ unit, size: 'medium' }),
      fc.constantFrom('file', 'paste'),
      (text, source) => {
        for (const { hanzi, meaning } of parseImport(`狗,dog\n${text}`, source)) {
          expect(containsHan(hanzi)).toBe(true);
          expect(countCodePoints(meaning)).toBeLessThanOrEqual(MAX_MEANING_LENGTH);
        }
      },
    ),
  );
});
