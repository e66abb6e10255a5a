import type { Folder } from '../../core/words/folder';
import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { Dialog } from '../../ui/Dialog';
import { useFolderNameForm } from '../../ui/folders/useFolderNameForm';
import { TextField } from '../../ui/TextField';

/** Renames `folder`, or creates a folder if none is given. */
export function FolderNameDialog({ folder, onClose }: { folder?: Folder; onClose: () => void }) {
  const { words } = useStores();

  async function saveName(name: string): Promise<void> {
    await (folder ? words.renameFolder(folder, name) : words.createFolder(name));
    onClose();
  }

  const otherFolders = words.folders.filter(({ id }) => id !== folder?.id);
  const { fieldProps, submitName } = useFolderNameForm(folder?.name ?? '', otherFolders, saveName);
  return (
    <Dialog
      title={folder ? t('words.renameFolder') : t('folders.newFolder')}
      onDismiss={onClose}
      action={{ label: folder ? t('common.save') : t('folders.create'), onPress: submitName }}
    >
      <TextField autoFocus label={t('folders.name')} {...fieldProps} />
    </Dialog>
  );
}
