import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../../services/keyValueStore';
import { createJournaledStore } from './journaledStore';

export function createKeyValueStore(name: string): KeyValueStore {
  // Without this strategy, MMKV discards the whole store after a checksum error.
  return createJournaledStore(() => createMMKV({ id: name, recoveryStrategy: 'recover-on-error' }));
}
