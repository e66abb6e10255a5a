import { useEffect, useState } from 'react';

import { useServices } from '../services/services';

/** Returns null until the device has reported its connection state. */
export function useIsOnline(): boolean | null {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState<boolean | null>(null);
  useEffect(() => connectivity.subscribe(setIsOnline), [connectivity]);
  return isOnline;
}
