import fc from 'fast-check';

import { extractHanCharacters } from '../../zhuyin/han';
import { cleanText } from './cleanText';

function expectCleanedText(rawText, expectedText) {
  expect(cleanText(rawText)).toBe(expectedText);
}

test.each([
  ['好啊!幾點見面?', '好啊！幾點見面？'],
  ['沒 問題 , 待會見', '沒問題，待會見'],
])('normalises the punctuation of %j', expectCleanedText);

test.each([
  ['滷肉飯....$35', '滷肉飯'],
  ['牛肉麵 NT$1,500', '牛肉麵'],
  ['貢丸湯 30元', '貢丸湯'],
  ['豆花 35元', '豆花'],
  ['燒賣 60', '燒賣'],
  ['120元', ''],
])('removes the price from %j', expectCleanedText);

test.each([
  ['計程車 jichengche taxi', '計程車'],
  ['護照(huzhao)', '護照'],
  ['郵局: post office', '郵局'],
  ['9:41 Amy', ''],
])('removes the Latin text from %j', expectCleanedText);

test.each([
  ['這杯咖啡只要 50 元', '這杯咖啡只要50元'],
  ['我的電話是02 2511 1687', '我的電話是02 2511 1687'],
  ['3 天後見', '3天後見'],
  ['我想去唱 KTV', '我想去唱KTV'],
  ['LINE 給我', 'LINE給我'],
  ['我每天都用Google Maps', '我每天都用Google Maps'],
])('keeps the spaced letters and digits of %j', expectCleanedText);

test.each([
  ['訂購專線:(02)22112580', '訂購專線：'],
  ['網站：https://example.org/menu', '網站：'],
])('removes the contact details from %j', expectCleanedText);

test('removes a list number', () => expectCleanedText('12. 請把門關起來。', '請把門關起來。'));

test('removes stray symbols', () => expectCleanedText('|雨_傘~', '雨傘'));

test.each([
  '這本書350元。',
  '7點在MRT站見',
  '我們9:30見面',
  '我想去KTV。',
  '3天後見',
  '這杯咖啡只要50元',
  '我想去唱KTV',
  'T恤',
  '我的房間是305',
  '降雨機率：20%',
  '我買了一支iPhone',
])('keeps the letters and digits of %j', (text) => expectCleanedText(text, text));

test.each(['老闆說：「歡迎光臨。」', '「你好」'])('keeps the brackets of %j', (text) =>
  expectCleanedText(text, text),
);

test('keeps every Han character of a line without a price', () => {
  const arbitraryText = fc.string({ unit: fc.constantFrom(...'你好嗎ab12 ,.?!:()$「」。|') });
  fc.assert(
    fc.property(arbitraryText, (text) => {
      expect(extractHanCharacters(cleanText(text))).toEqual(extractHanCharacters(text));
    }),
  );
});
