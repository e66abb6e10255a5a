import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

export interface ScratchSchema {
  /** A database URL whose `search_path` is the schema. */
  readonly url: string;
  readonly client: Client;
  /** Returns each event's total over all dates. */
  readonly readEventTotals: () => Promise<Record<string, number>>;
  readonly drop: () => Promise<void>;
}

export async function createScratchSchema(databaseUrl: string): Promise<ScratchSchema> {
  const name = `scratch_${randomBytes(8).toString('hex')}`;
  const url = new URL(databaseUrl);
  url.searchParams.set('options', `--search_path=${name}`);
  const client = new Client(url.href);
  await client.connect();
  await client.query(`CREATE SCHEMA ${name}`);
  return {
    url: url.href,
    client,
    async readEventTotals() {
      const { rows } = await client.query<{ event: string; total: number }>(
        'SELECT event, sum(count)::integer AS total FROM usage_totals GROUP BY event',
      );
      return Object.fromEntries(rows.map(({ event, total }) => [event, total]));
    },
    async drop() {
      await client.query(`DROP SCHEMA ${name} CASCADE`);
      await client.end();
    },
  };
}
