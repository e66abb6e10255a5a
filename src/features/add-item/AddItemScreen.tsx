import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';

import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { useStores } from '../../storage/stores';
import { DictionaryLoadingScreen } from '../../ui/DictionaryLoadingScreen';
import { DiscardDialog } from '../../ui/navigation/DiscardDialog';
import { useFormExit } from '../../ui/navigation/useFormExit';
import { useAsyncValue } from '../../ui/useAsyncValue';
import { AddItemForm } from './AddItemForm';
import { InputStep } from './InputStep';
import { ReviewStep } from './review/ReviewStep';

const AddItemSteps = observer(function AddItemSteps({ form }: { form: AddItemForm }) {
  // `ReviewStep` intercepts navigation itself, and returns to the input.
  const { leaveRequest, closeForm } = useFormExit(form.review === null && form.hasTypedText);
  return (
    <>
      {form.review ? (
        <ReviewStep review={form.review} onBack={form.closeReview} onComplete={closeForm} />
      ) : (
        <InputStep form={form} />
      )}
      {leaveRequest && <DiscardDialog request={leaveRequest} />}
    </>
  );
});

export function AddItemScreen() {
  const { folderId } = useLocalSearchParams<{ folderId?: string }>();
  const { loadDictionary } = useServices();
  const { words } = useStores();

  const loadForm = useCallback(async () => {
    const [dictionary, importer] = await Promise.all([
      loadDictionary(),
      import('../../core/importing/importer'),
    ]);
    return new AddItemForm({ dictionary, importer, words }, words.resolveFolderId(folderId));
  }, [folderId, loadDictionary, words]);

  const form = useAsyncValue(loadForm);
  if (form.status !== 'loaded') {
    return <DictionaryLoadingScreen title={t('addItem.title')} result={form} />;
  }
  return <AddItemSteps form={form.value} />;
}
