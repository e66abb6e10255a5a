import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FolderIcon from 'lucide-react-native/icons/folder';
import Inbox from 'lucide-react-native/icons/inbox';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';

import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { getListCardStyle } from '../../ui/Card';
import { formatFolderName } from '../../ui/folders/folderNames';
import { Icon } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { List } from '../../ui/List';
import { Text } from '../../ui/Text';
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
  const itemCount = t('items.count', { count: words.listFolderItems(folderId).length });
  return (
    <Touchable
      aria-label={t('words.folderLabel', { name, itemCount })}
      onPress={() => onOpen(folderId)}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Icon icon={folder ? FolderIcon : Inbox} color="primary" />
      <Column fill>
        <Text preset="strong">{name}</Text>
        <Text preset="small" color="muted">
          {itemCount}
        </Text>
      </Column>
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
