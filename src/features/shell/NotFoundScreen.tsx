import { router } from 'expo-router';

import { t } from '../../i18n/i18n';
import { ErrorScreen } from './ErrorScreen';

export function NotFoundScreen() {
  return (
    <ErrorScreen
      title={t('common.errors.notFoundTitle')}
      message={t('common.errors.notFoundMessage')}
      actions={[{ label: t('common.errors.backToLibrary'), onPress: () => router.dismissTo('/') }]}
    />
  );
}
