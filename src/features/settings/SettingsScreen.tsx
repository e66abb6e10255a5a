import { router } from 'expo-router';
import CatIcon from 'lucide-react-native/icons/cat';
import Info from 'lucide-react-native/icons/info';

import { t } from '../../i18n/i18n';
import { AppLanguageSelect } from '../../ui/AppLanguageSelect';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ResponsiveColumns } from '../../ui/ResponsiveColumns';
import { Screen } from '../../ui/Screen';
import { DataSettings } from './DataSettings';
import { PracticeSettings } from './PracticeSettings';
import { ReminderSettings } from './ReminderSettings';
import { useSettings } from './useSettings';

function AppLinks() {
  return (
    <Card>
      <ListRow
        icon={CatIcon}
        title={t('settings.replayIntro')}
        onPress={() => router.navigate('/intro')}
      />
      <ListRow icon={Info} title={t('about.title')} onPress={() => router.navigate('/about')} />
    </Card>
  );
}

export function SettingsScreen() {
  const [, updateSettings] = useSettings();
  return (
    <Screen isTab width="wide" title={t('common.tabs.settings')}>
      <ResponsiveColumns
        first={
          <>
            <AppLanguageSelect onChange={(language) => void updateSettings({ language })} />
            <PracticeSettings />
          </>
        }
        second={
          <>
            <ReminderSettings />
            <DataSettings />
            <AppLinks />
          </>
        }
      />
    </Screen>
  );
}
