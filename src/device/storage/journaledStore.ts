import sortedIndex from 'es-toolkit/compat/sortedIndex';
import sortedLastIndex from 'es-toolkit/compat/sortedLastIndex';
import { z } from 'zod';

import { LongTask, TaskCancelledError } from '../../core/scheduling/LongTask';
import { TaskQueue } from '../../core/scheduling/TaskQueue';
import {
  type KeyValueStore,
  type StorageChange,
  type StorageEntry,
  StorageError,
} from '../../services/keyValueStore';

/** A synchronous store in which each single write is atomic, as in MMKV. */
export interface SyncStore {
  getString(key: string): string | undefined;
  /** Throws if the value cannot be written. */
  set(key: string, value: string): void;
  /** Returns false if the key is absent, and also if the removal cannot be written. */
  remove(key: string): boolean;
  getAllKeys(): string[];
}

/** The values from before a commit, by key, with null for a key that the commit added. */
type UndoValues = ReadonlyMap<string, string | null>;

const JOURNAL_KEY = 'undo-journal';
const UNREADABLE_JOURNAL_KEY = 'unreadable-undo-journal';

const journalSchema = z.array(z.object({ key: z.string().min(1), value: z.string().nullable() }));

/** Returns undefined if `journal` is not JSON or fails the schema. */
function parseJournal(journal: string): UndoValues | undefined {
  try {
    return new Map(journalSchema.parse(JSON.parse(journal)).map(({ key, value }) => [key, value]));
  } catch {
    return undefined;
  }
}

/**
 * Makes multi-key commits atomic with an undo journal: the previous values are written under one
 * key before the changes, and restored by the next commit if that key is still present.
 */
class JournaledStore {
  /**
   * Defined after a commit that crashed, failed or was cancelled. Reads overlay these values
   * instead of rolling back, because a full store refuses the rollback's writes.
   */
  private undoValues: UndoValues | undefined;
  /** Cached until the next write, because `getAllKeys` copies every key from native code. */
  private sortedKeys: readonly string[] | undefined;

  constructor(private readonly store: SyncStore) {
    const journal = store.getString(JOURNAL_KEY);
    if (journal !== undefined) this.undoValues = parseJournal(journal);
  }

  listKeys(prefix: string, afterKey = ''): string[] {
    const keys = (this.sortedKeys ??= this.readSortedKeys());
    const startIndex = Math.max(sortedIndex(keys, prefix), sortedLastIndex(keys, afterKey));
    return keys.slice(startIndex, sortedIndex(keys, `${prefix}\uffff`));
  }

  readEntries(prefix: string, afterKey: string, task: LongTask): Promise<StorageEntry[]> {
    return task.map(this.listKeys(prefix, afterKey), (key) => [
      key,
      this.undoValues?.get(key) ?? this.store.getString(key) ?? '',
    ]);
  }

  async commit(changes: readonly StorageChange[], task: LongTask): Promise<void> {
    await this.rollBackIncompleteCommit(task.createSubtask(0, 0));
    const needsJournal = changes.length > 1;
    if (needsJournal) await this.writeJournal(changes, task.createSubtask(0, 0.5));
    await task.createSubtask(0.5, 1).forEach(changes, ({ key, value }) => {
      this.writeValue(key, value);
    });
    if (needsJournal) this.removeJournal();
  }

  private readSortedKeys(): string[] {
    const keys = this.store.getAllKeys().filter((key) => key !== JOURNAL_KEY);
    const { undoValues } = this;
    if (!undoValues) return keys.sort();
    const allKeys = new Set([...keys, ...undoValues.keys()]);
    return [...allKeys].filter((key) => undoValues.get(key) !== null).sort();
  }

  private async rollBackIncompleteCommit(task: LongTask): Promise<void> {
    if (this.undoValues) {
      await task.forEach([...this.undoValues], ([key, value]) => this.writeValue(key, value));
      return this.removeJournal();
    }
    const unreadableJournal = this.store.getString(JOURNAL_KEY);
    if (unreadableJournal === undefined) return;
    this.writeValue(UNREADABLE_JOURNAL_KEY, unreadableJournal);
    this.removeJournal();
  }

  private async writeJournal(changes: readonly StorageChange[], task: LongTask): Promise<void> {
    const keys = [...new Set(changes.map(({ key }) => key))];
    const undoValues = new Map<string, string | null>();
    const journalEntries = await task.map(keys, (key) => {
      const value = this.store.getString(key) ?? null;
      undoValues.set(key, value);
      return JSON.stringify({ key, value });
    });
    this.writeValue(JOURNAL_KEY, `[${journalEntries.join(',')}]`);
    this.undoValues = undoValues;
  }

  private removeJournal(): void {
    this.writeValue(JOURNAL_KEY, null);
    this.undoValues = undefined;
  }

  private writeValue(key: string, value: string | null): void {
    this.sortedKeys = undefined;
    if (value !== null) return this.store.set(key, value);
    if (!this.store.remove(key) && this.store.getString(key) !== undefined) {
      throw new Error(`Failed to remove key "${key}"`);
    }
  }
}

/** `openStore` is called by the first operation, so that its failure is reported like any other. */
export function createJournaledStore(openStore: () => SyncStore): KeyValueStore {
  // Operations yield between time slices, and must not see each other's partial writes.
  const queue = new TaskQueue();
  let openedStore: JournaledStore | undefined;

  function runOperation<T>(operation: (store: JournaledStore) => T | Promise<T>): Promise<T> {
    return queue.runTask(async () => {
      try {
        openedStore ??= new JournaledStore(openStore());
        return await operation(openedStore);
      } catch (cause) {
        if (cause instanceof TaskCancelledError) throw cause;
        // An open MMKV store fails only when it cannot grow its file.
        throw new StorageError(openedStore ? 'full' : 'unavailable', { cause });
      }
    });
  }

  return {
    listKeys: (prefix) => runOperation((store) => store.listKeys(prefix)),
    readEntries: (prefix, afterKey = '', task = new LongTask()) =>
      runOperation((store) => store.readEntries(prefix, afterKey, task)),
    commit: (changes, task = new LongTask()) =>
      runOperation((store) => store.commit(changes, task)),
  };
}
