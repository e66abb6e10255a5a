import { dictionary, importCandidates, importHanzi } from '../../../test/support/importing';
import { createCandidate } from './createCandidate';

const UNKNOWN_CHARACTER = '\u{30EDD}';

function prepareRow(row) {
  return createCandidate({ meaning: '', ...row }, dictionary);
}

test('generates Zhuyin and keeps the meaning', () => {
  expect(prepareRow({ hanzi: '你好', meaning: 'hi' })).toStrictEqual({
    hanzi: '你好',
    zhuyin: ['ㄋㄧˇ', 'ㄏㄠˇ'],
    meaning: 'hi',
  });
});

test('converts Simplified text and records the original', () => {
  expect(prepareRow({ hanzi: '头发' })).toMatchObject({
    hanzi: '頭髮',
    simplifiedText: '头发',
  });
});

test.each(['你/妳', '1. 電視(機)。好！', '皇后 queen'])('keeps the text %s as typed', (hanzi) => {
  expect(prepareRow({ hanzi }).hanzi).toBe(hanzi);
});

test('fills an empty meaning for the chosen reading', () => {
  expect(prepareRow({ hanzi: '長', reading: 'cháng' }).meaning).toMatch(/long/);
  expect(prepareRow({ hanzi: '長', reading: 'zhǎng' }).meaning).toMatch(/grow|chief/);
});

test('keeps duplicates', async () => {
  expect(await importCandidates('貓\n貓', 'paste')).toHaveLength(2);
});

test.each([
  ['first', '貓\t猫\tcat\n麵\t面\tnoodles'],
  ['second', '猫\t貓\tcat\n面\t麵\tnoodles'],
])('takes the Traditional column when it is %s', async (_, text) => {
  expect(await importHanzi(text)).toEqual(['貓', '麵']);
});

test('takes the Traditional column of a single row that is valid Traditional in both', async () => {
  expect(await importHanzi('面\t麵\tmiàn\tnoodles')).toEqual(['麵']);
});

test('takes the Simplified cell where the Traditional one is empty', async () => {
  expect(await importHanzi('猫\t貓\tcat\n你\t\tyou\n面\t麵\tnoodles')).toEqual(['貓', '你', '麵']);
});

test('converts the words of a Simplified list that are also valid Traditional', async () => {
  expect(await importHanzi('学校\n几\n咸')).toEqual(['學校', '幾', '鹹']);
});

test('keeps those words in a Traditional list with one Simplified item', async () => {
  expect(await importHanzi('學校\n電腦\n里\n头发')).toEqual(['學校', '電腦', '里', '頭髮']);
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
  expect(prepareRow({ hanzi, reading }).zhuyin.join(' ')).toBe(expected);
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
  ['什麼', 'ㄕㄣˊ ˙ㄇㄛ', 'ㄕㄣˊ ㄇㄜ˙'],
  ['什麼', 'shénmo', 'ㄕㄣˊ ㄇㄜ˙'],
  ['貓', 'gǒu', 'ㄇㄠ'],
  ['貓', 'māo mī', 'ㄇㄠ'],
])('keeps the dictionary reading of %s despite the listed %s', (hanzi, reading, expected) => {
  expect(prepareRow({ hanzi, reading }).zhuyin.join(' ')).toBe(expected);
});

test('leaves the reading of an unknown character empty', () => {
  expect(prepareRow({ hanzi: `${UNKNOWN_CHARACTER}麵` }).zhuyin).toEqual(['', 'ㄇㄧㄢˋ']);
});
