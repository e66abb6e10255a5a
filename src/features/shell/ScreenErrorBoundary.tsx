import { type ErrorBoundaryProps, router } from 'expo-router';

import { t } from '../../i18n/i18n';
import { ErrorScreen } from './ErrorScreen';

/** Replaces a screen that threw while rendering. */
export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <ErrorScreen
      title={t('common.errors.screenTitle')}
      message={t('common.errors.screenMessage')}
      actions={[
        { label: t('common.errors.backToLibrary'), onPress: () => router.dismissTo('/') },
        { label: t('common.tryAgain'), variant: 'secondary', onPress: () => void retry() },
      ]}
    />
  );
}
