import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { type PracticeRequest, practiceRequestSchema } from '../../core/practice/practiceRequest';
import { t } from '../../i18n/i18n';
import { useServices } from '../../services/services';
import { useStores } from '../../storage/stores';
import { DictionaryLoadingScreen } from '../../ui/DictionaryLoadingScreen';
import { useAsyncValue } from '../../ui/useAsyncValue';
import { PracticeFlow } from './PracticeFlow';
import { createPracticePlan, type PracticePlan } from './practicePlan';

/** Only this mode loads the dictionary, for the homophones of each word. */
function ChoosingPractice({ plan }: { plan: PracticePlan }) {
  const dictionary = useAsyncValue(useServices().loadDictionary);
  if (dictionary.status !== 'loaded') {
    return <DictionaryLoadingScreen title={t('library.more.choosing.title')} result={dictionary} />;
  }
  return <PracticeFlow plan={plan} dictionary={dictionary.value} />;
}

function PlannedPractice({ request }: { request: PracticeRequest }) {
  const stores = useStores();
  // The plan is fixed at the start, so a change to the stores cannot alter a running session.
  const [plan] = useState(() => createPracticePlan(request, stores));
  if (!plan) return <Redirect href="/" />;
  return request.mode === 'choosing' ? (
    <ChoosingPractice plan={plan} />
  ) : (
    <PracticeFlow plan={plan} />
  );
}

export function PracticeScreen() {
  const request = practiceRequestSchema.safeParse(useLocalSearchParams()).data;
  if (!request) return <Redirect href="/" />;
  return <PlannedPractice key={JSON.stringify(request)} request={request} />;
}
