import { type KeyValueStore, type StorageChange, StorageError } from '../../services/keyValueStore';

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

function rollBackIncompleteCommit(store: SyncStore): void {
  const journal = store.getString(JOURNAL_KEY);
  if (journal === undefined) return;
  try {
    applyChanges(store, JSON.parse(journal) as StorageChange[]);
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    store.set(UNREADABLE_JOURNAL_KEY, journal);
  }
  removeKey(store, JOURNAL_KEY);
}

function commitChanges(store: SyncStore, changes: readonly StorageChange[]): void {
  if (changes.length === 1) return applyChanges(store, changes);
  const undoChanges = changes.map(({ key }) => ({ key, value: store.getString(key) ?? null }));
  store.set(JOURNAL_KEY, JSON.stringify(undoChanges));
  applyChanges(store, changes);
  removeKey(store, JOURNAL_KEY);
}

function listKeys(store: SyncStore, prefix: string): string[] {
  return store
    .getAllKeys()
    .filter((key) => key.startsWith(prefix))
    .sort();
}

/**
 * Makes multi-key commits atomic with an undo journal: the previous values are written under one
 * key before the changes, and restored by the next operation if that key is still present.
 * `openStore` is called by the first operation, so that its failure is reported like any other.
 */
export function createJournaledStore(openStore: () => SyncStore): KeyValueStore {
  let openedStore: SyncStore | undefined;

  function runOperation<T>(operation: (store: SyncStore) => T): Promise<T> {
    try {
      openedStore ??= openStore();
      rollBackIncompleteCommit(openedStore);
      return Promise.resolve(operation(openedStore));
    } catch (cause) {
      // An open MMKV store fails only when it cannot grow its file.
      return Promise.reject(new StorageError(openedStore ? 'full' : 'unavailable', { cause }));
    }
  }

  return {
    listKeys: (prefix) => runOperation((store) => listKeys(store, prefix)),
    readEntries: (prefix, afterKey = '') =>
      runOperation((store) =>
        listKeys(store, prefix)
          .filter((key) => key > afterKey)
          .map((key) => [key, store.getString(key) ?? ''] as const),
      ),
    commit: (changes) => runOperation((store) => commitChanges(store, changes)),
  };
}
