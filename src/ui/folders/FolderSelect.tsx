import FolderIcon from 'lucide-react-native/icons/folder';
import { useState } from 'react';

import { t } from '../../i18n/i18n';
import { SelectButton } from '../SelectButton';
import { FolderChoiceDialog, type FolderSource } from './FolderChoiceDialog';
import { formatFolderName } from './folderNames';

interface FolderSelectProps {
  source: FolderSource;
  folderId: string;
  onChange: (folderId: string) => void;
}

export function FolderSelect({ source, folderId, onChange }: FolderSelectProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectFolder(selectedFolderId: string): void {
    setIsOpen(false);
    onChange(selectedFolderId);
  }

  return (
    <>
      <SelectButton
        icon={FolderIcon}
        label={t('folders.folder')}
        value={formatFolderName(source.folders.find(({ id }) => id === folderId))}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FolderChoiceDialog
          title={t('folders.choose')}
          source={source}
          selectedFolderId={folderId}
          onSelect={selectFolder}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
