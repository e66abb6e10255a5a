import { router } from 'expo-router';

import { MAX_REPORT_AGE_DAYS } from '../../core/api/usage';
import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { Card } from '../../ui/Card';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { AppVersion } from './AppVersion';

const SECTIONS = ['device', 'translation', 'usage', 'server', 'deletion', 'questions'] as const;

/** The stores link to this screen in the web build, so it opens before the intro too. */
export function PrivacyScreen() {
  const { settings } = useStores();
  const closeScreen = settings.isIntroDone ? navigateBack : () => router.dismissTo('/intro');
  return (
    <Screen isScrollViewFocusable title={t('privacy.title')} onBack={closeScreen}>
      <Text>{t('privacy.summary')}</Text>
      {SECTIONS.map((section) => (
        <Card key={section} title={t(`privacy.sections.${section}.title`)}>
          <Text color="muted">
            {t(`privacy.sections.${section}.text`, { maxReportAgeDays: MAX_REPORT_AGE_DAYS })}
          </Text>
        </Card>
      ))}
      <AppVersion />
    </Screen>
  );
}
