import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { t } from '../i18n/i18n';
import { Card } from './Card';
import { ListRow } from './ListRow';

export function KeyboardGuideLink() {
  return (
    <Card>
      <ListRow
        icon={Smartphone}
        title={t('reference.guide.title')}
        description={t('reference.guide.summary')}
        onPress={() => router.navigate('/keyboard-guide')}
      />
    </Card>
  );
}
