import { t } from '../../i18n/i18n';
import type { Undo } from '../../storage/WordStore';
import { showStorageError } from '../../ui/storageErrors';
import { showToast } from '../../ui/toast';

export function showUndoToast(message: string, undo: Undo): void {
  showToast(message, {
    label: t('common.undo'),
    onPress: () => void undo().catch(showStorageError),
  });
}
