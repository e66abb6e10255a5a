import { Pool } from 'pg';
import type { Logger } from 'pino';

import { runInTransaction, STATEMENT_TIMEOUT_MS } from './runInTransaction';
import { runMigrations } from './runMigrations';
import type { UsageRepository } from './usageRepository';

const CONNECTION_TIMEOUT_MS = 2000;
/** The client enforces this timeout, for a database that has stopped responding. */
const QUERY_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 500;

// ORDER BY makes concurrent statements lock rows in the same order, which prevents deadlocks.
const ADD_COUNTS_SQL = `
  INSERT INTO usage_totals (date, event, count)
  SELECT $1::date, key, value::bigint FROM jsonb_each_text($2::jsonb) ORDER BY key
  ON CONFLICT (date, event) DO UPDATE SET count = usage_totals.count + excluded.count`;

/** Connects on demand, so the repository recovers when an unavailable database returns. */
export function createPostgresUsageRepository(
  databaseUrl: string,
  logger: Logger,
): UsageRepository {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  pool.on('error', (error) => logger.warn({ err: error }, 'An idle database connection failed'));
  // The pool does not listen to a checked-out client, and an unhandled event ends the process.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ err: error }, 'A database connection failed'));
  });

  let migrationPromise: Promise<void> | undefined;

  function prepareStorage(): Promise<void> {
    migrationPromise ??= runMigrations(pool, logger).catch((error: unknown) => {
      migrationPromise = undefined;
      throw error;
    });
    return migrationPromise;
  }

  return {
    prepareStorage,
    async addReport({ date, counts }) {
      await prepareStorage();
      await runInTransaction(pool, (client) =>
        client.query(ADD_COUNTS_SQL, [date, JSON.stringify(counts)]),
      );
    },
    close: () => pool.end(),
  };
}
