import { useLocalSearchParams } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect } from 'react';

import { validateItemText } from '../../core/words/customItem';
import { t } from '../../i18n/i18n';
import { localizeDictionary } from '../../i18n/meanings';
import { useServices } from '../../services/services';
import { useStores } from '../../storage/stores';
import { DictionaryLoadingScreen } from '../../ui/DictionaryLoadingScreen';
import { DiscardDialog } from '../../ui/navigation/DiscardDialog';
import { useFormExit } from '../../ui/navigation/useFormExit';
import { useAsyncValue } from '../../ui/useAsyncValue';
import { AddItemForm } from './AddItemForm';
import { ComposeStep } from './ComposeStep';
import { InputStep } from './InputStep';
import { PhotoStep } from './photo/PhotoStep';
import { ReviewStep } from './review/ReviewStep';

const AddItemSteps = observer(function AddItemSteps({ form }: { form: AddItemForm }) {
  const { review, activeInputMethod, photoImport } = form;
  const isInputStep = review === null && activeInputMethod === null && photoImport === null;
  // The other steps intercept navigation themselves, and return to the input.
  const { leaveRequest, closeForm } = useFormExit(isInputStep && form.hasTypedText);
  useEffect(() => () => form.closePhoto(), [form]);
  return (
    <>
      {isInputStep && <InputStep form={form} />}
      {activeInputMethod && !review && <ComposeStep form={form} inputMethod={activeInputMethod} />}
      {photoImport && !review && <PhotoStep form={form} photoImport={photoImport} />}
      {review && (
        <ReviewStep
          review={review}
          photoImport={photoImport}
          onBack={form.closeReview}
          onComplete={closeForm}
        />
      )}
      {leaveRequest && <DiscardDialog request={leaveRequest} />}
    </>
  );
});

/** Text that cannot be one item goes to Paste, which splits it. */
function prefillForm(form: AddItemForm, text: string): void {
  const hanzi = text.trim();
  const isOneItem = !hanzi.includes('\n') && validateItemText({ hanzi, meaning: '' }) === null;
  form.setMode(isOneItem ? 'typed' : 'paste');
  form.setField(isOneItem ? 'chinese' : 'pastedText', hanzi);
}

export function AddItemScreen() {
  const { folderId, '#': initialText } = useLocalSearchParams<{
    folderId?: string;
    '#'?: string;
  }>();
  const { loadDictionary } = useServices();
  const { words } = useStores();

  const loadForm = useCallback(async () => {
    const [dictionary, importer] = await Promise.all([
      loadDictionary(),
      import('../../core/importing/importer'),
    ]);
    const form = new AddItemForm(
      { dictionary: localizeDictionary(dictionary), importer, words },
      words.resolveFolderId(folderId),
    );
    if (initialText) prefillForm(form, initialText);
    return form;
  }, [folderId, initialText, loadDictionary, words]);

  const form = useAsyncValue(loadForm);
  if (form.status !== 'loaded') {
    return <DictionaryLoadingScreen title={t('addItem.title')} result={form} />;
  }
  return <AddItemSteps form={form.value} />;
}
