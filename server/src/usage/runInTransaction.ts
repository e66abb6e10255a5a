import type { Pool, PoolClient } from 'pg';

/** PostgreSQL enforces this timeout and rolls back, so the app's retry does not count twice. */
export const STATEMENT_TIMEOUT_MS = 2000;
/** Releases the locks of a transaction whose client has become unreachable. */
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;

// PgBouncer refuses these settings as start-up parameters, and does not keep a session's settings.
const BEGIN_SQL = `
  BEGIN;
  SET LOCAL statement_timeout = ${STATEMENT_TIMEOUT_MS};
  SET LOCAL idle_in_transaction_session_timeout = ${IDLE_TRANSACTION_TIMEOUT_MS}`;

/** Runs `runQueries` in one transaction, which is committed only if `runQueries` succeeds. */
export async function runInTransaction<Result>(
  pool: Pool,
  runQueries: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query(BEGIN_SQL);
    const result = await runQueries(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Destroying the connection rolls back without waiting for a database that may not respond.
    client.release(true);
    throw error;
  }
}
