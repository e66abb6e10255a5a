import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startGlossaryServer } from './support/glossaryServer';
import { postTranslation, postUsage, readError } from './support/requests';

const ONE_PER_MINUTE = { RATE_LIMIT_PER_MINUTE: '1' };

for (const postRequest of [postTranslation, postUsage]) {
  test(`${postRequest.name} over the limit gives 429 with Retry-After`, async (context) => {
    const server = await startGlossaryServer(context, ONE_PER_MINUTE);
    await postRequest(server);
    const response = await postRequest(server);
    assert.equal(await readError(response), '429 rateLimited');
    assert.match(response.headers.get('retry-after'), /^\d+$/);
  });
}

test('translations do not count towards the usage limit', async (context) => {
  const server = await startGlossaryServer(context, ONE_PER_MINUTE);
  await postTranslation(server);
  assert.equal((await postUsage(server)).status, 204);
});

/** Posts once with each X-Forwarded-For value, to a server that allows one request a client. */
async function getStatuses(context, trustedProxies, forwardedForValues) {
  const environment = { ...ONE_PER_MINUTE, TRUSTED_PROXIES: trustedProxies };
  const server = await startGlossaryServer(context, environment);
  const statuses = [];
  for (const value of forwardedForValues) {
    statuses.push((await postTranslation(server, {}, { 'X-Forwarded-For': value })).status);
  }
  return statuses;
}

const TWO_CLIENTS = ['192.0.2.1', '192.0.2.2'];

test('X-Forwarded-For is ignored by default', async (context) => {
  assert.deepEqual(await getStatuses(context, '', TWO_CLIENTS), [200, 429]);
});

test('X-Forwarded-For is ignored from a peer that is not the proxy', async (context) => {
  assert.deepEqual(await getStatuses(context, '198.51.100.0/24', TWO_CLIENTS), [200, 429]);
});

test('clients behind the proxy have separate limits', async (context) => {
  assert.deepEqual(await getStatuses(context, '127.0.0.1', TWO_CLIENTS), [200, 200]);
});

test('addresses that a client puts before its own are ignored', async (context) => {
  const values = ['203.0.113.1, 192.0.2.1', '203.0.113.2, 127.0.0.1, 192.0.2.1'];
  assert.deepEqual(await getStatuses(context, '127.0.0.1', values), [200, 429]);
});

test('addresses in one IPv6 /64 network share a limit', async (context) => {
  const values = ['2001:db8::1', '2001:db8::2'];
  assert.deepEqual(await getStatuses(context, '127.0.0.1', values), [200, 429]);
});
