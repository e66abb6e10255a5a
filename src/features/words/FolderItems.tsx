import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { useStores } from '../../storage/stores';
import { formatFolderName } from '../../ui/folders/folderNames';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/toast';
import { AddItemPrompt } from './addItemControls';
import { DeleteFolderDialog } from './DeleteFolderDialog';
import { exportFolder } from './exportFolder';
import { FolderNameDialog } from './FolderNameDialog';
import { ItemList } from './ItemList';

interface FolderItemsProps {
  folderId: string;
  onFolderDeleted?: () => void;
}

/** A folder's items, with the actions on the folder itself. */
export const FolderItems = observer(function FolderItems({
  folderId,
  onFolderDeleted,
}: FolderItemsProps) {
  const { files } = useServices();
  const { words } = useStores();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const folder = words.findFolder(folderId);
  const items = words.listFolderItems(folderId);
  const closeDialog = () => setDialog(null);

  function handleExport(): void {
    exportFolder(files, formatFolderName(folder), items).catch(() =>
      showToast(t('common.exportFailed')),
    );
  }

  const actions = (
    <>
      {items.length > 0 && (
        <IconButton icon={Share} label={t('words.exportFolder')} onPress={handleExport} />
      )}
      {folder && (
        <>
          <IconButton
            icon={Pencil}
            label={t('words.renameFolder')}
            onPress={() => setDialog('rename')}
          />
          <IconButton
            icon={Trash}
            label={t('words.deleteFolder.button')}
            onPress={() => setDialog('delete')}
          />
        </>
      )}
    </>
  );

  return (
    <>
      <ItemList
        items={items}
        actions={actions}
        emptyState={<AddItemPrompt folderId={folderId} />}
      />
      {folder && dialog === 'rename' && <FolderNameDialog folder={folder} onClose={closeDialog} />}
      {folder && dialog === 'delete' && (
        <DeleteFolderDialog folder={folder} onClose={closeDialog} onDeleted={onFolderDeleted} />
      )}
    </>
  );
});
