import { extractHeadword } from './headword';

test.each([
  ['你/妳', '你'],
  ['腳踏車 ／ 自行車', '腳踏車'],
  ['臺/台北', '臺北'],
  ['週/星期', '週'],
  ['桌(子)', '桌'],
  ['椅子（˙ㄗ）', '椅子'],
  ['【貓】', '貓'],
  ['头发[頭髮]', '頭髮'],
  ['台北[臺/台北]', '臺北'],
  ['貓[動物]', '貓'],
])('reduces %s to %s', (text, expected) => {
  expect(extractHeadword(text)).toBe(expected);
});

test.each(['1/2杯', '加1/2杯', '我明天（星期三）去。', '他/她是學生，不是老師'])(
  'keeps %s',
  (text) => {
    expect(extractHeadword(text)).toBe(text);
  },
);
