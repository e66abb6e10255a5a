import { loadDictionaryFromDisk } from '../../../tools/dictionary/loadDictionaryFromDisk';
import { createCandidates } from './createCandidates';
import { parseImport } from './parseImport';

const dictionary = loadDictionaryFromDisk();
const UNKNOWN_CHARACTER = '\u{30EDD}';

function createCandidate(row) {
  return createCandidates([{ meaning: '', ...row }], dictionary)[0];
}

test('generates Zhuyin and keeps the meaning', () => {
  expect(createCandidate({ hanzi: '你好', meaning: 'hi' })).toStrictEqual({
    hanzi: '你好',
    zhuyin: ['ㄋㄧˇ', 'ㄏㄠˇ'],
    meaning: 'hi',
  });
});

test('converts Simplified text and records the original', () => {
  expect(createCandidate({ hanzi: '头发' })).toMatchObject({
    hanzi: '頭髮',
    simplifiedText: '头发',
  });
});

test.each(['你/妳', '1. 電視(機)。好！', '皇后 queen'])('keeps the text %s as typed', (hanzi) => {
  expect(createCandidate({ hanzi }).hanzi).toBe(hanzi);
});

test('fills an empty meaning for the chosen reading', () => {
  expect(createCandidate({ hanzi: '長', reading: 'cháng' }).meaning).toMatch(/long/);
  expect(createCandidate({ hanzi: '長', reading: 'zhǎng' }).meaning).toMatch(/grow|chief/);
});

test('creates a candidate from 200,000 characters without punctuation', () => {
  expect(createCandidate({ hanzi: '貓'.repeat(200_000) }).zhuyin).toHaveLength(200_000);
});

test('keeps duplicates', () => {
  expect(createCandidates(parseImport('貓\n貓', 'paste'), dictionary)).toHaveLength(2);
});

test.each([
  ['first', '貓\t猫\tcat\n麵\t面\tnoodles'],
  ['second', '猫\t貓\tcat\n面\t麵\tnoodles'],
])('takes the Traditional column when it is %s', (_, text) => {
  const candidates = createCandidates(parseImport(text, 'file'), dictionary);
  expect(candidates.map(({ hanzi }) => hanzi)).toEqual(['貓', '麵']);
});

test('takes the Traditional column of a single row that is valid Traditional in both', () => {
  expect(createCandidates(parseImport('面\t麵\tmiàn\tnoodles', 'file'), dictionary)[0].hanzi).toBe(
    '麵',
  );
});

test.each([
  ['行', 'háng', 'ㄏㄤˊ'],
  ['行', 'xing2', 'ㄒㄧㄥˊ'],
  ['行', 'hang', 'ㄏㄤˊ'],
  ['得', 'ㄉㄟˇ', 'ㄉㄟˇ'],
  ['地', 'de', 'ㄉㄜ˙'],
  ['地', 'dì', 'ㄉㄧˋ'],
  ['还', 'huán', 'ㄏㄨㄢˊ'],
  ['好學', 'hǎoxué', 'ㄏㄠˇ ㄒㄩㄝˊ'],
  ['好學', 'hàoxué', 'ㄏㄠˋ ㄒㄩㄝˊ'],
  ['我還你', 'wǒ huán nǐ', 'ㄨㄛˇ ㄏㄨㄢˊ ㄋㄧˇ'],
  [UNKNOWN_CHARACTER, 'miàn', 'ㄇㄧㄢˋ'],
])('takes the reading of %s from the listed %s', (hanzi, reading, expected) => {
  expect(createCandidate({ hanzi, reading }).zhuyin.join(' ')).toBe(expected);
});

test.each([
  ['垃圾', 'lājī', 'ㄌㄜˋ ㄙㄜˋ'],
  ['星期', 'xīngqī', 'ㄒㄧㄥ ㄑㄧˊ'],
  ['品質', 'pǐnzhì', 'ㄆㄧㄣˇ ㄓˊ'],
  ['期', 'qī', 'ㄑㄧˊ'],
  ['朋友', 'péngyou', 'ㄆㄥˊ ㄧㄡˇ'],
  ['你好', 'níhǎo', 'ㄋㄧˇ ㄏㄠˇ'],
  ['不是', 'búshì', 'ㄅㄨˋ ㄕˋ'],
  ['一樣', 'ㄧˊ ㄧㄤˋ', 'ㄧ ㄧㄤˋ'],
  ['貓', 'gǒu', 'ㄇㄠ'],
  ['貓', 'māo mī', 'ㄇㄠ'],
])('keeps the dictionary reading of %s despite the listed %s', (hanzi, reading, expected) => {
  expect(createCandidate({ hanzi, reading }).zhuyin.join(' ')).toBe(expected);
});

test('leaves the reading of an unknown character empty', () => {
  expect(createCandidate({ hanzi: `${UNKNOWN_CHARACTER}麵` }).zhuyin).toEqual(['', 'ㄇㄧㄢˋ']);
});
