import { countDuplicates } from '../../core/words/duplicates';
import { type Folder, UNSORTED_FOLDER_ID } from '../../core/words/folder';
import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import type { FolderItemAction } from '../../storage/WordStore';
import { Button, type ButtonProps } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { showStorageError } from '../../ui/storageErrors';
import { showUndoToast } from './showUndoToast';

interface DeleteFolderDialogProps {
  folder: Folder;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteFolderDialog({ folder, onClose, onDeleted }: DeleteFolderDialogProps) {
  const { words } = useStores();
  const items = words.listFolderItems(folder.id);
  const count = items.length;
  const duplicateCount = countDuplicates(items, words.listFolderItems(UNSORTED_FOLDER_ID));
  const title = t('words.deleteFolder.title', { name: folder.name });

  function deleteFolder(itemAction: FolderItemAction): void {
    onClose();
    words.deleteFolder(folder, itemAction).then((undo) => {
      showUndoToast(t('words.deletedName', { name: folder.name }), undo);
      onDeleted?.();
    }, showStorageError);
  }

  if (count === 0) {
    const action: ButtonProps = {
      label: t('common.delete'),
      variant: 'danger',
      onPress: () => deleteFolder('moveToUnsorted'),
    };
    return <Dialog title={title} onDismiss={onClose} action={action} />;
  }
  return (
    <Dialog title={title} message={t('words.deleteFolder.message', { count })} onDismiss={onClose}>
      {duplicateCount > 0 && (
        <Notice message={t('words.deleteFolder.duplicates', { count: duplicateCount })} />
      )}
      <Button
        label={t('words.deleteFolder.moveItems')}
        onPress={() => deleteFolder('moveToUnsorted')}
      />
      <Button
        variant="danger"
        label={t('words.deleteFolder.deleteItems')}
        onPress={() => deleteFolder('delete')}
      />
    </Dialog>
  );
}
