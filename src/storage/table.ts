import type { z } from 'zod';

import type { StorageChange } from '../services/keyValueStore';

/** One kind of record. Each is stored as JSON under the key `prefix + id`. */
export interface Table<T> {
  readonly prefix: `${string}:`;
  /** Pass a large table's schema through `z.compile`, which is far faster without a JIT. */
  readonly schema: z.ZodType<T>;
  /** Cached records can be recomputed, so an unreadable one is ignored instead of quarantined. */
  readonly isCache?: boolean;
  /** If present, this replaces a quarantined record. */
  readonly replacement?: T;
}

/** Throws if `record` fails the schema, so that nothing is written that could not be read back. */
export function createPut<T>(table: Table<T>, id: string, record: T): StorageChange {
  return { key: table.prefix + id, value: JSON.stringify(table.schema.parse(record)) };
}

export function createDelete(table: Table<unknown>, id: string): StorageChange {
  return { key: table.prefix + id, value: null };
}

export function getRecordId(table: Table<unknown>, key: string): string {
  return key.slice(table.prefix.length);
}

/** Returns undefined if `json` is malformed or fails the schema. */
export function parseRecord<T>(table: Table<T>, json: string): T | undefined {
  try {
    return table.schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
