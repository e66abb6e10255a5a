import assert from 'node:assert/strict';
import { test } from 'node:test';

import { difference, uniqBy } from 'es-toolkit';

import { FOREIGN_LANGUAGES } from '../src/translation/foreign/grammars/grammars';
import { listSenses, readGlossary } from '../src/translation/glossary';
import { loadScriptConverter } from '../src/translation/model/loadScriptConverter';

const converter = loadScriptConverter();

function isTraditionalChinese(text) {
  return /^[\p{Script=Han}A-Z，？]+$/u.test(text) && converter.convertToTraditional(text) === text;
}

for (const language of ['en', ...FOREIGN_LANGUAGES]) {
  const glossary = readGlossary(language);

  test(`${language}: every translation is in Traditional characters`, () => {
    assert.deepEqual(
      glossary.filter(({ text }) => !isTraditionalChinese(text)),
      [],
    );
  });

  test(`${language}: no entry is repeated`, () => {
    const uniqueEntries = uniqBy(glossary, ({ text, meaning }) => `${meaning}\t${text}`);
    assert.deepEqual(difference(glossary, uniqueEntries), []);
  });
}

for (const [meaning, expectedTerms] of [
  ['to tap (a card; a screen); to swipe', ['to tap', 'to swipe']],
  ['あなた（敬称）；あなた様', ['あなた', 'あなた様']],
  ['(question particle)', []],
]) {
  test(`lists the senses of "${meaning}"`, () => {
    assert.deepEqual(
      listSenses({ text: '刷', meaning }).map(({ term }) => term),
      expectedTerms,
    );
  });
}
