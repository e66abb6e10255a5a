import path from 'node:path';

import { PG_MIGRATE_LOCK_ID, runner } from 'node-pg-migrate';
import type { Pool } from 'pg';
import type { Logger } from 'pino';

import { runInTransaction } from './runInTransaction';

const MIGRATIONS_DIRECTORY = path.resolve(__dirname, '../../migrations');

/** Applies the pending migrations to the first schema of the connection's `search_path`. */
export async function runMigrations(pool: Pool, logger: Logger): Promise<void> {
  const migrations = await runInTransaction(pool, async (client) => {
    // The runner's own lock belongs to a session. Under transaction pooling its unlock can reach
    // another session, which leaves the lock held.
    await client.query('SELECT pg_advisory_xact_lock($1)', [PG_MIGRATE_LOCK_ID]);
    const { rows } = await client.query<{ schema: string }>('SELECT current_schema() AS schema');
    return runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsSchema: rows[0]?.schema,
      migrationsTable: 'migrations',
      // The runner then commits only after the last migration, so the lock covers them all.
      singleTransaction: true,
      noLock: true,
      log: (message) => logger.debug(message),
    });
  });
  for (const { name } of migrations) logger.info({ migration: name }, 'Applied a migration');
}
