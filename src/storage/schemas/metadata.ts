import { z } from 'zod';

import type { StorageChange } from '../../services/keyValueStore';
import { createDelete, createPut, type Table } from '../table';
import { instantSchema } from './primitives';

/** The version of the stored records and of backup files. See docs/data.md before changing it. */
export const FORMAT_VERSION = 2;

export const FORMAT_TABLE: Table<number> = {
  prefix: 'format:',
  schema: z.int().positive(),
};
export const FORMAT_RECORD_ID = 'version';

const quarantinedRecordSchema = z.object({
  key: z.string(),
  value: z.string(),
  quarantinedAt: instantSchema,
});

/** A record that could not be read, with its original key and text. */
export type QuarantinedRecord = z.infer<typeof quarantinedRecordSchema>;

export const QUARANTINE_TABLE: Table<QuarantinedRecord> = {
  prefix: 'quarantine:',
  schema: quarantinedRecordSchema,
};

function getQuarantineId({ quarantinedAt, key }: QuarantinedRecord): string {
  return `${quarantinedAt}:${key}`;
}

export function createQuarantinePut(record: QuarantinedRecord): StorageChange {
  return createPut(QUARANTINE_TABLE, getQuarantineId(record), record);
}

export function createQuarantineDelete(record: QuarantinedRecord): StorageChange {
  return createDelete(QUARANTINE_TABLE, getQuarantineId(record));
}
