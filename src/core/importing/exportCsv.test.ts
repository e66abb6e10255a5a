import fc from 'fast-check';
import Papa from 'papaparse';

import { importCandidates } from '../../../test/support/importing';
import { validateItem } from '../words/customItem';
import { extractHanCharacters } from '../zhuyin/han';
import { FINALS, INITIALS, MEDIALS } from '../zhuyin/keys';
import { isWellFormedSyllable } from '../zhuyin/syllable';
import { decodeFile } from './decodeFile';
import { exportCsv } from './exportCsv';

const ITEM = { hanzi: '你/妳', zhuyin: ['ㄋㄧˇ', 'ㄋㄞˇ'], meaning: 'you, thou' };

function importCsv(csv) {
  return importCandidates(decodeFile({ name: 'export.csv', bytes: Buffer.from(csv) }));
}

test('writes a byte order mark, a header and CRLF line endings', () => {
  expect(exportCsv([ITEM])).toBe(
    '\ufeffChinese,Meaning,Zhuyin (exact)\r\n你/妳,"you, thou",ㄋㄧˇ ㄋㄞˇ\r\n',
  );
});

test.each(['=1+1', '+1', '-ly', '@home', '\t=1', '=1\n+1', '007', '1/2'])(
  'writes %j as text',
  (meaning) => {
    expect(exportCsv([{ ...ITEM, meaning }])).toContain(`,"'${meaning}",`);
  },
);

test.each([';', '\t'])(
  'imports an export that was saved again with the delimiter %j',
  async (delimiter) => {
    const { data } = Papa.parse(exportCsv([ITEM]), { delimiter: ',' });
    expect(await importCsv(Papa.unparse(data, { delimiter, quotes: true }))).toEqual([ITEM]);
  },
);

test('imports an export with a title and reordered columns', async () => {
  const records = Papa.parse(exportCsv([ITEM]), { delimiter: ',' }).data.map((record) =>
    record.reverse(),
  );
  expect(await importCsv(Papa.unparse([['我的生詞'], ...records]))).toEqual([ITEM]);
});

test('generates Zhuyin for a row that was added to an export', async () => {
  expect(await importCsv(`${exportCsv([ITEM])}貓,cat\n`)).toEqual([
    ITEM,
    { hanzi: '貓', zhuyin: ['ㄇㄠ'], meaning: 'cat' },
  ]);
});

test('imports any valid items back unchanged', async () => {
  const arbitraryText = fc.string({
    unit: fc.oneof(
      fc.constantFrom(...'行头/()[]。，,;|"\'=+-@#1aㄇ \t\r\n\0\ufeff\ufffd\ueab2\uf900'),
      fc.constantFrom('//', '\r\n', '<b>', '&amp;', '[sound:a.mp3]', '1. ', '007', 'nǐ', '第一課'),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    ),
  });
  const arbitrarySyllable = fc
    .tuple(...[INITIALS, MEDIALS, FINALS, 'ˊˇˋ˙'].map((parts) => fc.constantFrom('', ...parts)))
    .map((parts) => parts.join(''))
    .filter(isWellFormedSyllable);
  const arbitraryItem = fc
    .tuple(arbitraryText, fc.constantFrom(...'貓学\u{30EDD}\u2f08'), arbitraryText)
    .map((parts) => parts.join(''))
    .chain((hanzi) => {
      const { length } = extractHanCharacters(hanzi);
      const zhuyin = fc.array(arbitrarySyllable, { minLength: length, maxLength: length });
      return fc.record({ hanzi: fc.constant(hanzi), zhuyin, meaning: arbitraryText });
    })
    .filter((item) => validateItem(item) === null);

  await fc.assert(
    fc.asyncProperty(fc.array(arbitraryItem, { minLength: 1 }), async (items) => {
      expect(await importCsv(exportCsv(items))).toEqual(items);
    }),
    { numRuns: 500 },
  );
});
