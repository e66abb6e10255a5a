import { router } from 'expo-router';
import FolderHeart from 'lucide-react-native/icons/folder-heart';

import type { PracticeMode } from '../../core/practice/practiceModes';
import { MAX_SESSION_ITEMS } from '../../core/records/session';
import { t } from '../../i18n/i18n';
import { ListRow } from '../../ui/ListRow';

export function OwnItemsRow({ mode }: { mode: PracticeMode }) {
  return (
    <ListRow
      icon={FolderHeart}
      title={t('picker.title')}
      description={t('library.ownItemsDescription', { max: MAX_SESSION_ITEMS })}
      onPress={() => router.navigate({ pathname: '/picker', params: { mode } })}
    />
  );
}
