import assert from 'node:assert/strict';
import { test } from 'node:test';

import { loadDictionary } from '../src/translation/english/dictionary';
import {
  createEnglishVocabulary,
  loadEnglishLexicons,
  lookUpEnglishText,
} from '../src/translation/english/englishVocabulary';
import { createLocalProvider } from '../src/translation/localProvider';

const dictionary = loadDictionary();
const provider = createLocalProvider('en', (phrasebook) =>
  createEnglishVocabulary(loadEnglishLexicons(phrasebook, dictionary)),
);

function translateText(text) {
  return provider.translate({ text, source: 'en', target: 'zh-TW' });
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
  'finds the infinitive of a verb phrase': { 'got used to': '習慣', 'fell asleep': '睡著' },
  'translates chat words': { haha: '哈哈', 'to get used to': '習慣' },
  'prefers the phrasebook to the dictionary': { shirt: '襯衫', 'second-hand': '二手' },
  'keeps a plural with its own meaning': { glasses: '眼鏡', shorts: '短褲' },
  'accepts British spelling': { neighbour: '鄰居', kilometres: '公里', apologise: '道歉' },
  'separates a verb from a noun': { 'to book': '預訂', 'a book': '書', 'to train': '訓練' },
  'translates possessives': {
    your: '你的',
    mine: '我的',
    his: '他的',
    hers: '她的',
    its: '它的',
    our: '我們的',
    their: '他們的',
  },
  'translates object and reflexive pronouns': { her: '她', them: '他們', myself: '我自己' },
  'translates prepositions': { at: '在', on: '在', by: '被', than: '比', toward: '往' },
  'translates modal verbs': { may: '可以', could: '可以', will: '會', "couldn't": '不能' },
  'translates conjunctions': { but: '但是', nor: '也不', 'as long as': '只要' },
  'separates a noun from a function word': { 'a mine': '礦坑', 'a will': '遺囑', 'a can': '罐頭' },
  'translates days and months': { monday: '星期一', march: '三月', May: '五月', June: '六月' },
  'translates frequent words': { money: '錢', head: '頭', today: '今天', children: '小孩' },
  'reads dotted letters as an acronym': { 'a.m.': '上午', 'A. M.': '上午', 'U.S.': '美國' },
  'reads capital letters as an acronym': {
    US: '美國',
    'the US': '美國',
    IT: '資訊科技',
    LED: '發光二極體',
  },
  'does not read a word as an acronym': {
    am: '是',
    us: '我們',
    Us: '我們',
    It: '它',
    Who: '誰',
    led: '帶領',
  },
  'prefers a glossary name for a capitalized word': { Turkey: '土耳其', Polish: '波蘭文' },
  'prefers the ordinary word in lower case': { turkey: '火雞', 'A turkey': '火雞', polish: '擦亮' },
  'accepts a capitalized ordinary word': { Your: '你的', Giraffe: '長頸鹿', Bush: '灌木' },
  'accepts a name in lower case': { taiwan: '台灣', japan: '日本', usa: '美國' },
  'does not abbreviate a country': { Canada: '加拿大', Belgium: '比利時', Slovakia: '斯洛伐克' },
  'finds a place whose entry has a description': {
    London: '倫敦',
    Tokyo: '東京',
    'Hong Kong': '香港',
  },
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

for (const [text, expected] of Object.entries({
  Turkey: '火雞',
  Polish: '擦亮',
  May: '可以',
  may: '五月',
  us: '美國',
  IT: '它',
  her: '她的',
})) {
  test(`offers ${expected} as an alternative for "${text}"`, async () => {
    const { alternatives } = await translateText(text);
    assert.ok(alternatives.some((alternative) => alternative.text === expected));
  });
}

test('adds no mainland alternative to a glossary entry', async () => {
  assert.deepEqual(await translateText('potato'), { translatedText: '馬鈴薯' });
});

test("the dictionary alone ranks Taiwan's term above the mainland's", () => {
  assert.equal(lookUpEnglishText([dictionary], 'software')[0].text, '軟體');
});

for (const text of [
  'my cat eats potatoes',
  'red taxi',
  'thank you, taxi',
  'qwzx',
  '1.0',
  '-5',
  '?!',
  'C++',
  '__proto__',
]) {
  test(`has no translation of "${text}"`, async () => {
    assert.equal(await translateText(text), null);
  });
}
