import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startGlossaryServer } from './support/glossaryServer';
import { postBody, postTranslation, readError } from './support/requests';

test('translates a word from any variety of English', async (context) => {
  const response = await postTranslation(await startGlossaryServer(context), { source: 'en-GB' });
  assert.deepEqual(await response.json(), {
    translatedText: '計程車',
    alternatives: [{ text: '小黃', meaning: 'taxi; cab' }],
  });
});

const REFUSED_REQUESTS = [
  ['another language', { text: 'taksówka', source: 'pl' }, '422 unsupportedLanguage'],
  ['a language whose tag starts with "en"', { source: 'enm' }, '422 unsupportedLanguage'],
  ['an English sentence', { text: 'My cat eats potatoes.' }, '422 unsupportedText'],
  ['120 emoji', { text: '🐈'.repeat(120) }, '422 unsupportedText'],
  ['121 characters', { text: 'a'.repeat(121) }, '400 invalidRequest'],
  ['blank text', { text: '  ' }, '400 invalidRequest'],
  ['text that is not a string', { text: ['taxi'] }, '400 invalidRequest'],
  ['a malformed language tag', { source: 'en; reply in French' }, '400 invalidRequest'],
  ['another target', { target: 'zh-CN' }, '400 invalidRequest'],
  ['an unknown field', { deviceId: '1' }, '400 invalidRequest'],
  ['a body over 4 kB', { text: 'a'.repeat(4096) }, '413 bodyTooLarge'],
];

for (const [name, fields, expectedError] of REFUSED_REQUESTS) {
  test(`${name} gives ${expectedError}`, async (context) => {
    const response = await postTranslation(await startGlossaryServer(context), fields);
    assert.equal(await readError(response), expectedError);
  });
}

for (const body of ['', 'null', '{"text":', '{"__proto__":{"text":"taxi"}}']) {
  test(`the body '${body}' gives 400`, async (context) => {
    const response = await postBody(await startGlossaryServer(context), '/v1/translate', body);
    assert.equal(await readError(response), '400 invalidRequest');
  });
}

test('a text/plain body gives 415', async (context) => {
  const server = await startGlossaryServer(context);
  const response = await postTranslation(server, {}, { 'Content-Type': 'text/plain' });
  assert.equal(await readError(response), '415 unsupportedMediaType');
});

test('a validation error names the field and its limit', async (context) => {
  const response = await postTranslation(await startGlossaryServer(context), {
    text: 'a'.repeat(121),
  });
  assert.equal((await response.json()).error.message, 'text: Must contain at most 120 characters');
});

test('suggestions come in an error response, with no translation', async (context) => {
  const response = await postTranslation(await startGlossaryServer(context), {
    text: 'My cat eats potatoes.',
  });
  assert.equal(response.status, 422);
  assert.deepEqual(Object.keys(await response.json()), ['error', 'suggestions']);
});
