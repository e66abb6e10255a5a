import { router } from 'expo-router';
import CatIcon from 'lucide-react-native/icons/cat';

import { t } from '../../i18n/i18n';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { PracticeSettings } from './PracticeSettings';

export function SettingsScreen() {
  return (
    <Screen isTab title={t('common.tabs.settings')}>
      <PracticeSettings />
      <Card>
        <ListRow
          icon={CatIcon}
          title={t('settings.replayIntro')}
          onPress={() => router.navigate('/intro')}
        />
      </Card>
    </Screen>
  );
}
