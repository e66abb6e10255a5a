import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { type PracticeRequest, practiceRequestSchema } from '../../core/practice/practiceRequest';
import { useStores } from '../../storage/stores';
import { PracticeFlow } from './PracticeFlow';
import { createPracticePlan } from './practicePlan';

function PlannedPractice({ request }: { request: PracticeRequest }) {
  const stores = useStores();
  // The plan is fixed at the start, so a change to the stores cannot alter a running session.
  const [plan] = useState(() => createPracticePlan(request, stores));
  return plan ? <PracticeFlow plan={plan} /> : <Redirect href="/" />;
}

export function PracticeScreen() {
  const request = practiceRequestSchema.safeParse(useLocalSearchParams()).data;
  if (!request) return <Redirect href="/" />;
  return <PlannedPractice key={JSON.stringify(request)} request={request} />;
}
