import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';

import { useStores } from '../../storage/stores';
import { formatFolderName } from '../../ui/folders/folderNames';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { Screen } from '../../ui/Screen';
import { AddItemIconButton } from './addItemControls';
import { FolderItems } from './FolderItems';

/** One folder, on a screen that is too narrow to show it beside the folder list. */
export const FolderScreen = observer(function FolderScreen() {
  const { words } = useStores();
  const folderId = words.resolveFolderId(useLocalSearchParams<{ folderId: string }>().folderId);
  return (
    <Screen
      scrollable={false}
      title={formatFolderName(words.findFolder(folderId))}
      onBack={navigateBack}
      headerActions={<AddItemIconButton folderId={folderId} />}
    >
      <FolderItems folderId={folderId} onFolderDeleted={navigateBack} />
    </Screen>
  );
});
