import { LongTask } from '../../core/scheduling/LongTask';
import type { ComputeSha256 } from '../../services/sha256';
import { FORMAT_VERSION } from '../schemas/metadata';
import { type Backup, BACKUP_APP_ID, BackupError, MAX_BACKUP_BYTES } from './backup';
import { stringifyWithChecksum } from './checksum';

/** Returns the text of a backup file. Rejects with the reason "tooLarge" if a restore would. */
export async function serializeBackup(
  backup: Backup,
  computeSha256: ComputeSha256,
  task = new LongTask(),
): Promise<string> {
  const fields = { app: BACKUP_APP_ID, formatVersion: FORMAT_VERSION, ...backup };
  const { json, byteCount, checksum } = await stringifyWithChecksum(fields, computeSha256, task);
  const checksumField = `,"checksum":"${checksum}"`;
  if (byteCount + checksumField.length > MAX_BACKUP_BYTES) throw new BackupError('tooLarge');
  // The field goes before the object's closing brace.
  return `${json.slice(0, -1)}${checksumField}}`;
}
