import { t } from '../i18n/i18n';
import { StorageError } from '../services/keyValueStore';
import { showToast } from './toast';

/** Returns the learner's message for a failed read or write. Other errors are also logged. */
export function describeStorageError(error: unknown): string {
  if (error instanceof StorageError) return t(`common.storageErrors.${error.reason}`);
  console.error(error);
  return t('common.storageErrors.unexpected');
}

export function showStorageError(error: unknown): void {
  showToast(describeStorageError(error));
}
