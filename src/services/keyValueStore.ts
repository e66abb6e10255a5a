import type { LongTask } from '../core/scheduling/LongTask';

export interface StorageChange {
  readonly key: string;
  /** Null removes the key. */
  readonly value: string | null;
}

export type StorageEntry = readonly [key: string, value: string];

type StorageFailure = 'full' | 'unavailable' | 'newerFormat';

export class StorageError extends Error {
  constructor(
    readonly reason: StorageFailure,
    options?: ErrorOptions,
  ) {
    super(`Storage operation failed with reason "${reason}"`, options);
  }
}

/** Persistent string storage. A method rejects with a `StorageError` or a `TaskCancelledError`. */
export interface KeyValueStore {
  /** Returns the keys that start with `prefix`, in ascending order. */
  listKeys(prefix: string): Promise<string[]>;
  /** Returns the entries whose key starts with `prefix` and sorts after `afterKey`, in order. */
  readEntries(prefix: string, afterKey?: string, task?: LongTask): Promise<StorageEntry[]>;
  /** Applies all of `changes` in order or none, even if `task` is cancelled or the process dies. */
  commit(changes: readonly StorageChange[], task?: LongTask): Promise<void>;
  /** Asks the platform not to evict the data. Absent where data is never evicted. */
  requestPersistence?(): void;
  /** Runs `task` while no other instance of the app runs one. Absent where only one runs. */
  runExclusively?<T>(task: () => Promise<T>): Promise<T>;
  /** Reports the commits of other instances of the app. Absent where only one instance runs. */
  subscribeToExternalCommits?(listener: (changes: readonly StorageChange[]) => void): void;
}
