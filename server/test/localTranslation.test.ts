import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { LANGUAGES } from '../../src/core/meanings/meanings';
import { MAX_MEANING_LENGTH } from '../../src/core/words/customItem';
import { createTranslationProviders } from '../src/translation/createTranslationProviders';
import { createPhrasebook } from '../src/translation/phrasebook';
import { getCapabilities, translateText } from '../src/translation/translateText';

const providers = createTranslationProviders();

/** Resolves to the translation, or to the `ApiError` that has the suggestions. */
function requestTranslation(source, text) {
  return translateText(providers, { text, source, target: 'zh-TW' }).catch((error) => {
    if (error.code !== 'unsupportedText') throw error;
    return error;
  });
}

test('the capabilities list eight languages and no model', () => {
  assert.deepEqual(getCapabilities(providers), {
    dictionaryLanguages: ['en', 'ja', 'ko', 'vi', 'id', 'de', 'fr', 'es'],
    hasModel: false,
  });
});

describe('words', () => {
  const CASES = [
    ['ja', "gives Taiwan's word", { じゃがいも: '馬鈴薯', タクシー: '計程車' }],
    ['ja', 'accepts kanji and each kind of kana', { 猫: '貓', ねこ: '貓', ネコ: '貓', ﾈｺ: '貓' }],
    ['ja', 'accepts polite and past forms', { 飲みます: '喝', 食べた: '吃', 寒いです: '冷' }],
    ['ja', 'does not copy kanji that differ in meaning', { 手紙: '信', 新聞: '報紙' }],
    ['ko', "gives Taiwan's word", { 감자: '馬鈴薯', 파인애플: '鳳梨' }],
    ['ko', 'accepts polite forms', { 먹어요: '吃', 마셨어요: '喝', 갑니다: '去', 더워요: '熱' }],
    ['ko', 'accepts a plural', { 친구들: '朋友' }],
    ['vi', "gives Taiwan's word", { 'khoai tây': '馬鈴薯', 'xe đạp': '腳踏車' }],
    ['vi', 'accepts missing accents', { 'cam on': '謝謝', 'xe dap': '腳踏車' }],
    ['vi', 'accepts either tone placement', { 'văn hóa': '文化', 'văn hoá': '文化' }],
    ['vi', 'accepts decomposed accents', { ['cà phê'.normalize('NFD')]: '咖啡' }],
    ['vi', 'ignores a classifier', { 'những con mèo': '貓' }],
    ['id', "gives Taiwan's word", { kentang: '馬鈴薯', nanas: '鳳梨' }],
    ['id', 'accepts affixes and plurals', { 'buku-buku': '書', kucingku: '貓', dibeli: '買' }],
    ['in', 'is the legacy code of Indonesian', { kucing: '貓' }],
    ['de', "gives Taiwan's word", { Kartoffel: '馬鈴薯', 'U-Bahn': '捷運' }],
    ['de', 'ignores articles and plurals', { 'der Hund': '狗', Äpfel: '蘋果', katzen: '貓' }],
    ['de', 'accepts other spellings of umlauts', { Tuer: '門', Schlussel: '鑰匙' }],
    ['de', 'separates a noun by its capital', { 'das Essen': '食物', essen: '吃' }],
    ['fr', "gives Taiwan's word", { 'pommes de terre': '馬鈴薯', vélo: '腳踏車' }],
    ['fr', 'ignores articles and accents', { 'l’eau': '水', ecole: '學校', 'des oeufs': '蛋' }],
    ['es-MX', "gives Taiwan's word", { patata: '馬鈴薯', piña: '鳳梨' }],
    ['es', 'accepts inflected forms', { 'los gatos': '貓', canciones: '歌', duermo: '睡覺' }],
    ['es', 'ignores punctuation and case', { '¡GRACIAS!': '謝謝' }],
  ];

  for (const [source, name, expectedByText] of CASES) {
    test(`${source} ${name}`, async () => {
      for (const [text, expected] of Object.entries(expectedByText)) {
        assert.equal((await requestTranslation(source, text)).translatedText, expected, text);
      }
    });
  }

  for (const [source, text] of [
    ['ja', '泳ぎません'],
    ['ko', '안 먹어요'],
    ['de', 'kein Hund'],
    ['fr', 'constructor'],
    ['es', '?!'],
  ]) {
    test(`${source} has no translation of "${text}"`, async () => {
      assert.equal((await requestTranslation(source, text)).translatedText, undefined);
    });
  }
});

describe('the phrasebook', () => {
  for (const language of LANGUAGES) {
    test(`translates every sentence and chat line from ${language}`, async () => {
      const { sentences, chatLines } = createPhrasebook(language);
      assert.ok(sentences.length > 0 && chatLines.length > 0);
      for (const { meaning } of [...sentences, ...chatLines]) {
        assert.ok((await requestTranslation(language, meaning)).translatedText, meaning);
      }
    });
  }

  test('ignores case and punctuation', async () => {
    const { translatedText } = await requestTranslation('en', 'the air conditioner is broken');
    assert.equal(translatedText, '冷氣壞了');
  });

  test('does not answer a question with a statement', async () => {
    const { translatedText } = await requestTranslation('en', 'The air conditioner is broken?');
    assert.equal(translatedText, undefined);
  });

  test("prefers a word to a chat's short reply", async () => {
    assert.equal((await requestTranslation('en', 'Large.')).translatedText, '大');
  });
});

describe('suggestions', () => {
  for (const [source, text, expectedWords] of [
    ['en', 'I like coffee', '喜歡 咖啡'],
    ['en', 'Our air conditioner was broken', '冷氣 壞掉'],
    ['en', 'We book a book', '預訂 書'],
    ['en', 'My sister’s cats are bigger', '姊姊 貓 大'],
    ['ja', '猫はりんごを食べません', '貓 蘋果 吃'],
    ['ko', '저는 커피를 좋아해요', '咖啡 喜歡'],
    ['vi', 'tôi mua xe đạp', '買 腳踏車'],
    ['id', 'kucing saya suka kopi', '貓 喜歡 咖啡'],
    ['de', 'Die Klimaanlage ist kaputt', '冷氣 壞掉'],
    ['fr', 'J’aime le café', '喜歡 咖啡'],
    ['es', 'El aire acondicionado está roto', '冷氣 壞掉'],
  ]) {
    test(`"${text}" gives ${expectedWords}`, async () => {
      const { suggestions } = await requestTranslation(source, text);
      assert.equal(suggestions.words.map((word) => word.text).join(' '), expectedWords);
    });
  }

  test('a similar sentence has its own meaning', async () => {
    const { suggestions } = await requestTranslation('en', 'Our air conditioner was broken');
    assert.deepEqual(suggestions.sentences[0], {
      text: '冷氣壞了',
      meaning: 'The air conditioner is broken.',
    });
  });

  test('a word that is ambiguous without its accents gives each spelling', async () => {
    const { suggestions } = await requestTranslation('vi', 'ban');
    const meanings = suggestions.words.map(({ meaning }) => meaning);
    assert.ok(meanings.includes('bạn') && meanings.includes('bán'), String(meanings));
  });

  test('an unknown word has none', async () => {
    assert.equal((await requestTranslation('en', 'qwzx')).suggestions, undefined);
  });

  test('any text gives only suggestions whose meanings can be saved', async () => {
    const sources = fc.constantFrom(...getCapabilities(providers).dictionaryLanguages);
    const texts = fc.oneof(fc.lorem(), fc.string({ unit: 'grapheme', minLength: 1 }));
    const property = fc.asyncProperty(sources, texts, async (source, text) => {
      const { words = [], sentences = [] } =
        (await requestTranslation(source, text)).suggestions ?? {};
      return [...words, ...sentences].every(
        ({ meaning }) => meaning !== '' && meaning.length <= MAX_MEANING_LENGTH,
      );
    });
    await fc.assert(property, { seed: 1 });
  });
});
