import { ActivityIndicator } from 'react-native';

import { t } from '../i18n/i18n';
import { Button } from './Button';
import { navigateBack } from './navigation/navigateBack';
import { Notice } from './Notice';
import { Screen } from './Screen';
import { useColors } from './theme/theme';
import type { AsyncValue } from './useAsyncValue';

interface DictionaryLoadingScreenProps {
  title: string;
  result: AsyncValue<unknown>;
}

/** Takes the place of a screen until the dictionary that it needs has loaded. */
export function DictionaryLoadingScreen({ title, result }: DictionaryLoadingScreenProps) {
  const colors = useColors();
  return (
    <Screen title={title} onBack={navigateBack}>
      {result.status === 'failed' ? (
        <Notice isError message={t('items.dictionaryFailed')}>
          <Button label={t('common.tryAgain')} onPress={result.retry} />
        </Notice>
      ) : (
        <ActivityIndicator aria-label={t('items.dictionaryLoading')} color={colors.primary} />
      )}
    </Screen>
  );
}
