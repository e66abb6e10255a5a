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

const JOURNAL_KEY = 'undo-journal';
const UNREADABLE_JOURNAL_KEY = 'unreadable-undo-journal';

function removeKey(store: SyncStore, key: string): void {
  if (!store.remove(key) && store.getString(key) !== undefined) {
    throw new Error(`Failed to remove key "${key}"`);
  }
}

function applyChanges(store: SyncStore, changes: readonly StorageChange[]): void {
  for (const { key, value } of changes) {
    if (value === null) removeKey(store, key);
    else store.set(key, value);
  }
}

/** Returns undefined if `journal` is malformed. */
function parseJournal(journal: string): StorageChange[] | undefined {
  try {
    return JSON.parse(journal) as StorageChange[];
  } catch {
    return undefined;
  }
}

function rollBackIncompleteCommit(store: SyncStore): void {
  const journal = store.getString(JOURNAL_KEY);
  if (journal === undefined) return;
  applyChanges(store, parseJournal(journal) ?? [{ key: UNREADABLE_JOURNAL_KEY, value: journal }]);
  removeKey(store, JOURNAL_KEY);
}

function commitChanges(store: SyncStore, changes: readonly StorageChange[]): void {
  rollBackIncompleteCommit(store);
  if (changes.length === 1) return applyChanges(store, changes);
  const undoChanges = changes.map(({ key }) => ({ key, value: store.getString(key) ?? null }));
  store.set(JOURNAL_KEY, JSON.stringify(undoChanges));
  applyChanges(store, changes);
  removeKey(store, JOURNAL_KEY);
}

/**
 * Returns the values from before an incomplete commit, with null for a key that it added. Reads
 * overlay these instead of rolling back, because a full store refuses the rollback's writes.
 */
function readUndoValues(store: SyncStore): Map<string, string | null> {
  const undoChanges = parseJournal(store.getString(JOURNAL_KEY) ?? '[]') ?? [];
  return new Map(undoChanges.map(({ key, value }) => [key, value]));
}

function listKeys(store: SyncStore, prefix: string): string[] {
  const keys = new Set(store.getAllKeys());
  keys.delete(JOURNAL_KEY);
  for (const [key, value] of readUndoValues(store)) {
    if (value === null) keys.delete(key);
    else keys.add(key);
  }
  return [...keys].filter((key) => key.startsWith(prefix)).sort();
}

function readEntries(store: SyncStore, prefix: string, afterKey: string): StorageEntry[] {
  const undoValues = readUndoValues(store);
  return listKeys(store, prefix)
    .filter((key) => key > afterKey)
    .map((key) => [key, undoValues.get(key) ?? store.getString(key) ?? '']);
}

/**
 * Makes multi-key commits atomic with an undo journal: the previous values are written under one
 * key before the changes, and restored by the next commit if that key is still present.
 * `openStore` is called by the first operation, so that its failure is reported like any other.
 */
export function createJournaledStore(openStore: () => SyncStore): KeyValueStore {
  let openedStore: SyncStore | undefined;

  function runOperation<T>(operation: (store: SyncStore) => T): Promise<T> {
    try {
      openedStore ??= openStore();
      return Promise.resolve(operation(openedStore));
    } catch (cause) {
      // An open MMKV store fails only when it cannot grow its file.
      return Promise.reject(new StorageError(openedStore ? 'full' : 'unavailable', { cause }));
    }
  }

  return {
    listKeys: (prefix) => runOperation((store) => listKeys(store, prefix)),
    readEntries: (prefix, afterKey = '') =>
      runOperation((store) => readEntries(store, prefix, afterKey)),
    commit: (changes) => runOperation((store) => commitChanges(store, changes)),
  };
}
