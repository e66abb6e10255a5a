import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';

import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { Button } from '../../ui/Button';
import { CatPanel } from '../../ui/cat/CatPanel';
import { IconButton } from '../../ui/IconButton';

function getAddButtonProps(folderId: string) {
  return {
    icon: Plus,
    label: t('words.addItem'),
    onPress: () => router.navigate({ pathname: '/add-item', params: { folderId } }),
  };
}

export function AddItemIconButton({ folderId }: { folderId: string }) {
  return <IconButton tinted {...getAddButtonProps(folderId)} />;
}

/** The empty state of My Words and of a folder. */
export const AddItemPrompt = observer(function AddItemPrompt({ folderId }: { folderId: string }) {
  const hasNoItems = useStores().words.itemCount === 0;
  return (
    <CatPanel
      fill
      title={hasNoItems ? t('words.emptyTitle') : t('words.emptyFolderTitle')}
      message={t('words.emptyMessage')}
    >
      <Button {...getAddButtonProps(folderId)} />
    </CatPanel>
  );
});
