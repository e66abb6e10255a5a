import { observable, runInAction } from 'mobx';

import { TaskQueue } from '../core/scheduling/TaskQueue';
import { type KeyValueStore, type StorageChange, StorageError } from '../services/keyValueStore';
import {
  createQuarantinePut,
  FORMAT_RECORD_ID,
  FORMAT_TABLE,
  FORMAT_VERSION,
  type QuarantinedRecord,
} from './schemas/metadata';
import { createDelete, createPut, getRecordId, parseRecord, type Table } from './table';

/** The records of one table that a commit changed, by id. A deleted record is undefined. */
export type RecordChanges<T> = ReadonlyMap<string, T | undefined>;

type CommitListener = (changes: readonly StorageChange[]) => void | Promise<void>;

interface PendingQuarantine {
  readonly record: QuarantinedRecord;
  /** Deletes or replaces the record under its original key. */
  readonly removal: StorageChange;
}

/** Validated, versioned records on top of a key-value store. */
export class Database {
  /** The keys of the records that were found unreadable since the app started. */
  readonly unreadableKeys = observable.set<string>();
  /** The unreadable records that no commit has moved to the quarantine yet, by key. */
  private readonly pendingQuarantines = observable.map<string, PendingQuarantine>([], {
    deep: false,
  });
  private readonly writeQueue = new TaskQueue();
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
    if (storedVersion === undefined || storedVersion < FORMAT_VERSION) {
      await database.commit([createPut(FORMAT_TABLE, FORMAT_RECORD_ID, FORMAT_VERSION)]);
    } else if (storedVersion > FORMAT_VERSION) {
      throw new StorageError('newerFormat');
    }
    return database;
  }

  /** Stays non-empty for as long as the store refuses writes. */
  get pendingQuarantinedRecords(): QuarantinedRecord[] {
    return [...this.pendingQuarantines.values()].map(({ record }) => record);
  }

  async listIds(table: Table<unknown>): Promise<string[]> {
    const keys = await this.store.listKeys(table.prefix);
    return keys.map((key) => getRecordId(table, key));
  }

  /** Returns the records after `afterId` in id order, and quarantines the unreadable ones. */
  async readRecords<T>(table: Table<T>, afterId = ''): Promise<Map<string, T>> {
    const records = new Map<string, T>();
    for (const [key, value] of await this.store.readEntries(table.prefix, table.prefix + afterId)) {
      const record = parseRecord(table, value) ?? this.quarantineRecord(table, key, value);
      if (record !== undefined) records.set(getRecordId(table, key), record);
    }
    if (this.pendingQuarantines.size > 0) await this.tryCommit([]);
    return records;
  }

  /** Writes all of `changes` or none, and resolves once every subscriber has seen them. */
  async commit(changes: readonly StorageChange[]): Promise<void> {
    const writtenChanges = await this.writeQueue.runTask(() => this.writeChanges(changes));
    await this.notifyListeners(writtenChanges);
  }

  /** Like `commit`, but ignores a `StorageError`, so that a full store does not fail a read. */
  async tryCommit(changes: readonly StorageChange[]): Promise<void> {
    try {
      await this.commit(changes);
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
    }
  }

  /** Runs `task` while no other instance of the app runs one. */
  runExclusively<T>(task: () => Promise<T>): Promise<T> {
    return this.store.runExclusively?.(task) ?? task();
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

  /** Writes the pending quarantines and then `changes` in one commit, and returns both. */
  private async writeChanges(changes: readonly StorageChange[]): Promise<StorageChange[]> {
    const quarantines = [...this.pendingQuarantines.values()];
    const allChanges = [
      ...quarantines.flatMap(({ record, removal }) => [createQuarantinePut(record), removal]),
      ...changes,
    ];
    if (allChanges.length === 0) return [];
    if (this.storedVersion > FORMAT_VERSION) throw new StorageError('newerFormat');
    await this.store.commit(allChanges);
    runInAction(() => {
      for (const { record } of quarantines) this.pendingQuarantines.delete(record.key);
    });
    return allChanges;
  }

  private async notifyListeners(changes: readonly StorageChange[]): Promise<void> {
    await Promise.all(this.listeners.map(async (listener) => listener(changes)));
  }

  /** Queues the record's move to the quarantine, and returns the table's replacement for it. */
  private quarantineRecord<T>(table: Table<T>, key: string, value: string): T | undefined {
    if (table.isCache) return undefined;
    const { replacement } = table;
    const id = getRecordId(table, key);
    const record = { key, value, quarantinedAt: new Date().toISOString() };
    const removal =
      replacement === undefined ? createDelete(table, id) : createPut(table, id, replacement);
    runInAction(() => {
      this.pendingQuarantines.set(key, { record, removal });
      this.unreadableKeys.add(key);
    });
    return replacement;
  }
}
