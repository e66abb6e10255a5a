import { z } from 'zod';

import { FORMAT_VERSION, QUARANTINE_TABLE } from './schemas/metadata';
import { instantSchema } from './schemas/primitives';
import { SESSION_TABLE } from './schemas/session';
import { SETTINGS_TABLE } from './schemas/settings';
import { FOLDER_TABLE, ITEM_TABLE } from './schemas/words';

export const BACKUP_APP_ID = 'zhuyin-typing-tutor';
export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

type BackupFailure = 'notBackup' | 'newerFormat' | 'damaged';

export class BackupError extends Error {
  constructor(
    readonly reason: BackupFailure,
    options?: ErrorOptions,
  ) {
    super(`Backup file was refused with reason "${reason}"`, options);
  }
}

function hasUniqueIds(records: readonly { id: string }[]): boolean {
  return new Set(records.map(({ id }) => id)).size === records.length;
}

const headerSchema = z.object({ app: z.literal(BACKUP_APP_ID), formatVersion: z.number() });

const backupSchema = headerSchema.extend({
  formatVersion: z.int().positive(),
  exportedAt: instantSchema,
  settings: SETTINGS_TABLE.schema,
  folders: z.array(FOLDER_TABLE.schema).refine(hasUniqueIds),
  items: z.array(ITEM_TABLE.schema).refine(hasUniqueIds),
  /** In the order in which they were saved. */
  sessions: z.array(SESSION_TABLE.schema).refine(hasUniqueIds),
  quarantinedRecords: z.array(QUARANTINE_TABLE.schema),
});

export type Backup = z.infer<typeof backupSchema>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    // A truncated backup still has the app id, which is its first field.
    throw new BackupError(text.includes(BACKUP_APP_ID) ? 'damaged' : 'notBackup', { cause });
  }
}

/** Throws a `BackupError` unless every record in the file is valid. */
export function parseBackupFile(bytes: Uint8Array): Backup {
  const json = parseJson(new TextDecoder().decode(bytes));
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError('notBackup', { cause: header.error });
  if (header.data.formatVersion > FORMAT_VERSION) throw new BackupError('newerFormat');
  const backup = backupSchema.safeParse(json);
  if (!backup.success) throw new BackupError('damaged', { cause: backup.error });
  return backup.data;
}
