import {
  type KeyValueStore,
  type StorageChange,
  type StorageEntry,
  StorageError,
} from '../services/keyValueStore';
import {
  createQuarantinePut,
  FORMAT_RECORD_ID,
  FORMAT_TABLE,
  FORMAT_VERSION,
} from './schemas/metadata';
import { createPut, getRecordId, parseRecord, type Table } from './table';

/** The records of one table that a commit changed, by id. A deleted record is undefined. */
export type RecordChanges<T> = ReadonlyMap<string, T | undefined>;

type CommitListener = (changes: readonly StorageChange[]) => void | Promise<void>;

/** Validated, versioned records on top of a key-value store. */
export class Database {
  readonly openedAt = new Date().toISOString();
  private readonly listeners: CommitListener[] = [];
  private storedVersion = FORMAT_VERSION;

  private constructor(private readonly store: KeyValueStore) {}

  /** Rejects with the reason "newerFormat", without writing, if a later release wrote `store`. */
  static async open(store: KeyValueStore): Promise<Database> {
    const database = new Database(store);
    // A newer release in another browser tab can migrate the store while this one is open.
    database.subscribe(FORMAT_TABLE, (changes) => {
      database.storedVersion = changes.get(FORMAT_RECORD_ID) ?? FORMAT_VERSION;
    });
    store.subscribeToExternalCommits?.((changes) => void database.notifyListeners(changes));

    const storedVersion = (await database.readRecords(FORMAT_TABLE)).get(FORMAT_RECORD_ID);
    if (storedVersion === undefined) {
      await database.commit([createPut(FORMAT_TABLE, FORMAT_RECORD_ID, FORMAT_VERSION)]);
    } else if (storedVersion > FORMAT_VERSION) {
      throw new StorageError('newerFormat');
    }
    return database;
  }

  async listIds(table: Table<unknown>): Promise<string[]> {
    const keys = await this.store.listKeys(table.prefix);
    return keys.map((key) => getRecordId(table, key));
  }

  /** Returns the records after `afterId` in id order, and quarantines the unreadable ones. */
  async readRecords<T>(table: Table<T>, afterId = ''): Promise<Map<string, T>> {
    const records = new Map<string, T>();
    const unreadableEntries: StorageEntry[] = [];
    for (const [key, value] of await this.store.readEntries(table.prefix, table.prefix + afterId)) {
      const record = parseRecord(table, value);
      if (record === undefined) unreadableEntries.push([key, value]);
      else records.set(getRecordId(table, key), record);
    }
    if (!table.isCache) await this.quarantineEntries(unreadableEntries);
    return records;
  }

  /** Writes all of `changes` or none, and resolves once every subscriber has seen them. */
  async commit(changes: readonly StorageChange[]): Promise<void> {
    if (changes.length === 0) return;
    if (this.storedVersion > FORMAT_VERSION) throw new StorageError('newerFormat');
    await this.store.commit(changes);
    await this.notifyListeners(changes);
  }

  /** Calls `listener` after each commit to `table`, from this instance of the app or another. */
  subscribe<T>(
    table: Table<T>,
    listener: (changes: RecordChanges<T>) => void | Promise<void>,
  ): void {
    this.listeners.push((changes) => {
      const records = new Map<string, T | undefined>();
      for (const { key, value } of changes) {
        if (!key.startsWith(table.prefix)) continue;
        records.set(
          getRecordId(table, key),
          value === null ? undefined : parseRecord(table, value),
        );
      }
      return records.size > 0 ? listener(records) : undefined;
    });
  }

  private async notifyListeners(changes: readonly StorageChange[]): Promise<void> {
    await Promise.all(this.listeners.map(async (listener) => listener(changes)));
  }

  private quarantineEntries(entries: readonly StorageEntry[]): Promise<void> {
    const quarantinedAt = new Date().toISOString();
    return this.commit(
      entries.flatMap(([key, value]) => [
        createQuarantinePut({ key, value, quarantinedAt }),
        { key, value: null },
      ]),
    );
  }
}
