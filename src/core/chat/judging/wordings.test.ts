import { expandPattern } from './wordings';

test.each([
  ['你好', ['你好']],
  ['(坐|搭)車', ['坐車', '搭車']],
  ['(我)?到了', ['我到了', '到了']],
  ['((一|1)杯)?茶', ['一杯茶', '茶', '1杯茶']],
])('expandPattern expands %s', (pattern, expected) => {
  expect(expandPattern(pattern)).toEqual(expected);
});
