import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import type { CustomItem } from '../../core/words/customItem';
import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { Button } from '../../ui/Button';
import { FolderChoiceDialog } from '../../ui/folders/FolderChoiceDialog';
import { formatFolderName } from '../../ui/folders/folderNames';
import { Row } from '../../ui/layout';
import { showStorageError } from '../../ui/storageErrors';
import { showToast } from '../../ui/toast';
import { showDeletedItemsToast } from './showUndoToast';

interface SelectionActionsProps {
  items: readonly CustomItem[];
  onDone: () => void;
}

export function SelectionActions({ items, onDone }: SelectionActionsProps) {
  const { words } = useStores();
  const [isChoosingFolder, setIsChoosingFolder] = useState(false);
  const count = items.length;

  function moveItems(folderId: string): void {
    setIsChoosingFolder(false);
    words.moveItems(items, folderId).then(({ movedCount, duplicateCount }) => {
      const name = formatFolderName(words.findFolder(folderId));
      if (movedCount > 0) showToast(t('words.moved', { count: movedCount, name }));
      if (duplicateCount > 0) showToast(t('words.notMoved', { count: duplicateCount, name }));
      onDone();
    }, showStorageError);
  }

  function deleteItems(): void {
    words.deleteItems(items).then((undo) => {
      showDeletedItemsToast(items, undo);
      onDone();
    }, showStorageError);
  }

  return (
    <Row>
      <Button
        grow
        variant="secondary"
        icon={FolderInput}
        label={t('words.move')}
        disabled={count === 0}
        onPress={() => setIsChoosingFolder(true)}
      />
      <Button
        grow
        variant="danger"
        icon={Trash}
        label={t('common.delete')}
        disabled={count === 0}
        onPress={deleteItems}
      />
      {isChoosingFolder && (
        <FolderChoiceDialog
          title={t('words.moveTitle')}
          source={words}
          onSelect={moveItems}
          onDismiss={() => setIsChoosingFolder(false)}
        />
      )}
    </Row>
  );
}
