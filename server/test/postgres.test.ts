import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { USAGE_EVENTS } from '../../src/core/api/usage';
import { startDatabaseProxy } from './support/databaseProxy';
import { startGlossaryServer } from './support/glossaryServer';
import { formatUtcDate, postTranslation, postUsage, readError } from './support/requests';
import { createScratchSchema } from './support/scratchSchema';
import { startServerProcess } from './support/serverProcess';

const skip = !process.env.DATABASE_URL && 'skipped because DATABASE_URL is not set';

async function createDatabase(context) {
  const schema = await createScratchSchema(process.env.DATABASE_URL);
  context.after(schema.drop);
  const proxy = await startDatabaseProxy(context, schema.url);
  const startServer = () => startGlossaryServer(context, { DATABASE_URL: proxy.url });
  return { schema, proxy, startServer };
}

async function assertUsageUnavailable(server) {
  const startTime = performance.now();
  assert.equal(await readError(await postUsage(server)), '503 usageUnavailable');
  assert.ok(performance.now() - startTime < 8000, "The refusal must precede the app's timeout");
}

describe('usage counts in PostgreSQL', { skip }, () => {
  test('keeps one total for each date and event', async (context) => {
    const { schema, startServer } = await createDatabase(context);
    const server = await startServer();
    const [firstDate, secondDate] = [formatUtcDate(-2), formatUtcDate(-1)];
    await postUsage(server, { date: firstDate, counts: { app_opened: 2, items_added_by_file: 7 } });
    await postUsage(server, { date: firstDate, counts: { app_opened: 3 } });
    await postUsage(server, { date: secondDate, counts: { app_opened: 1 } });

    const { rows } = await schema.client.query(
      'SELECT date::text, event, count::integer FROM usage_totals ORDER BY date, event',
    );
    assert.deepEqual(rows, [
      { date: firstDate, event: 'app_opened', count: 5 },
      { date: firstDate, event: 'items_added_by_file', count: 7 },
      { date: secondDate, event: 'app_opened', count: 1 },
    ]);
  });

  test('accepts a report with no counts', async (context) => {
    const { startServer } = await createDatabase(context);
    assert.equal((await postUsage(await startServer(), { counts: {} })).status, 204);
  });

  test('servers that start together apply the migration once, without an error', async (context) => {
    const { startServer } = await createDatabase(context);
    const servers = await Promise.all([startServer(), startServer(), startServer()]);
    const messages = servers.flatMap(({ logLines }) =>
      logLines.map((line) => JSON.parse(line).msg),
    );
    assert.deepEqual(
      messages.filter((message) => /Applied|unavailable/.test(message)),
      ['Applied a migration'],
    );
  });

  test('concurrent reports with opposite event orders give exact totals', async (context) => {
    const { schema, startServer } = await createDatabase(context);
    const [firstServer, secondServer] = [await startServer(), await startServer()];
    const createCounts = (events, count) => Object.fromEntries(events.map((name) => [name, count]));
    const posts = Array.from({ length: 30 }).flatMap(() => [
      postUsage(firstServer, { counts: createCounts(USAGE_EVENTS, 1) }),
      postUsage(secondServer, { counts: createCounts(USAGE_EVENTS.toReversed(), 2) }),
    ]);
    await Promise.all(posts);
    assert.deepEqual(await schema.readEventTotals(), createCounts(USAGE_EVENTS, 90));
  });

  test('translation and the health check work while the database is down', async (context) => {
    const { proxy, startServer } = await createDatabase(context);
    proxy.stop();
    const server = await startServer();
    assert.equal((await postTranslation(server)).status, 200);
    assert.deepEqual(await (await fetch(`${server.origin}/health`)).json(), { status: 'ok' });
  });

  test('migrates when a database that was down at start returns', async (context) => {
    const { schema, proxy, startServer } = await createDatabase(context);
    proxy.stop();
    const server = await startServer();
    await assertUsageUnavailable(server);

    await proxy.restart();
    await postUsage(server, { counts: { app_opened: 5 } });
    assert.deepEqual(await schema.readEventTotals(), { app_opened: 5 });
  });

  test('recovers after losing its connections', async (context) => {
    const { schema, proxy, startServer } = await createDatabase(context);
    const server = await startServer();
    await postUsage(server);
    proxy.stop();
    await assertUsageUnavailable(server);

    await proxy.restart();
    await postUsage(server);
    assert.deepEqual(await schema.readEventTotals(), { app_opened: 2 });
  });

  test('an unresponsive database gives 503 on open and on new connections', async (context) => {
    const { proxy, startServer } = await createDatabase(context);
    const server = await startServer();
    await postUsage(server);
    proxy.freeze();
    await Promise.all([assertUsageUnavailable(server), assertUsageUnavailable(server)]);
  });

  test('a report that times out on a lock is not counted later', async (context) => {
    const { schema, startServer } = await createDatabase(context);
    const server = await startServer();
    await schema.client.query('BEGIN; LOCK TABLE usage_totals');
    await assertUsageUnavailable(server);
    await schema.client.query('COMMIT');

    await postUsage(server);
    assert.deepEqual(await schema.readEventTotals(), { app_opened: 1 });
  });

  test('the production entry point stores reports', async (context) => {
    const { schema } = await createDatabase(context);
    const server = await startServerProcess('server/src/main.ts', { DATABASE_URL: schema.url });
    context.after(server.stop);
    await postUsage(server, { counts: { items_added_by_photo: 4 } });
    assert.deepEqual(await schema.readEventTotals(), { items_added_by_photo: 4 });
  });
});
