import { type ErrorBoundaryProps, router } from 'expo-router';

import { t } from '../../i18n/i18n';
import { ErrorScreen } from './ErrorScreen';

/** Replaces a screen that threw while rendering. */
export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps) {
  function openLibrary(): void {
    if (router.canDismiss()) return router.dismissTo('/');
    // A tab navigator ignores `dismissTo`, and keeps the failed tab mounted until it is retried.
    router.navigate('/');
    void retry();
  }

  return (
    <ErrorScreen
      title={t('common.errors.screenTitle')}
      message={t('common.errors.screenMessage')}
      actions={[
        { label: t('common.errors.backToLibrary'), onPress: openLibrary },
        { label: t('common.tryAgain'), variant: 'secondary', onPress: () => void retry() },
      ]}
    />
  );
}
