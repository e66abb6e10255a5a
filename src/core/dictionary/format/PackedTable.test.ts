import fc from 'fast-check';

import { PackedTable, packTable } from './PackedTable';

const keyArbitrary = fc.string({
  unit: fc.constantFrom(...'一丁好𩵚'),
  minLength: 1,
  maxLength: 4,
});
const contentArbitrary = fc
  .array(fc.tuple(keyArbitrary, fc.array(fc.nat(0xffbf))), { maxLength: 80, size: 'max' })
  .map((records) => new Map(records));

test('findValue agrees with a Map', () => {
  fc.assert(
    fc.property(contentArbitrary, keyArbitrary, (content, otherKey) => {
      const table = new PackedTable(packTable(content));
      for (const key of [...content.keys(), otherKey, '']) {
        const value = table.findValue(key);
        expect(value && [...value]).toEqual(content.get(key));
      }
    }),
  );
});

test('listPrefixMatches returns every key at the index, shortest first', () => {
  fc.assert(
    fc.property(contentArbitrary, keyArbitrary, (content, text) => {
      const matches = new PackedTable(packTable(content)).listPrefixMatches(`a${text}`, 1);
      const expectedKeys = [...content.keys()].filter((key) => text.startsWith(key)).sort();
      expect(matches.map(({ key }) => key)).toEqual(expectedKeys);
    }),
  );
});

test.each([
  ['an empty key', '', []],
  ['an overlong key', '好'.repeat(64), []],
  ['a value that looks like a record marker', '好', [0xffc1]],
])('packTable rejects %s', (_name, key, value) => {
  expect(() => packTable(new Map([[key, value]]))).toThrow(RangeError);
});
