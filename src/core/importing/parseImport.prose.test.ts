import { formatRows } from '../../../test/support/importing';

test.each([
  ['我餓了。你呢？走吧！', ['我餓了。', '你呢？', '走吧！']],
  ['早安\n\n\t晚安', ['早安', '晚安']],
  ['他說：「走吧！」我說：「真的？！」', ['他說：「走吧！」', '我說：「真的？！」']],
  ['"走吧。"他說。"好。"\n我們走了。', ['"走吧。"', '他說。', '"好。"', '我們走了。']],
  ['你好嗎?我很好,謝謝!', ['你好嗎?', '我很好,謝謝!']],
  [
    '我看了 The Lord of the Rings 這本書。很好看。',
    ['我看了 The Lord of the Rings 這本書。', '很好看。'],
  ],
  ['這個要1,000元。太貴了。', ['這個要1,000元。', '太貴了。']],
  ['房子要1,000,000元。', ['房子要1,000,000元。']],
  ['我學中文,他學英文。\n我們是朋友', ['我學中文,他學英文。', '我們是朋友']],
  ['我學中文，他學英文\n我們是朋友', ['我學中文，他學英文', '我們是朋友']],
  ['我每天背單字\n第一課很難。', ['我每天背單字', '第一課很難。']],
  ['我叫 Tom,Tom Lee。你呢？', ['我叫 Tom,Tom Lee。', '你呢？']],
  ['蘋果、香蕉、西瓜', ['蘋果、香蕉、西瓜']],
])('splits the paste %j', async (text, expected) => {
  expect(await formatRows(text, 'paste')).toEqual(expected.map((hanzi) => `${hanzi}|`));
});

test('keeps a line of a file as one item', async () => {
  expect(await formatRows('我餓了。你呢？', 'file')).toEqual(['我餓了。你呢？|']);
});

test('splits a line of a file that is too long for one item', async () => {
  expect(await formatRows('今天天氣很好。'.repeat(9), 'file')).toEqual(
    Array(9).fill('今天天氣很好。|'),
  );
});
