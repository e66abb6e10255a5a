import path from 'node:path';

import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

const MIGRATIONS_DIRECTORY = path.resolve(__dirname, '../../migrations');

/** Applies the pending migrations to the first schema of the connection's `search_path`. */
export async function runMigrations(pool: Pool, logger: Logger): Promise<void> {
  const client = await pool.connect();
  // The pool does not listen to a checked-out client, and an unhandled event ends the process.
  client.on('error', (error) => logger.warn({ err: error }, 'The migration connection failed'));
  try {
    const { rows } = await client.query<{ schema: string }>('SELECT current_schema() AS schema');
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsSchema: rows[0]?.schema,
      migrationsTable: 'migrations',
      singleTransaction: true,
      // By default the second of two concurrent processes fails instead of waiting.
      advisoryLockMode: 'wait',
      log: (message) => logger.debug(message),
    });
    for (const { name } of migrations) logger.info({ migration: name }, 'Applied a migration');
  } finally {
    // Destroying the connection releases the advisory lock even if the runner could not.
    client.release(true);
  }
}
