import { chunk } from 'es-toolkit/array/chunk';
import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

import { type LongTask, TaskCancelledError } from '../../core/scheduling/LongTask';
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

const WRITE_BATCH_SIZE = 200;

function createKeyRange(prefix: string, afterKey = prefix): IDBKeyRange {
  return IDBKeyRange.bound(afterKey, `${prefix}\uffff`, true);
}

async function readRange(connection: Connection, range: IDBKeyRange): Promise<StorageEntry[]> {
  const { store } = connection.transaction('records');
  const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
  return keys.map((key, index) => [key, values[index] ?? '']);
}

async function writeChanges(
  connection: Connection,
  changes: readonly StorageChange[],
  task?: LongTask,
): Promise<void> {
  const transaction = connection.transaction('records', 'readwrite', { durability: 'strict' });
  const { store } = transaction;

  function requestBatch(batch: readonly StorageChange[], ratio: number): Promise<unknown> {
    const requests: Promise<unknown>[] = [];
    try {
      task?.reportProgress(ratio);
      for (const { key, value } of batch) {
        requests.push(value === null ? store.delete(key) : store.put(value, key));
      }
      return Promise.all(requests);
    } catch (error) {
      // A failed request aborts its transaction, but a call that throws does not.
      transaction.abort();
      void Promise.allSettled(requests);
      throw error;
    }
  }

  // Awaiting a request yields to the page. Awaiting a timer would commit the transaction early.
  async function writeBatches(): Promise<void> {
    const batches = chunk(changes, WRITE_BATCH_SIZE);
    for (const [index, batch] of batches.entries()) {
      await requestBatch(batch, index / batches.length);
    }
  }

  await Promise.all([writeBatches(), transaction.done]);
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
      if (cause instanceof TaskCancelledError) throw cause;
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
    async commit(changes, task) {
      await runOperation((database) => writeChanges(database, changes, task));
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
