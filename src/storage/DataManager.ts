import type { LoggedSession } from '../core/records/session';
import { LongTask } from '../core/scheduling/LongTask';
import type { StorageChange } from '../services/keyValueStore';
import type { ComputeSha256 } from '../services/sha256';
import { advanceCheckpoint, EMPTY_CHECKPOINT } from './advanceCheckpoint';
import type { Backup } from './backup/backup';
import { serializeBackup } from './backup/serializeBackup';
import { Collection } from './Collection';
import type { Database } from './Database';
import { CHECKPOINT_RECORD_ID, CHECKPOINT_TABLE } from './schemas/checkpoint';
import {
  createQuarantineDelete,
  createQuarantinePut,
  QUARANTINE_TABLE,
  type QuarantinedRecord,
} from './schemas/metadata';
import { createSessionRecordId, SESSION_TABLE } from './schemas/session';
import { SETTINGS_RECORD_ID, SETTINGS_TABLE } from './schemas/settings';
import { FOLDER_TABLE, ITEM_TABLE } from './schemas/words';
import type { SettingsStore } from './SettingsStore';
import { createDelete, createPut, type Table } from './table';
import type { WordStore } from './WordStore';

const PROGRESS_TABLES = [SESSION_TABLE, CHECKPOINT_TABLE];

async function createWordPuts(
  { folders, items }: Backup,
  task: LongTask,
): Promise<StorageChange[]> {
  return [
    ...folders.map((folder) => createPut(FOLDER_TABLE, folder.id, folder)),
    ...(await task.map(items, (item) => createPut(ITEM_TABLE, item.id, item))),
  ];
}

/** Includes the checkpoint, so that the slow replay happens while a restore can be cancelled. */
async function createProgressPuts(
  sessions: readonly LoggedSession[],
  task: LongTask,
): Promise<StorageChange[]> {
  const records = new Map(
    sessions.map((session, index) => [createSessionRecordId(index + 1, session), session]),
  );
  const checkpoint = await advanceCheckpoint(EMPTY_CHECKPOINT, records, task.createSubtask(0, 0.8));
  const checkpointPut = createPut(CHECKPOINT_TABLE, CHECKPOINT_RECORD_ID, checkpoint);
  const sessionPuts = await task
    .createSubtask(0.8, 1)
    .map([...records], ([recordId, session]) => createPut(SESSION_TABLE, recordId, session));
  return [...sessionPuts, checkpointPut];
}

/** Operations on the store as a whole: backup, restore and reset. */
export class DataManager {
  private constructor(
    private readonly database: Database,
    private readonly settings: SettingsStore,
    private readonly words: WordStore,
    private readonly quarantine: Collection<QuarantinedRecord>,
  ) {}

  static async load(
    database: Database,
    settings: SettingsStore,
    words: WordStore,
  ): Promise<DataManager> {
    const quarantine = await Collection.load(database, QUARANTINE_TABLE);
    return new DataManager(database, settings, words, quarantine);
  }

  get quarantinedRecords(): QuarantinedRecord[] {
    return [...this.quarantine.records.values(), ...this.database.pendingQuarantinedRecords];
  }

  /** The number of records that were quarantined since the app started. */
  get newlyQuarantinedCount(): number {
    return this.database.unreadableKeys.size;
  }

  async createBackup(task = new LongTask()): Promise<Backup> {
    // This read yields and can quarantine records, so everything else is copied after it.
    const sessions = await this.database.readRecords(SESSION_TABLE, task);
    return {
      exportedAt: new Date().toISOString(),
      settings: this.settings.current,
      folders: this.words.folders,
      items: this.words.items,
      sessions: [...sessions.values()],
      quarantinedRecords: this.quarantinedRecords,
    };
  }

  /** Returns the text of a backup file. */
  async createBackupText(computeSha256: ComputeSha256, task = new LongTask()): Promise<string> {
    const backup = await this.createBackup(task.createSubtask(0, 0.35));
    return serializeBackup(backup, computeSha256, task.createSubtask(0.35, 1));
  }

  /** Replaces the learner's data in one commit. A consent holds only if both sides have it. */
  async restoreBackup(backup: Backup, task = new LongTask()): Promise<void> {
    const wordPuts = await createWordPuts(backup, task.createSubtask(0, 0.05));
    const progressPuts = await createProgressPuts(backup.sessions, task.createSubtask(0.05, 0.8));
    const deletes = await this.createDeletes([...PROGRESS_TABLES, FOLDER_TABLE, ITEM_TABLE]);
    const { analyticsOn, translationAllowed } = this.settings.current;
    const settings = {
      ...backup.settings,
      analyticsOn: backup.settings.analyticsOn && analyticsOn,
      translationAllowed: backup.settings.translationAllowed && translationAllowed,
    };
    const changes = [
      ...deletes,
      ...this.quarantinedRecords.map(createQuarantineDelete),
      createPut(SETTINGS_TABLE, SETTINGS_RECORD_ID, settings),
      ...wordPuts,
      ...progressPuts,
      ...backup.quarantinedRecords.map(createQuarantinePut),
    ];
    await this.database.commit(changes, task.createSubtask(0.8, 1));
  }

  /** Deletes every session, and with them all progress, records and mistakes. */
  async resetProgress(): Promise<void> {
    const quarantinedSessions = this.quarantinedRecords.filter(({ key }) =>
      key.startsWith(SESSION_TABLE.prefix),
    );
    await this.database.commit([
      ...(await this.createDeletes(PROGRESS_TABLES)),
      ...quarantinedSessions.map(createQuarantineDelete),
    ]);
  }

  private async createDeletes(tables: readonly Table<unknown>[]): Promise<StorageChange[]> {
    const deletesByTable = await Promise.all(
      tables.map(async (table) => {
        const ids = await this.database.listIds(table);
        return ids.map((id) => createDelete(table, id));
      }),
    );
    return deletesByTable.flat();
  }
}
