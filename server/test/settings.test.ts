import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseSettings } from '../src/settings';

test('by default the server listens on loopback and trusts no proxy', () => {
  const { host, port, trustedProxies } = parseSettings({});
  assert.deepEqual([host, port, trustedProxies], ['127.0.0.1', 8787, []]);
});

test('an empty variable counts as unset', () => {
  assert.deepEqual(parseSettings({ PORT: '', DATABASE_URL: '' }), parseSettings({}));
});

test('a list is split at commas', () => {
  const { trustedProxies } = parseSettings({ TRUSTED_PROXIES: '::1, 192.0.2.0/24' });
  assert.deepEqual(trustedProxies, ['::1', '192.0.2.0/24']);
});

const INVALID_VARIABLES = [
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://db.example.com/usage'],
  ['WEB_DIRECTORY', __dirname],
  ['CORS_ORIGINS', 'https://app.example.com/'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRANSLATION_BASE_URL', 'model.example.com:11434'],
];

for (const [name, value] of INVALID_VARIABLES) {
  test(`${name}=${value} is refused`, () => {
    assert.throws(() => parseSettings({ [name]: value }), { message: new RegExp(`^${name}: `) });
  });
}

test('a key requires a base URL and a model', () => {
  assert.throws(() => parseSettings({ TRANSLATION_API_KEY: 'test-key' }), {
    message: /^TRANSLATION_BASE_URL: Required.*\nTRANSLATION_MODEL: Required/,
  });
});

test('an error does not quote the database password', () => {
  assert.throws(() => parseSettings({ DATABASE_URL: 'owner:password@db.example.com' }), {
    message: 'DATABASE_URL: Must be a URL with the protocol postgres: or postgresql:',
  });
});
