import assert from 'node:assert/strict';
import { test } from 'node:test';

import { numberProvider } from '../src/translation/numbers/numberProvider';

function translateText(text) {
  return numberProvider.translate({ text, source: 'en', target: 'zh-TW' });
}

const CASES = {
  'translates numbers below 100': {
    zero: '零',
    One: '一',
    fifteen: '十五',
    'twenty-two': '二十二',
  },
  'translates digits': { 7: '七', 110: '一百一十', '1,000': '一千', '1,000,000': '一百萬' },
  'reads an article as one': { 'a hundred': '一百', 'a thousand and one': '一千零一' },
  'groups digits by four': {
    'ten thousand': '一萬',
    'one hundred fifty thousand': '十五萬',
    billion: '十億',
  },
  'writes one 零 for consecutive zeros': {
    101: '一百零一',
    1020: '一千零二十',
    10010: '一萬零一十',
  },
  'uses 兩 before 百 and larger units': {
    'two hundred': '兩百',
    22000: '兩萬兩千',
    120000: '十二萬',
  },
  'translates ordinals': {
    third: '第三',
    'the seventh': '第七',
    twentieth: '第二十',
    '21st': '第二十一',
  },
  'reads an ordinal after "a" as a fraction': { 'a third': '三分之一' },
};

for (const [name, expectedByText] of Object.entries(CASES)) {
  test(name, async () => {
    for (const [text, expected] of Object.entries(expectedByText)) {
      assert.equal((await translateText(text))?.translatedText, expected);
    }
  });
}

for (const text of [
  'second',
  'thirty seconds',
  'one third',
  'one hundredth',
  'one two',
  'twenty twenty',
  'hundred hundred',
  'hundred and',
  'north',
  '007',
  '2.5',
  '-5',
  '1000000000000',
]) {
  test(`does not translate "${text}" as a number`, async () => {
    assert.equal(await translateText(text), null);
  });
}
