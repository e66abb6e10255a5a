import { when } from 'mobx';
import { createContext, use } from 'react';

import { LongTask } from '../core/scheduling/LongTask';
import type { Services } from '../services/services';
import { Database } from './Database';
import { DataManager } from './DataManager';
import { migrateStore } from './migrations/migrateStore';
import { SessionStore } from './SessionStore';
import { SettingsStore } from './SettingsStore';
import { UsageStore } from './UsageStore';
import { WordStore } from './WordStore';

export interface Stores {
  readonly settings: SettingsStore;
  readonly sessions: SessionStore;
  readonly words: WordStore;
  readonly usage: UsageStore;
  readonly data: DataManager;
}

type StorageServices = Pick<Services, 'keyValueStore' | 'deviceArrangement' | 'createUuid'>;

export async function openStores(
  services: StorageServices,
  task = new LongTask(),
): Promise<Stores> {
  const database = await Database.open(services.keyValueStore);
  await migrateStore(database, task.createSubtask(0, 0.2));
  const settings = await SettingsStore.load(database, services.deviceArrangement);
  const words = await WordStore.load(database, services.createUuid, task.createSubtask(0.2, 0.3));
  const [sessions, usage, data] = await Promise.all([
    SessionStore.load(database, task.createSubtask(0.3, 1)),
    UsageStore.load(database, settings),
    DataManager.load(database, settings, words),
  ]);

  const hasLearnerData = () => sessions.history.totals.sessionCount + words.itemCount > 0;
  if (hasLearnerData()) await settings.replaceMissingRecord();
  // Some browsers show a prompt for this, so it waits until there is data to lose.
  when(hasLearnerData, () => services.keyValueStore.requestPersistence?.());
  return { settings, sessions, words, usage, data };
}

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores was called outside a StoresContext provider');
  return stores;
}
