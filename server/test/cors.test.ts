import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startGlossaryServer } from './support/glossaryServer';
import { postTranslation } from './support/requests';

const APP_ORIGIN = 'https://app.example.com';
const ENVIRONMENT = { CORS_ORIGINS: APP_ORIGIN, RATE_LIMIT_PER_MINUTE: '2' };

async function getPreflightHeaders(server, origin) {
  const headers = { Origin: origin, 'Access-Control-Request-Method': 'POST' };
  return (await fetch(`${server.origin}/v1/usage`, { method: 'OPTIONS', headers })).headers;
}

test('a listed origin may post JSON without credentials', async (context) => {
  const headers = await getPreflightHeaders(
    await startGlossaryServer(context, ENVIRONMENT),
    APP_ORIGIN,
  );
  assert.equal(headers.get('access-control-allow-origin'), APP_ORIGIN);
  assert.equal(headers.get('access-control-allow-headers'), 'Content-Type');
  assert.equal(headers.get('access-control-allow-credentials'), null);
});

test('another origin is not allowed', async (context) => {
  const server = await startGlossaryServer(context, ENVIRONMENT);
  const headers = await getPreflightHeaders(server, 'https://other.example.com');
  assert.equal(headers.get('access-control-allow-origin'), null);
});

test('no origin is allowed by default', async (context) => {
  const headers = await getPreflightHeaders(await startGlossaryServer(context), APP_ORIGIN);
  assert.equal(headers.get('access-control-allow-origin'), null);
});

test('a listed origin can read translations and errors', async (context) => {
  const server = await startGlossaryServer(context, ENVIRONMENT);
  for (const [source, expectedStatus] of Object.entries({ en: 200, ja: 422, de: 429 })) {
    const response = await postTranslation(server, { source }, { Origin: APP_ORIGIN });
    assert.equal(response.status, expectedStatus);
    assert.equal(response.headers.get('access-control-allow-origin'), APP_ORIGIN);
  }
});
