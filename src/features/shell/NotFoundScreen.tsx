import { Redirect, router } from 'expo-router';

import { t } from '../../i18n/i18n';
import { useStores } from '../../storage/stores';
import { ErrorScreen } from './ErrorScreen';

export function NotFoundScreen() {
  const { settings } = useStores();
  if (!settings.isIntroDone) return <Redirect href="/intro" />;
  return (
    <ErrorScreen
      title={t('common.errors.notFoundTitle')}
      message={t('common.errors.notFoundMessage')}
      actions={[{ label: t('common.errors.backToLibrary'), onPress: () => router.dismissTo('/') }]}
    />
  );
}
