import { createContext, use } from 'react';

import type { Services } from '../services/services';
import { when } from 'mobx';
import { WordStore } from './WordStore';
import { UsageStore } from './UsageStore';
import { DataManager } from './DataManager';
import { Database } from './Database';
import { SessionStore } from './SessionStore';
import { SettingsStore } from './SettingsStore';

export interface Stores {
  readonly settings: SettingsStore;
  readonly sessions: SessionStore;
  readonly words: WordStore;
  readonly usage: UsageStore;
  readonly data: DataManager;
}

type StorageServices = Pick<Services, 'keyValueStore' | 'deviceArrangement' | 'createUuid'>;

export async function openStores(services: StorageServices): Promise<Stores> {
  const database = await Database.open(services.keyValueStore);
  const settings = await SettingsStore.load(database, services.deviceArrangement);
  const [sessions, words, usage, data] = await Promise.all([
    SessionStore.load(database),
    WordStore.load(database, services.createUuid),
    UsageStore.load(database, settings),
    DataManager.load(database, settings),
  ]);
  // Some browsers show a prompt for this, so it waits until there is data to lose.
  when(
    () => sessions.history.totals.sessionCount + words.itemCount > 0,
    () => services.keyValueStore.requestPersistence?.(),
  );
  return { settings, sessions, words, usage, data };
}

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores was called outside a StoresContext provider');
  return stores;
}
