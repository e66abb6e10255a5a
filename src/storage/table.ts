import type { z } from 'zod';

import type { StorageChange } from '../services/keyValueStore';

/** One kind of record. Each is stored as JSON under the key `prefix + id`. */
export interface Table<T> {
  readonly prefix: `${string}:`;
  /** Pass a large table's schema through `z.compile`, which is far faster without a JIT. */
  readonly schema: z.ZodType<T>;
  /** For records that hold their own id. One that is stored under another id is unreadable. */
  getId?(this: void, record: T): string;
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

/** Returns undefined if `json` is malformed, fails the schema or does not belong under `id`. */
export function parseRecord<T>(table: Table<T>, id: string, json: string): T | undefined {
  try {
    const record = table.schema.parse(JSON.parse(json));
    return !table.getId || table.getId(record) === id ? record : undefined;
  } catch {
    return undefined;
  }
}
