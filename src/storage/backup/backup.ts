import type { LoggedSession } from '../../core/records/session';
import type { CustomItem } from '../../core/words/customItem';
import type { Folder } from '../../core/words/folder';
import type { QuarantinedRecord } from '../schemas/metadata';
import type { Settings } from '../schemas/settings';

export const BACKUP_APP_ID = 'zhuyin-typing-tutor';
export const MAX_BACKUP_BYTES = 100 * 1024 * 1024;

/** The content of a backup, in the current format. */
export interface Backup {
  /** An ISO 8601 instant. */
  readonly exportedAt: string;
  readonly settings: Settings;
  readonly folders: readonly Folder[];
  readonly items: readonly CustomItem[];
  /** In the order in which they were saved. */
  readonly sessions: readonly LoggedSession[];
  readonly quarantinedRecords: readonly QuarantinedRecord[];
}

type BackupFailure = 'notBackup' | 'newerFormat' | 'damaged' | 'tooLarge';

export class BackupError extends Error {
  constructor(
    readonly reason: BackupFailure,
    options?: ErrorOptions,
  ) {
    super(`Backup file was refused with reason "${reason}"`, options);
  }
}
