import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

import {
  type KeyValueStore,
  type StorageChange,
  type StorageEntry,
  StorageError,
} from '../../services/keyValueStore';

// MMKV's browser build is localStorage, which holds about 5 MB and has no transactions.

interface Schema extends DBSchema {
  records: { key: string; value: string };
}
type Connection = IDBPDatabase<Schema>;

function createKeyRange(prefix: string, afterKey = prefix): IDBKeyRange {
  return IDBKeyRange.bound(afterKey, `${prefix}\uffff`, true);
}

async function readRange(connection: Connection, range: IDBKeyRange): Promise<StorageEntry[]> {
  const { store } = connection.transaction('records');
  const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
  return keys.map((key, index) => [key, values[index] ?? '']);
}

async function writeChanges(connection: Connection, changes: readonly StorageChange[]) {
  const transaction = connection.transaction('records', 'readwrite', { durability: 'strict' });
  const requests = changes.map(async ({ key, value }) => {
    try {
      return value === null ? transaction.store.delete(key) : transaction.store.put(value, key);
    } catch (error) {
      // A failed request aborts its transaction, but a call that throws does not.
      transaction.abort();
      throw error;
    }
  });
  await Promise.all([...requests, transaction.done]);
}

function createStorageError(cause: unknown): StorageError {
  const isFull = cause instanceof DOMException && cause.name === 'QuotaExceededError';
  return new StorageError(isFull ? 'full' : 'unavailable', { cause });
}

export function createKeyValueStore(name: string): KeyValueStore {
  const channel = new BroadcastChannel(name);
  let connection: Promise<Connection> | undefined;

  async function runOperation<T>(operation: (connection: Connection) => Promise<T>): Promise<T> {
    try {
      connection ??= openDB<Schema>(name, 1, {
        upgrade: (database) => database.createObjectStore('records'),
      });
      return await operation(await connection);
    } catch (cause) {
      // Browsers close idle connections, so a retry must open a new one.
      connection = undefined;
      throw createStorageError(cause);
    }
  }

  return {
    listKeys: (prefix) =>
      runOperation((database) => database.getAllKeys('records', createKeyRange(prefix))),
    readEntries: (prefix, afterKey) =>
      runOperation((database) => readRange(database, createKeyRange(prefix, afterKey))),
    async commit(changes) {
      await runOperation((database) => writeChanges(database, changes));
      channel.postMessage(changes);
    },
    requestPersistence() {
      // `navigator.storage` exists only in a secure context.
      if ('storage' in navigator) void navigator.storage.persist();
    },
    // `navigator.locks` exists only in a secure context.
    runExclusively: (task) => ('locks' in navigator ? navigator.locks.request(name, task) : task()),
    subscribeToExternalCommits(listener) {
      channel.addEventListener('message', (event: MessageEvent<StorageChange[]>) =>
        listener(event.data),
      );
    },
  };
}
