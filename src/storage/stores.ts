import { when } from 'mobx';
import { createContext, use } from 'react';

import type { Services } from '../services/services';
import { Database } from './Database';
import { DataManager } from './DataManager';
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
