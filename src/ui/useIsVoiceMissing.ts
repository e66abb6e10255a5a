import { useEffect, useState } from 'react';

import { useServices } from '../services/services';

/** Whether the device has a Taiwan Mandarin voice, which is looked up only if `isVoiceNeeded`. */
export function useVoiceStatus(isVoiceNeeded = true): 'unknown' | 'available' | 'missing' {
  const { speech } = useServices();
  const [isAvailable, setIsAvailable] = useState<boolean>();
  useEffect(
    () => (isVoiceNeeded ? speech.subscribeToAvailability(setIsAvailable) : undefined),
    [isVoiceNeeded, speech],
  );
  if (isAvailable === undefined) return 'unknown';
  return isAvailable ? 'available' : 'missing';
}

export function useIsVoiceMissing(isVoiceNeeded = true): boolean {
  return useVoiceStatus(isVoiceNeeded) === 'missing';
}
