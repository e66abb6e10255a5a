import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { t } from '../../i18n/i18n';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { AppVersion } from './AppVersion';

// prettier-ignore
const CREDITS = [
  'course', 'voices', 'cedict', 'cns', 'jieba', 'opencc', 'pinyinPro', 'translation',
  'inputMethod', 'characterShapes', 'font', 'icons',
] as const;

export function AboutScreen() {
  return (
    <Screen isScrollViewFocusable title={t('about.title')} onBack={navigateBack}>
      <AppVersion />
      <Card title={t('about.privacy')}>
        <Text color="muted">{t('privacy.summary')}</Text>
        <ListRow
          icon={ShieldCheck}
          title={t('privacy.title')}
          onPress={() => router.navigate('/privacy')}
        />
      </Card>
      <Card title={t('about.credits')}>
        {CREDITS.map((topic) => (
          <Column key={topic}>
            <Text>{t(`about.topics.${topic}.name`)}</Text>
            <Text preset="small" color="muted">
              {t(`about.topics.${topic}.text`)}
            </Text>
          </Column>
        ))}
      </Card>
    </Screen>
  );
}
