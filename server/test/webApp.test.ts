import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { readError } from './support/requests';
import { startTestServer } from './support/testServer';

const HASH = '0adbe7d050b8d953dbe26d607c130ce0';
const BUNDLE_PATH = `/_expo/static/js/web/index-${HASH}.js`;
const AUDIO_PATH = `/assets/clip.${HASH}.mp3`;
const GZIP_PATH = `/assets/model.${HASH}.bin`;
const GZIP_CONTENT = gzipSync('Model data');
const IMMUTABLE = 'public, max-age=31536000, immutable';

const FILES = [
  ['/index.html', /^text\/html/, 'no-cache'],
  ['/manifest.webmanifest', /^application\/manifest\+json/, 'no-cache'],
  ['/sw.js', /javascript/, 'no-cache'],
  ['/engine/core.wasm', /^application\/wasm$/, 'no-cache'],
  [BUNDLE_PATH, /javascript/, IMMUTABLE],
  [AUDIO_PATH, /^audio\/mpeg$/, IMMUTABLE],
  [`/assets/貓 icon.${HASH}@2x.png`, /^image\/png$/, IMMUTABLE],
];

const getContent = (filePath) => `Content of ${filePath}\n`.repeat(200);

describe('the web build', () => {
  let temporaryDirectory;
  let server;
  const fetchPath = (urlPath, headers) => fetch(server.origin + urlPath, { headers });

  before(async () => {
    temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'web-build-'));
    const webDirectory = path.join(temporaryDirectory, 'dist');
    for (const filePath of [...FILES.map(([name]) => name), '/.env', '/../outside.txt']) {
      const absolutePath = path.join(webDirectory, filePath);
      fs.mkdirSync(path.dirname(absolutePath), { recursive: true });
      fs.writeFileSync(absolutePath, getContent(filePath));
    }
    fs.writeFileSync(path.join(webDirectory, GZIP_PATH), GZIP_CONTENT);
    const environment = { WEB_DIRECTORY: webDirectory, RATE_LIMIT_PER_MINUTE: '1' };
    server = await startTestServer({ environment, translationProviders: [] });
  });

  after(async () => {
    await server.close();
    fs.rmSync(temporaryDirectory, { recursive: true });
  });

  for (const [filePath, expectedType, expectedCacheControl] of FILES) {
    test(`serves ${filePath} with its type and ${expectedCacheControl}`, async () => {
      const response = await fetchPath(filePath);
      assert.equal(await response.text(), getContent(filePath));
      assert.match(response.headers.get('content-type'), expectedType);
      assert.equal(response.headers.get('cache-control'), expectedCacheControl);
    });
  }

  for (const urlPath of ['/', '/records', '/words/folder/12?name=a.b']) {
    test(`answers the route ${urlPath} with index.html`, async () => {
      const response = await fetchPath(urlPath);
      assert.equal(await response.text(), getContent('/index.html'));
      assert.equal(response.headers.get('cache-control'), 'no-cache');
    });
  }

  for (const urlPath of [
    `/missing-${HASH}.js`,
    '/v1',
    '/v1/translate',
    '/v1/other',
    '/.env',
    '/..%2Foutside.txt',
  ]) {
    test(`answers GET ${urlPath} with 404`, async () => {
      const response = await fetchPath(urlPath);
      assert.equal(await readError(response), '404 notFound');
      assert.equal(response.headers.get('cache-control'), null);
    });
  }

  for (const encoding of ['br', 'gzip']) {
    test(`compresses a bundle with ${encoding}`, async () => {
      const response = await fetchPath(BUNDLE_PATH, { 'Accept-Encoding': encoding });
      assert.equal(response.headers.get('content-encoding'), encoding);
      assert.match(response.headers.get('vary'), /accept-encoding/i);
      assert.equal(await response.text(), getContent(BUNDLE_PATH));
    });

    test(`delivers a gzip file unchanged through ${encoding}`, async () => {
      const response = await fetchPath(GZIP_PATH, { 'Accept-Encoding': encoding });
      assert.deepEqual(Buffer.from(await response.arrayBuffer()), GZIP_CONTENT);
    });
  }

  test('serves a byte range of an audio file', async () => {
    const response = await fetchPath(AUDIO_PATH, { Range: 'bytes=0-6' });
    assert.equal(response.status, 206);
    assert.equal(
      response.headers.get('content-range'),
      `bytes 0-6/${getContent(AUDIO_PATH).length}`,
    );
    assert.equal(await response.text(), 'Content');
  });

  test('refuses a range beyond the end of the file', async () => {
    assert.equal((await fetchPath(AUDIO_PATH, { Range: 'bytes=999999-' })).status, 416);
  });

  test('revalidates an unchanged file with 304', async () => {
    const { headers } = await fetchPath('/sw.js');
    const conditions = { 'If-None-Match': headers.get('etag'), 'Cache-Control': 'max-age=0' };
    assert.equal((await fetchPath('/sw.js', conditions)).status, 304);
  });
});
