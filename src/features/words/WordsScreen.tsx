import { router } from 'expo-router';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { IconButton } from '../../ui/IconButton';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { useIsWideScreen } from '../../ui/theme/screenSize';
import { SPACING } from '../../ui/theme/tokens';
import { AddItemIconButton, AddItemPrompt } from './addItemControls';
import { FolderItems } from './FolderItems';
import { FolderList } from './FolderList';
import { FolderNameDialog } from './FolderNameDialog';
import { SearchResults } from './SearchResults';

export const WordsScreen = observer(function WordsScreen() {
  const { words } = useStores();
  const isWide = useIsWideScreen();
  const [query, setQuery] = useState('');
  const [isCreatingFolder, setIsCreatingFolder] = useState(false);
  const [selectedFolderId, setSelectedFolderId] = useState(words.items[0]?.folderId);
  const folderId = words.resolveFolderId(isWide ? selectedFolderId : undefined);

  const folders = isWide ? (
    <View style={styles.panes}>
      <View style={styles.folderPane}>
        <FolderList selectedFolderId={folderId} onOpenFolder={setSelectedFolderId} />
      </View>
      <Column fill>
        <FolderItems key={folderId} folderId={folderId} />
      </Column>
    </View>
  ) : (
    <FolderList
      onOpenFolder={(id) => router.navigate(`/folder/${id}`)}
      footer={words.itemCount === 0 ? <AddItemPrompt folderId={folderId} /> : undefined}
    />
  );

  const headerActions = (
    <>
      <IconButton
        icon={FolderPlus}
        label={t('folders.newFolder')}
        onPress={() => setIsCreatingFolder(true)}
      />
      <AddItemIconButton folderId={folderId} />
    </>
  );

  return (
    <Screen
      isTab
      scrollable={false}
      width="wide"
      title={t('common.tabs.words')}
      headerActions={headerActions}
    >
      {(words.itemCount > 0 || query !== '') && (
        <TextField
          hideLabel
          label={t('words.search')}
          placeholder={t('words.searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
          autoCapitalize="none"
          returnKeyType="search"
          clearButtonMode="while-editing"
        />
      )}
      {query.trim() === '' ? (
        folders
      ) : (
        <SearchResults query={query} onCancel={() => setQuery('')} />
      )}
      {isCreatingFolder && <FolderNameDialog onClose={() => setIsCreatingFolder(false)} />}
    </Screen>
  );
});

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.xl },
  folderPane: { width: '34%' },
});
