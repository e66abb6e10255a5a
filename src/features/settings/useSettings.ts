import type { Settings } from '../../storage/schemas/settings';
import { useStores } from '../../storage/stores';
import { showStorageError } from '../../ui/storageErrors';

/** Returns the current settings, and an update function that reports a failure in a toast. */
export function useSettings(): [Settings, (patch: Partial<Settings>) => Promise<void>] {
  const { settings } = useStores();
  return [settings.current, (patch) => settings.updateSettings(patch).catch(showStorageError)];
}
