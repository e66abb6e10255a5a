import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { describe, test } from 'node:test';

import { TRANSLATION_TIMEOUT_MS } from '../../src/core/api/translation';
import { replyWithTranslation, startFakeModel } from './support/fakeModel';
import { startGlossaryServer } from './support/glossaryServer';
import { postTranslation, postUsage, readError } from './support/requests';
import { startServerProcess } from './support/serverProcess';

async function startWithModel(context, handler) {
  const model = await startFakeModel(context, handler);
  const environment = { TRANSLATION_BASE_URL: model.baseUrl, TRANSLATION_MODEL: 'test-model' };
  const server = await startServerProcess('dev/server.ts', environment);
  context.after(server.stop);
  return { model, server };
}

test('the production entry point refuses to start without a database', async () => {
  await assert.rejects(
    startServerProcess('server/src/main.ts'),
    /code 1: .*DATABASE_URL: Required/s,
  );
});

test('the development entry point needs no settings', async (context) => {
  const server = await startServerProcess('dev/server.ts');
  context.after(server.stop);
  assert.equal((await postTranslation(server, { text: 'giraffe' })).status, 200);
  assert.equal((await postUsage(server)).status, 204);
});

test('SIGTERM lets a request in progress finish, then exits with code 0', async (context) => {
  const { model, server } = await startWithModel(context, () => {});
  const responsePromise = postTranslation(server, { source: 'ja' });
  const [, modelResponse] = await once(model.httpServer, 'request');

  const exitCodePromise = server.stop();
  await server.waitForLog('Shutting down');
  replyWithTranslation('你好')(modelResponse);
  assert.deepEqual(await (await responsePromise).json(), { translatedText: '你好' });
  assert.equal(await exitCodePromise, 0);
});

describe('default timeouts', { concurrency: true, timeout: 50_000 }, () => {
  test("a stalled model gives 504 before the app's timeout", async (context) => {
    const { server } = await startWithModel(context, () => {});
    const startTime = performance.now();
    const response = await postTranslation(server, { source: 'ja' });
    assert.equal(await readError(response), '504 translationTimedOut');
    assert.ok(performance.now() - startTime < TRANSLATION_TIMEOUT_MS);
  });

  test('a client that stalls in its body is disconnected with 408', async (context) => {
    const { port } = await startGlossaryServer(context);
    const socket = connect({ host: '127.0.0.1', port, signal: context.signal });
    socket.write('POST /v1/usage HTTP/1.1\r\nHost: localhost\r\n');
    socket.write('Content-Type: application/json\r\nContent-Length: 100\r\n\r\n{');
    assert.match(await text(socket), /^HTTP\/1\.1 408 /);
  });
});
