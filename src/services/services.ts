import { createContext, use } from 'react';

import type { KeyboardArrangement } from '../core/zhuyin/keyboardGeometry';
import type { ClipPlayer } from './clipPlayer';
import type { Haptics } from './haptics';
import type { HardwareKeyListener } from './hardwareKeyboard';
import type { KeyValueStore } from './keyValueStore';

/** Everything that the app needs from the device or the network. An entry point supplies it. */
export interface Services {
  readonly keyValueStore: KeyValueStore;
  readonly clipPlayer: ClipPlayer;
  readonly haptics: Haptics;
  readonly HardwareKeyListener: HardwareKeyListener;
  /** The arrangement of the device's own Zhuyin keyboard. */
  readonly deviceArrangement: KeyboardArrangement;
  readonly loadFonts: () => Promise<void>;
  readonly createUuid: () => string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside a ServicesContext provider');
  return services;
}
