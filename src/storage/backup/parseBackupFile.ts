import { range } from 'es-toolkit/math/range';
import { z } from 'zod';

import { LongTask } from '../../core/scheduling/LongTask';
import type { ComputeSha256 } from '../../services/sha256';
import { detachEditedItems } from '../migrations/detachEditedItems';
import { FORMAT_VERSION, QUARANTINE_TABLE } from '../schemas/metadata';
import { instantSchema } from '../schemas/primitives';
import { SESSION_TABLE } from '../schemas/session';
import { SETTINGS_TABLE } from '../schemas/settings';
import { FOLDER_TABLE, ITEM_TABLE } from '../schemas/words';
import type { Table } from '../table';
import { type Backup, BACKUP_APP_ID, BackupError } from './backup';
import { stringifyWithChecksum } from './checksum';

const DECODE_CHUNK_BYTES = 16 * 1024;

const headerSchema = z.object({ app: z.literal(BACKUP_APP_ID), formatVersion: z.number() });

/** Records are validated one at a time, so that the work can yield between them. */
const envelopeSchema = z.object({
  formatVersion: z.int().positive(),
  exportedAt: instantSchema,
  settings: SETTINGS_TABLE.schema,
  folders: z.array(z.unknown()),
  items: z.array(z.unknown()),
  sessions: z.array(z.unknown()),
  quarantinedRecords: z.array(z.unknown()),
});

/** On phones, `TextDecoder` is written in JavaScript and takes seconds for a large file. */
async function decodeText(bytes: Uint8Array, task: LongTask): Promise<string> {
  const decoder = new TextDecoder();
  const chunks = await task.map(range(0, bytes.length, DECODE_CHUNK_BYTES), (offset) =>
    decoder.decode(bytes.subarray(offset, offset + DECODE_CHUNK_BYTES), { stream: true }),
  );
  return [...chunks, decoder.decode()].join('');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    // A truncated backup still has the app id, which is its first field.
    throw new BackupError(text.includes(BACKUP_APP_ID) ? 'damaged' : 'notBackup', { cause });
  }
}

function assertSupportedHeader(json: unknown): asserts json is Record<string, unknown> {
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError('notBackup', { cause: header.error });
  if (header.data.formatVersion > FORMAT_VERSION) throw new BackupError('newerFormat');
}

function validateValue<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (!result.success) throw new BackupError('damaged', { cause: result.error });
  return result.data;
}

/** The checksum covers the parsed values, so an editor's indentation does not invalidate it. */
async function verifyChecksum(
  json: Record<string, unknown>,
  computeSha256: ComputeSha256,
  task: LongTask,
): Promise<void> {
  const { checksum: expectedChecksum, ...fields } = json;
  if (fields.formatVersion === 1 && expectedChecksum === undefined) return;
  const { checksum } = await stringifyWithChecksum(fields, computeSha256, task);
  if (checksum !== expectedChecksum) throw new BackupError('damaged');
}

async function validateRecords<T>(
  { schema, getId }: Table<T>,
  values: readonly unknown[],
  task: LongTask,
): Promise<T[]> {
  const records = await task.map(values, (value) => validateValue(schema, value));
  if (getId && new Set(records.map(getId)).size < records.length) throw new BackupError('damaged');
  return records;
}

async function validateContent(json: unknown, task: LongTask): Promise<Backup> {
  const { formatVersion, exportedAt, settings, ...tables } = validateValue(envelopeSchema, json);
  const [wordsTask, sessionsTask] = [task.createSubtask(0, 0), task.createSubtask(0, 0.8)];
  const folders = await validateRecords(FOLDER_TABLE, tables.folders, wordsTask);
  const items = await validateRecords(ITEM_TABLE, tables.items, wordsTask);
  const quarantinedRecords = await validateRecords(
    QUARANTINE_TABLE,
    tables.quarantinedRecords,
    wordsTask,
  );
  let sessions = await validateRecords(SESSION_TABLE, tables.sessions, sessionsTask);
  if (formatVersion < 2) {
    sessions = await detachEditedItems(sessions, items, task.createSubtask(0.8, 1));
  }
  return { exportedAt, settings, folders, items, sessions, quarantinedRecords };
}

/**
 * Returns the file's content, migrated to the current format. Rejects with a `BackupError` unless
 * the checksum matches and every record is valid.
 */
export async function parseBackupFile(
  bytes: Uint8Array,
  computeSha256: ComputeSha256,
  task = new LongTask(),
): Promise<Backup> {
  const text = await decodeText(bytes, task.createSubtask(0, 0.4));
  await task.yieldIfDue(0.4);
  const json = parseJson(text);
  await task.yieldIfDue(0.5);
  assertSupportedHeader(json);
  await verifyChecksum(json, computeSha256, task.createSubtask(0.5, 0.85));
  return validateContent(json, task.createSubtask(0.85, 1));
}
