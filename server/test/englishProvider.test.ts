import assert from 'node:assert/strict';
import { test } from 'node:test';

import { loadDictionary } from '../src/translation/english/dictionary';
import { createEnglishProvider } from '../src/translation/english/englishProvider';
import { loadGlossary, readGlossaryRows } from '../src/translation/english/glossary';
import { createTraditionalConverter } from '../src/translation/model/traditionalConverter';

const dictionary = loadDictionary();
const glossary = loadGlossary();

function translateText(text, lexicons = [glossary, dictionary]) {
  return createEnglishProvider(lexicons).translate({ text, source: 'en', target: 'zh-TW' });
}

const CASES = {
  "gives Taiwan's word": { taxi: '計程車', bicycle: '腳踏車', potato: '馬鈴薯' },
  'falls back to the dictionary': { giraffe: '長頸鹿', 'hot spring': '溫泉' },
  'ignores case and punctuation': {
    'TAXI!': '計程車',
    'Thank  you.': '謝謝',
    '“Ice-cream”': '冰淇淋',
  },
  'ignores accents and full-width letters': { café: '咖啡廳', ｔａｘｉ: '計程車' },
  'accepts any form of a contraction': {
    'I don’t know': '我不知道',
    'i dont know': '我不知道',
    'I do not know': '我不知道',
  },
  'finds the singular': { potatoes: '馬鈴薯', knives: '刀子', 'convenience stores': '便利商店' },
  'finds the infinitive': { ate: '吃', studied: '讀書', sells: '賣' },
  'keeps a plural with its own meaning': { glasses: '眼鏡', shorts: '短褲' },
  'accepts British spelling': { neighbour: '鄰居', kilometres: '公里', apologise: '道歉' },
  'separates a verb from a noun': { 'to book': '預訂', 'a book': '書', 'to train': '訓練' },
  'keeps an article that changes the meaning': { 'a little': '一點', little: '小' },
};

for (const [name, expectedByText] of Object.entries(CASES)) {
  test(name, async () => {
    for (const [text, expected] of Object.entries(expectedByText)) {
      assert.equal((await translateText(text))?.translatedText, expected);
    }
  });
}

test('gives other senses as alternatives with their meanings', async () => {
  assert.deepEqual(await translateText('mouse'), {
    translatedText: '滑鼠',
    alternatives: [{ text: '老鼠', meaning: 'mouse (animal); rat' }],
  });
});

test('adds no mainland alternative to a glossary entry', async () => {
  assert.deepEqual(await translateText('potato'), { translatedText: '馬鈴薯' });
});

test("the dictionary alone ranks Taiwan's term above the mainland's", async () => {
  assert.equal((await translateText('software', [dictionary])).translatedText, '軟體');
});

for (const text of [
  'my cat eats potatoes',
  'red taxi',
  'thank you, taxi',
  'qwzx',
  '?!',
  'C++',
  '__proto__',
]) {
  test(`has no translation of "${text}"`, async () => {
    assert.equal(await translateText(text), null);
  });
}

test('every glossary translation is in Traditional characters', () => {
  const convertToTraditional = createTraditionalConverter();
  const invalidTexts = readGlossaryRows()
    .flatMap(({ translations }) => translations)
    .filter(
      (text) => !/^[\p{Script=Han}A-Z，？]+$/u.test(text) || convertToTraditional(text) !== text,
    );
  assert.deepEqual(invalidTexts, []);
});

test('no glossary row is repeated', () => {
  const terms = readGlossaryRows().map(({ english }) => english);
  const repeatedTerms = terms.filter((term, index) => terms.indexOf(term) !== index);
  assert.deepEqual(repeatedTerms, []);
});
