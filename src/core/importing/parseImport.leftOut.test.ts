import { dictionary, importText } from '../../../test/support/importing';
import { readLeftOutLine } from './readLeftOutLine';

test.each([
  ['title', '第三課 生詞', '第三課 生詞\n貓,cat'],
  ['title', '期中考範圍', '期中考範圍\nWord,Meaning\n貓,cat'],
  ['emptyColumn', '動物', 'No,Word,Meaning\n動物,,\n1,貓,cat'],
  ['header', '中文,拼音,越南文', '中文,拼音,越南文\n貓,māo,mèo'],
  ['comment', '// 動物', '// 動物\n貓\tmao1\tcat'],
  ['markup', '[ti:問候]', '[ti:問候]\n[00:12.30]你好'],
  ['timestamp', '00:01.000 --> 00:03.000', '00:01.000 --> 00:03.000\n你好'],
  ['attachment', '20:02\t小美\t[貼圖]', '20:01\t小美\t你好\n20:02\t小美\t[貼圖]'],
  ['emptyColumn', 'OK,好的', 'Word,Meaning\n貓,cat\nOK,好的'],
  ['noChinese', 'Pets', 'Pets\n貓\n狗'],
  ['noChinese', 'Sent from my phone', '我到了。你在哪裡？\nSent from my phone'],
  ['noChinese', 'https://example.com', '你看！ https://example.com'],
])('gives the reason "%s" for %j', async (reason, text, input) => {
  const { leftOutLines } = await importText(input, 'paste');
  expect(leftOutLines).toContainEqual(expect.objectContaining({ reason, text }));
});

test.each([
  ['中文,English', { hanzi: '中文', meaning: 'English' }],
  ['// 動物', { hanzi: '動物', meaning: '' }],
  ['Pets', { hanzi: '', meaning: 'Pets' }],
])('reads the left-out line %j as an item on request', (text, expected) => {
  expect(readLeftOutLine({ text }, dictionary)).toEqual(expected);
});
