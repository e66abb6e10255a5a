import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';

import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { formatFolderName } from '../../ui/folders/folderNames';
import { IconButton } from '../../ui/IconButton';
import { showExportError, useFileExport } from '../../ui/useFileExport';
import { AddItemPrompt } from './addItemControls';
import { createFolderCsvFile } from './createFolderCsvFile';
import { DeleteFolderDialog } from './DeleteFolderDialog';
import { FolderNameDialog } from './FolderNameDialog';
import { ItemList } from './ItemList';
import { PractiseFolderButton } from './PractiseFolderButton';

interface FolderItemsProps {
  folderId: string;
  onFolderDeleted?: () => void;
}

/** A folder's items, with the actions on the folder itself. */
export const FolderItems = observer(function FolderItems({
  folderId,
  onFolderDeleted,
}: FolderItemsProps) {
  const { exportFile, exportDialog } = useFileExport();
  const { words } = useStores();
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
  const folder = words.findFolder(folderId);
  const items = words.listFolderItems(folderId);
  const closeDialog = () => setDialog(null);

  function handleExport(): void {
    createFolderCsvFile(formatFolderName(folder), items).then(exportFile, showExportError);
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
        footer={items.length > 0 ? <PractiseFolderButton items={items} /> : undefined}
        emptyState={<AddItemPrompt folderId={folderId} />}
      />
      {exportDialog}
      {folder && dialog === 'rename' && <FolderNameDialog folder={folder} onClose={closeDialog} />}
      {folder && dialog === 'delete' && (
        <DeleteFolderDialog folder={folder} onClose={closeDialog} onDeleted={onFolderDeleted} />
      )}
    </>
  );
});
