import { createJournaledStore, type SyncStore } from '../../src/device/storage/journaledStore';
import type { KeyValueStore } from '../../src/services/keyValueStore';

/** An in-memory fake of MMKV. */
export function createMemorySyncStore(entries: Map<string, string>): SyncStore {
  return {
    getString: (key) => entries.get(key),
    set: (key, value) => entries.set(key, value),
    remove: (key) => entries.delete(key),
    getAllKeys: () => [...entries.keys()],
  };
}

/** The phone's store, with its data in `entries`. */
export function createMemoryStore(entries = new Map<string, string>()): KeyValueStore {
  return createJournaledStore(() => createMemorySyncStore(entries));
}
