import { useCallback } from 'react';

import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { Composer } from '../../ui/composer/Composer';
import { DictionaryLoadingScreen } from '../../ui/DictionaryLoadingScreen';
import { useAsyncValue } from '../../ui/useAsyncValue';
import { WritingEditor } from './WritingEditor';

export function WritingScreen() {
  const { loadInputMethod } = useServices();
  const loadComposer = useCallback(
    async () => new Composer(await loadInputMethod()),
    [loadInputMethod],
  );
  const composer = useAsyncValue(loadComposer);
  if (composer.status !== 'loaded') {
    return <DictionaryLoadingScreen title={t('writing.title')} result={composer} />;
  }
  return <WritingEditor composer={composer.value} />;
}
