import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createModelProvider } from '../src/translation/model/modelProvider';
import {
  replyWithJson,
  replyWithText,
  replyWithTranslation,
  startFakeModel,
} from './support/fakeModel';
import { startGlossaryServer } from './support/glossaryServer';
import { postBody, postTranslation } from './support/requests';

const LEARNER_TEXT = 'confidential';
const PRIVATE_DATA = /confiden|機密|192\.0\.2\.7|127\.0\.0\.1|test-key/;
const PROXY_HEADERS = { 'X-Forwarded-For': '192.0.2.7' };
const ENVIRONMENT = { TRUSTED_PROXIES: '127.0.0.1' };

async function readLog(server) {
  await server.close();
  return server.logLines.join('');
}

async function getTranslationLog(context, provider) {
  const server = await startGlossaryServer(context, ENVIRONMENT, [provider]);
  await postTranslation(server, { text: LEARNER_TEXT }, PROXY_HEADERS);
  return readLog(server);
}

test('a request is logged with only its route, status and timing', async (context) => {
  const server = await startGlossaryServer(context, ENVIRONMENT);
  await postTranslation(server, {}, PROXY_HEADERS);
  const { time, durationMs, ...fields } = JSON.parse(await readLog(server));
  assert.deepEqual(fields, {
    level: 30,
    requestId: 'req-1',
    method: 'POST',
    route: '/v1/translate',
    status: 200,
    msg: 'Request',
  });
});

const INVALID_REQUESTS = [
  ['malformed JSON', '/v1/translate', LEARNER_TEXT, 400],
  ['an unknown event', '/v1/usage', `{"counts":{"${LEARNER_TEXT}":1}}`, 400],
  ['an oversized body', '/v1/translate', LEARNER_TEXT.repeat(500), 413],
  ['a query string', `/v1/translate?text=${LEARNER_TEXT}`, '{}', 400],
  ['an unknown path', `/${LEARNER_TEXT}`, '{}', 404],
  ['a malformed URL', `/${LEARNER_TEXT}%`, '{}', 400],
];

for (const [name, path, body, expectedStatus] of INVALID_REQUESTS) {
  test(`the log has no text or address after ${name}`, async (context) => {
    const server = await startGlossaryServer(context, ENVIRONMENT);
    assert.equal((await postBody(server, path, body, PROXY_HEADERS)).status, expectedStatus);
    assert.doesNotMatch(await readLog(server), PRIVATE_DATA);
  });
}

const MODEL_HANDLERS = [
  ['translates', replyWithTranslation('機密'), /"status":200/],
  ['echoes the text', replyWithText(LEARNER_TEXT), /no valid translation/],
  [
    'quotes the text in an error',
    replyWithJson(401, { error: { message: LEARNER_TEXT, code: LEARNER_TEXT } }),
    /"type":"AuthenticationError","status":401/,
  ],
  [
    'sends the text as malformed JSON',
    (response) => response.setHeader('Content-Type', 'application/json').end(LEARNER_TEXT),
    /"type":"SyntaxError"/,
  ],
  ['drops the connection', (response) => response.destroy(), /"type":"APIConnectionError"/],
];

for (const [name, handler, expectedEntry] of MODEL_HANDLERS) {
  test(`the log has no text, address or key when the model ${name}`, async (context) => {
    const { baseUrl } = await startFakeModel(context, handler);
    const provider = createModelProvider({ baseUrl, model: 'test-model', apiKey: 'test-key' });
    const log = await getTranslationLog(context, provider);
    assert.match(log, expectedEntry);
    assert.doesNotMatch(log, PRIVATE_DATA);
  });
}

test('an unexpected error is logged with its stack frames and without its message', async (context) => {
  const log = await getTranslationLog(context, {
    language: 'any',
    translate({ text }) {
      throw new RangeError(`Cannot read\n    at ${text}`, { cause: text });
    },
  });
  assert.match(log, /"code":"internalError".*"type":"RangeError".*logs\.test\.ts/);
  assert.doesNotMatch(log, PRIVATE_DATA);
});
