import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { t } from '../../i18n/i18n';
import { localizeDictionary } from '../../i18n/meanings';
import { useServices } from '../../services/services';
import { useStores } from '../../storage/stores';
import { DictionaryLoadingScreen } from '../../ui/DictionaryLoadingScreen';
import { useAsyncValue } from '../../ui/useAsyncValue';
import { EditItemForm } from './EditItemForm';

export function EditItemScreen() {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const { words } = useStores();
  // The form keeps the item as it was on opening, also while it closes after a deletion.
  const [item] = useState(() => words.findItem(itemId));
  const dictionary = useAsyncValue(useServices().loadDictionary);

  if (!item) return <Redirect href="/words" />;
  if (dictionary.status !== 'loaded') {
    return <DictionaryLoadingScreen title={t('words.editTitle')} result={dictionary} />;
  }
  return <EditItemForm item={item} dictionary={localizeDictionary(dictionary.value)} />;
}
