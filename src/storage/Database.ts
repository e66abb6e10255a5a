import { observable, runInAction } from 'mobx';

import { LongTask } from '../core/scheduling/LongTask';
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

type CommitListener = (changes: readonly StorageChange[], task: LongTask) => Promise<void>;

interface PendingQuarantine {
  readonly record: QuarantinedRecord;
  /** Deletes or replaces the record under its original key. */
  readonly removal: StorageChange;
}

async function parseChanges<T>(
  table: Table<T>,
  changes: readonly StorageChange[],
  task: LongTask,
): Promise<RecordChanges<T>> {
  const records = new Map<string, T | undefined>();
  const tableChanges = changes.filter(({ key }) => key.startsWith(table.prefix));
  await task.forEach(tableChanges, ({ key, value }) => {
    const id = getRecordId(table, key);
    records.set(id, value === null ? undefined : parseRecord(table, id, value));
  });
  return records;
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
  /** A store with no readable version is migrated from the first. */
  private storedVersion = 1;

  private constructor(private readonly store: KeyValueStore) {}

  /** Rejects with the reason "newerFormat", without writing, if a later release wrote `store`. */
  static async open(store: KeyValueStore): Promise<Database> {
    const database = new Database(store);
    // A newer release in another browser tab can migrate the store while this one is open.
    database.subscribe(FORMAT_TABLE, (changes) => database.updateFormatVersion(changes));
    store.subscribeToExternalCommits?.((changes) => void database.notifyListeners(changes));

    database.updateFormatVersion(await database.readRecords(FORMAT_TABLE));
    if (database.formatVersion > FORMAT_VERSION) throw new StorageError('newerFormat');
    return database;
  }

  get formatVersion(): number {
    return this.storedVersion;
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
  async readRecords<T>(
    table: Table<T>,
    task = new LongTask(),
    afterId = '',
  ): Promise<Map<string, T>> {
    const afterKey = table.prefix + afterId;
    const entries = await this.store.readEntries(
      table.prefix,
      afterKey,
      task.createSubtask(0, 0.2),
    );
    const records = new Map<string, T>();
    await task.createSubtask(0.2, 1).forEach(entries, ([key, value]) => {
      const id = getRecordId(table, key);
      const record = parseRecord(table, id, value) ?? this.quarantineRecord(table, key, value);
      if (record !== undefined) records.set(id, record);
    });
    if (this.pendingQuarantines.size > 0) await this.tryCommit([]);
    return records;
  }

  /**
   * Writes all of `changes` or none, and resolves once every subscriber has seen them. Cancelling
   * `task` has no effect once they are written.
   */
  async commit(changes: readonly StorageChange[], task?: LongTask): Promise<void> {
    const writtenChanges = await this.writeQueue.runTask(() => this.writeChanges(changes, task));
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
    // Parsing yields, so without a queue a small commit could overtake a large one.
    const parseQueue = new TaskQueue();
    this.listeners.push(async (changes, task) => {
      const records = await parseQueue.runTask(() => parseChanges(table, changes, task));
      if (records.size > 0) await listener(records);
    });
  }

  private updateFormatVersion(records: RecordChanges<number>): void {
    this.storedVersion = records.get(FORMAT_RECORD_ID) ?? this.storedVersion;
  }

  /** Writes the pending quarantines and then `changes` in one commit, and returns both. */
  private async writeChanges(
    changes: readonly StorageChange[],
    task?: LongTask,
  ): Promise<StorageChange[]> {
    const quarantines = [...this.pendingQuarantines.values()];
    const allChanges = [
      ...quarantines.flatMap(({ record, removal }) => [createQuarantinePut(record), removal]),
      ...changes,
    ];
    if (allChanges.length === 0) return [];
    if (this.storedVersion > FORMAT_VERSION) throw new StorageError('newerFormat');
    await this.store.commit(allChanges, task);
    runInAction(() => {
      for (const { record } of quarantines) this.pendingQuarantines.delete(record.key);
    });
    return allChanges;
  }

  private async notifyListeners(changes: readonly StorageChange[]): Promise<void> {
    const task = new LongTask();
    await Promise.all(this.listeners.map((listener) => listener(changes, task)));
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
