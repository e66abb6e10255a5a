import appConfig from '../../../app.json';
import { t } from '../../i18n/i18n';
import { Text } from '../../ui/Text';

export function AppVersion() {
  return <Text color="muted">{t('about.version', { version: appConfig.expo.version })}</Text>;
}
