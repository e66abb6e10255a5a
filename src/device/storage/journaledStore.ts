import { type KeyValueStore, type StorageChange, StorageError } from '../../services/keyValueStore';

/** A synchronous store in which each single write is atomic, as in MMKV. */
export interface SyncStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
}

const JOURNAL_KEY = 'undo-journal';

/**
 * Makes multi-key commits atomic with an undo journal: the previous values are written under one
 * key before the changes, and restored by the next operation if that key is still present.
 */
export function createJournaledStore(store: SyncStore): KeyValueStore {
  function applyChanges(changes: readonly StorageChange[]): void {
    for (const { key, value } of changes) {
      if (value === null) store.remove(key);
      else store.set(key, value);
    }
  }

  function rollBackIncompleteCommit(): void {
    const journal = store.getString(JOURNAL_KEY);
    if (journal === undefined) return;
    applyChanges(JSON.parse(journal) as StorageChange[]);
    store.remove(JOURNAL_KEY);
  }

  function commitChanges(changes: readonly StorageChange[]): void {
    if (changes.length === 1) return applyChanges(changes);
    const undoChanges = changes.map(({ key }) => ({ key, value: store.getString(key) ?? null }));
    store.set(JOURNAL_KEY, JSON.stringify(undoChanges));
    applyChanges(changes);
    store.remove(JOURNAL_KEY);
  }

  function listKeys(prefix: string): string[] {
    return store
      .getAllKeys()
      .filter((key) => key.startsWith(prefix))
      .sort();
  }

  function runOperation<T>(operation: () => T): Promise<T> {
    try {
      rollBackIncompleteCommit();
      return Promise.resolve(operation());
    } catch (cause) {
      // MMKV throws only from `set`, when it cannot grow its file.
      return Promise.reject(new StorageError('full', { cause }));
    }
  }

  return {
    listKeys: (prefix) => runOperation(() => listKeys(prefix)),
    readEntries: (prefix, afterKey = '') =>
      runOperation(() =>
        listKeys(prefix)
          .filter((key) => key > afterKey)
          .map((key) => [key, store.getString(key) ?? ''] as const),
      ),
    commit: (changes) => runOperation(() => commitChanges(changes)),
  };
}
