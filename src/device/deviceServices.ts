import { getRandomValues } from 'expo-crypto';
import { v4 as createUuidV4 } from 'uuid';

import type { Services } from '../services/services';
import { createClipPlayer } from './audio/clipPlayer';
import { loadFonts } from './fonts/loadFonts';
import { detectArrangement } from './input/deviceArrangement';
import { haptics } from './input/haptics';
import { HardwareKeyListener } from './input/HardwareKeyListener';
import { createKeyValueStore } from './storage/keyValueStore';
import { STORE_NAME } from './storage/storeName';

export function createDeviceServices(): Services {
  return {
    keyValueStore: createKeyValueStore(STORE_NAME),
    clipPlayer: createClipPlayer(),
    haptics,
    HardwareKeyListener,
    deviceArrangement: detectArrangement(),
    loadFonts,
    // `randomUUID` is missing in a browser page that is served over plain HTTP.
    createUuid: () => createUuidV4({ random: getRandomValues(new Uint8Array(16)) }),
  };
}
