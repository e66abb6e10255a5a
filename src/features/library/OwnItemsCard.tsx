import { router } from 'expo-router';
import FolderHeart from 'lucide-react-native/icons/folder-heart';

import type { PracticeMode } from '../../core/practice/practiceModes';
import { MAX_SESSION_ITEMS } from '../../core/records/session';
import { t } from '../../i18n/i18n';
import { Card, getSelectedStyle } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { createStylesHook } from '../../ui/theme/theme';

export function OwnItemsCard({ mode }: { mode: PracticeMode }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <ListRow
        icon={FolderHeart}
        title={t('picker.title')}
        description={t('library.ownItemsDescription', { max: MAX_SESSION_ITEMS })}
        onPress={() => router.navigate({ pathname: '/picker', params: { mode } })}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: getSelectedStyle(colors),
}));
