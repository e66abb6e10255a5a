import { createContext, use } from 'react';

import type { Services } from '../services/services';
import { Database } from './Database';
import { SessionStore } from './SessionStore';
import { SettingsStore } from './SettingsStore';

export interface Stores {
  readonly settings: SettingsStore;
  readonly sessions: SessionStore;
}

type StorageServices = Pick<Services, 'keyValueStore' | 'deviceArrangement' | 'createUuid'>;

export async function openStores(services: StorageServices): Promise<Stores> {
  const database = await Database.open(services.keyValueStore);
  const [settings, sessions] = await Promise.all([
    SettingsStore.load(database, services.deviceArrangement),
    SessionStore.load(database),
  ]);
  return { settings, sessions };
}

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores was called outside a StoresContext provider');
  return stores;
}
