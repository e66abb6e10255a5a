import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FolderIcon from 'lucide-react-native/icons/folder';
import Inbox from 'lucide-react-native/icons/inbox';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { useStores } from '../../storage/stores';
import { getListCardStyle } from '../../ui/Card';
import { formatFolderName } from '../../ui/folders/folderNames';
import { FolderSummary, formatFolderSummary } from '../../ui/folders/FolderSummary';
import { Icon } from '../../ui/Icon';
import { List } from '../../ui/List';
import { createStylesHook } from '../../ui/theme/theme';
import { Touchable } from '../../ui/Touchable';

interface FolderRowProps {
  folderId: string;
  isSelected: boolean;
  onOpen: (folderId: string) => void;
}

const FolderRow = observer(function FolderRow({ folderId, isSelected, onOpen }: FolderRowProps) {
  const styles = useStyles();
  const { words } = useStores();
  const folder = words.findFolder(folderId);
  const name = formatFolderName(folder);
  const itemCount = words.listFolderItems(folderId).length;
  return (
    <Touchable
      aria-label={formatFolderSummary({ name, itemCount })}
      onPress={() => onOpen(folderId)}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Icon icon={folder ? FolderIcon : Inbox} color="primary" />
      <FolderSummary name={name} itemCount={itemCount} />
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Touchable>
  );
});

interface FolderListProps {
  selectedFolderId?: string;
  onOpenFolder: (folderId: string) => void;
  footer?: ReactElement;
}

export const FolderList = observer(function FolderList({
  selectedFolderId,
  onOpenFolder,
  footer,
}: FolderListProps) {
  const { words } = useStores();
  return (
    <List
      data={words.folderIds}
      keyExtractor={(folderId) => folderId}
      renderItem={({ item: folderId }) => (
        <FolderRow
          folderId={folderId}
          isSelected={folderId === selectedFolderId}
          onOpen={onOpenFolder}
        />
      )}
      ListFooterComponent={footer}
    />
  );
});

const useStyles = createStylesHook((colors) => ({
  row: getListCardStyle(colors),
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
