import type { CustomItem } from '../../core/words/customItem';
import { t } from '../../i18n/i18n';
import type { Undo, UndoResult } from '../../storage/WordStore';
import { showStorageError } from '../../ui/storageErrors';
import { showToast } from '../../ui/toast';

function showUndoResult({ duplicateCount, newFolderName }: UndoResult): void {
  if (duplicateCount > 0) showToast(t('words.notRestored', { count: duplicateCount }));
  if (newFolderName !== undefined) showToast(t('words.restoredAs', { name: newFolderName }));
}

/** If `undo` fails, it is offered again. */
export function showUndoToast(message: string, undo: Undo): void {
  function runUndo(): void {
    undo().then(showUndoResult, (error: unknown) => {
      showUndoToast(message, undo);
      showStorageError(error);
    });
  }
  showToast(message, { label: t('common.undo'), onPress: runUndo });
}

export function showDeletedItemsToast(items: readonly CustomItem[], undo: Undo): void {
  const [firstItem] = items;
  const message =
    firstItem && items.length === 1
      ? t('words.deletedName', { name: firstItem.hanzi })
      : t('words.deleted', { count: items.length });
  showUndoToast(message, undo);
}
