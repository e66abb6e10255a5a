import { StyleSheet } from 'react-native';

import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { navigateBack } from '../../ui/navigation/navigateBack';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

/** The learner's own kind of device comes first. */
const PLATFORMS_BY_DEVICE = {
  iphone: ['iphone', 'android', 'macos', 'windows'],
  android: ['android', 'iphone', 'macos', 'windows'],
  computer: ['macos', 'windows', 'iphone', 'android'],
} as const;
const STEPS = ['open', 'add', 'switch'] as const;

export function KeyboardGuideScreen() {
  const { deviceArrangement } = useServices();
  return (
    <Screen isScrollViewFocusable title={t('reference.guide.title')} onBack={navigateBack}>
      <Text color="muted">{t('reference.guide.help')}</Text>
      {PLATFORMS_BY_DEVICE[deviceArrangement].map((platform) => (
        <Card key={platform} title={t(`reference.guide.${platform}.name`)}>
          {STEPS.map((step, index) => (
            <Row key={step} gap="md" style={styles.step}>
              <Text preset="strong" color="primary">
                {index + 1}
              </Text>
              <Text style={styles.instruction}>{t(`reference.guide.${platform}.${step}`)}</Text>
            </Row>
          ))}
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start' },
  instruction: { flex: 1 },
});
