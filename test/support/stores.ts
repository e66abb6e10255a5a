import { randomUUID } from 'node:crypto';

import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { openStores } from '../../src/storage/stores';
import { createPathSessions } from './sessions';

export function openTestStores(keyValueStore = createMemoryStore()) {
  return openStores({ keyValueStore, deviceArrangement: 'iphone', createUuid: randomUUID });
}

/**
 * Returns the stored entries of a learner who has seen the intro. `seed` receives the open stores
 * and can add more data.
 */
export async function createLearnerEntries({ completedStageCount = 0, settings, seed } = {}) {
  const entries = new Map();
  const stores = await openTestStores(createMemoryStore(entries));
  await stores.settings.updateSettings({ introDone: true, ...settings });
  for (const session of createPathSessions(completedStageCount)) {
    await stores.sessions.saveSession(session);
  }
  await seed?.(stores);
  return entries;
}

/** Takes the options of `createLearnerEntries`. */
export async function openLearnerStores(options) {
  return openTestStores(createMemoryStore(await createLearnerEntries(options)));
}
