import { useEffect, useState } from 'react';

import { useServices } from '../services/services';

/** True once it is known that no voice can speak the learner's own items. */
export function useIsVoiceMissing(isVoiceNeeded = true): boolean {
  const { speech } = useServices();
  const [isAvailable, setIsAvailable] = useState(true);
  useEffect(
    () => (isVoiceNeeded ? speech.subscribeToAvailability(setIsAvailable) : undefined),
    [isVoiceNeeded, speech],
  );
  return !isAvailable;
}
