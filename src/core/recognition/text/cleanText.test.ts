import fc from 'fast-check';

import { extractHanCharacters } from '../../zhuyin/han';
import { cleanText } from './cleanText';

test.each([
  ['好啊!幾點見面?', '好啊！幾點見面？'],
  ['沒 問題 , 待會見', '沒問題，待會見'],
  ['滷肉飯....$35', '滷肉飯'],
  ['牛肉麵 NT$1,500', '牛肉麵'],
  ['貢丸湯 30元', '貢丸湯'],
  ['計程車 jichengche taxi', '計程車'],
  ['護照(huzhao)', '護照'],
  ['郵局: post office', '郵局'],
  ['12. 請把門關起來。', '請把門關起來。'],
  ['|雨_傘~', '雨傘'],
  ['120元', ''],
  ['9:41 Amy', ''],
])('cleans %j to %j', (rawText, expectedText) => {
  expect(cleanText(rawText)).toBe(expectedText);
});

test.each([
  '這本書350元。',
  '7點在MRT站見',
  '我們9:30見面',
  '我想去KTV。',
  '老闆說：「歡迎光臨。」',
  '「你好」',
])('keeps %j', (text) => {
  expect(cleanText(text)).toBe(text);
});

test('keeps every Han character of a line without a price', () => {
  const arbitraryText = fc.string({ unit: fc.constantFrom(...'你好嗎ab12 ,.?!:()$「」。|') });
  fc.assert(
    fc.property(arbitraryText, (text) => {
      expect(extractHanCharacters(cleanText(text))).toEqual(extractHanCharacters(text));
    }),
  );
});
