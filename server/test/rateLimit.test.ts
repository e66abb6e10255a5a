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

const FORWARDING_CASES = [
  {
    name: 'X-Forwarded-For is ignored by default',
    trustedProxies: '',
    forwardedFor: ['192.0.2.1', '192.0.2.2'],
    expectedStatus: 429,
  },
  {
    name: 'X-Forwarded-For is ignored from a peer that is not the proxy',
    trustedProxies: '198.51.100.0/24',
    forwardedFor: ['192.0.2.1', '192.0.2.2'],
    expectedStatus: 429,
  },
  {
    name: 'clients behind the proxy have separate limits',
    trustedProxies: '127.0.0.1',
    forwardedFor: ['192.0.2.1', '192.0.2.2'],
    expectedStatus: 200,
  },
  {
    name: 'addresses that a client puts before its own are ignored',
    trustedProxies: '127.0.0.1',
    forwardedFor: ['203.0.113.1, 192.0.2.1', '203.0.113.2, 127.0.0.1, 192.0.2.1'],
    expectedStatus: 429,
  },
  {
    name: 'addresses in one IPv6 /64 network share a limit',
    trustedProxies: '127.0.0.1',
    forwardedFor: ['2001:db8::1', '2001:db8::2'],
    expectedStatus: 429,
  },
];

for (const { name, trustedProxies, forwardedFor, expectedStatus } of FORWARDING_CASES) {
  test(name, async (context) => {
    const environment = { ...ONE_PER_MINUTE, TRUSTED_PROXIES: trustedProxies };
    const server = await startGlossaryServer(context, environment);
    const statuses = [];
    for (const header of forwardedFor) {
      statuses.push((await postTranslation(server, {}, { 'X-Forwarded-For': header })).status);
    }
    assert.deepEqual(statuses, [200, expectedStatus]);
  });
}
