import fc from 'fast-check';

import { createLine } from '../test/syntheticImages';
import { groupWrappedLines } from './groupWrappedLines';

const joinWrappedLines = (lines) =>
  groupWrappedLines(lines).map((group) => group.map(({ text }) => text).join(''));
const joinBlock = (texts) =>
  joinWrappedLines(texts.map((text, index) => createLine(text, 0, 16 * index)));

test.each([
  ['a sentence that reaches the margin', ['我每天早上搭捷運去學', '校上課。']],
  ['a sentence of three lines', ['我每天早上搭捷運', '去學校上中文課和', '書法課。']],
  ['a long message without punctuation', ['我們明天下午一起去看電影好', '不好']],
])('joins %s', (_, texts) => {
  expect(joinBlock(texts)).toEqual([texts.join('')]);
});

test.each([
  ['complete sentences', ['臺灣的夏天又熱又潮濕。', '老師說學注音並不難。']],
  [
    'unpunctuated sentences',
    ['我每天早上搭捷運去學校上課', '週末我們一起去夜市吃小吃', '他的中文說得越來越流利了'],
  ],
  ['unpunctuated sentences and a question', ['我每天早上搭捷運', '你要不要一起去？']],
  ['menu entries', ['招牌紅燒半筋半肉麵', '滷肉飯', '蚵仔煎']],
  ['a heading and its paragraph', ['第一課我的家人們', '我家有五個人，爸爸媽媽和兩個姊姊。']],
  ['the turns of a dialogue', ['小明：你好，好久不見', '小華：你好。']],
])('does not join %s', (_, texts) => {
  expect(joinBlock(texts)).toEqual(texts);
});

test('joins a short line that ends in a comma', () => {
  expect(joinBlock(['每到夏天，', '爺爺就坐在樹下說故事。'])).toHaveLength(1);
});

test('joins vertical lines', () => {
  const lines = [
    createLine('門前有一棵很高的', 16, 0, 'vertical'),
    createLine('榕樹。', 0, 0, 'vertical'),
  ];
  expect(joinWrappedLines(lines)).toEqual(['門前有一棵很高的榕樹。']);
});

test('does not join the messages of two speakers', () => {
  const lines = [createLine('我們去看電影好不好', 0, 0), createLine('好啊！幾點見面？', 80, 25)];
  expect(joinWrappedLines(lines)).toHaveLength(2);
});

test('neither loses nor reorders text', () => {
  const arbitraryText = fc.string({ unit: fc.constantFrom(...'你好嗎，。'), minLength: 1 });
  fc.assert(
    fc.property(fc.array(arbitraryText), (texts) => {
      expect(joinBlock(texts).join('')).toBe(texts.join(''));
    }),
  );
});
