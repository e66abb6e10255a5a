import type { StorageChange } from '../services/keyValueStore';
import { type Backup, BACKUP_APP_ID } from './backupFile';
import { Collection } from './Collection';
import type { Database } from './Database';
import { CHECKPOINT_TABLE } from './schemas/checkpoint';
import {
  createQuarantineDelete,
  createQuarantinePut,
  FORMAT_VERSION,
  QUARANTINE_TABLE,
  type QuarantinedRecord,
} from './schemas/metadata';
import { createSessionRecordId, SESSION_TABLE } from './schemas/session';
import { SETTINGS_RECORD_ID, SETTINGS_TABLE } from './schemas/settings';
import { FOLDER_TABLE, ITEM_TABLE } from './schemas/words';
import type { SettingsStore } from './SettingsStore';
import { createDelete, createPut, type Table } from './table';

const PROGRESS_TABLES = [SESSION_TABLE, CHECKPOINT_TABLE];

/** Operations on the store as a whole: backup, restore and reset. */
export class DataManager {
  private constructor(
    private readonly database: Database,
    private readonly settings: SettingsStore,
    private readonly quarantine: Collection<QuarantinedRecord>,
  ) {}

  static async load(database: Database, settings: SettingsStore): Promise<DataManager> {
    return new DataManager(database, settings, await Collection.load(database, QUARANTINE_TABLE));
  }

  get quarantinedRecords(): QuarantinedRecord[] {
    return [...this.quarantine.records.values(), ...this.database.pendingQuarantinedRecords];
  }

  /** The number of records that were quarantined since the app started. */
  get newlyQuarantinedCount(): number {
    return this.database.unreadableKeys.size;
  }

  async createBackup(): Promise<Backup> {
    return {
      app: BACKUP_APP_ID,
      formatVersion: FORMAT_VERSION,
      exportedAt: new Date().toISOString(),
      settings: this.settings.current,
      folders: await this.readTable(FOLDER_TABLE),
      items: await this.readTable(ITEM_TABLE),
      sessions: await this.readTable(SESSION_TABLE),
      quarantinedRecords: this.quarantinedRecords,
    };
  }

  /** Replaces the learner's data in one commit. Usage counts stay off if either side has them off. */
  async restoreBackup(backup: Backup): Promise<void> {
    const analyticsOn = backup.settings.analyticsOn && this.settings.current.analyticsOn;
    await this.database.commit([
      ...(await this.createDeletes([...PROGRESS_TABLES, FOLDER_TABLE, ITEM_TABLE])),
      ...this.quarantinedRecords.map(createQuarantineDelete),
      createPut(SETTINGS_TABLE, SETTINGS_RECORD_ID, { ...backup.settings, analyticsOn }),
      ...backup.folders.map((folder) => createPut(FOLDER_TABLE, folder.id, folder)),
      ...backup.items.map((item) => createPut(ITEM_TABLE, item.id, item)),
      ...backup.sessions.map((session, index) =>
        createPut(SESSION_TABLE, createSessionRecordId(index + 1, session), session),
      ),
      ...backup.quarantinedRecords.map(createQuarantinePut),
    ]);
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

  private async readTable<T>(table: Table<T>): Promise<T[]> {
    return [...(await this.database.readRecords(table)).values()];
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
