import fc from 'fast-check';

import { countCodePoints, MAX_MEANING_LENGTH } from '../../words/customItem';
import { collapseWhitespace } from './cleanText';
import { shortenMeaning } from './shortenMeaning';

const LONG_SENSE = 'very '.repeat(30);

test.each([
  ['at a semicolon', `to walk; to go, to leave; ${LONG_SENSE}`, 'to walk; to go, to leave'],
  ['at a sense number', `verb 1 walk 2 leave 3 ${LONG_SENSE}`, 'verb 1 walk 2 leave'],
  ['at a line break', `to walk\nto leave\n${LONG_SENSE}`, 'to walk to leave'],
  ['before an example', `verb 1 walk 好, 走吧。 Hǎo, zǒu ba. Go. 2 ${LONG_SENSE}`, 'verb 1 walk'],
  ['outside brackets', `to walk, to go, to leave (a; ${LONG_SENSE})`, 'to walk, to go'],
  ['between code points', '😀'.repeat(121), '😀'.repeat(120)],
])('cuts a long meaning %s', (_, meaning, expected) => {
  expect(shortenMeaning(meaning)).toBe(expected);
});

test('keeps a meaning of exactly the limit', () => {
  const meaning = 'to walk; to go; '.padEnd(MAX_MEANING_LENGTH, 'a');
  expect(shortenMeaning(meaning)).toBe(meaning);
});

test('returns a non-empty prefix within the limit', () => {
  const unit = fc.constantFrom(...'貓😀。;,()\n 2', 'walk', 'māo');
  fc.assert(
    fc.property(fc.string({ unit, minLength: 100, maxLength: 300 }), (text) => {
      const shortened = shortenMeaning(`a${text}`);
      expect(shortened).toMatch(/^a/);
      expect(collapseWhitespace(`a${text}`).startsWith(shortened)).toBe(true);
      expect(countCodePoints(shortened)).toBeLessThanOrEqual(MAX_MEANING_LENGTH);
    }),
  );
});
