import { startOfToday } from 'date-fns/startOfToday';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns the start of the local day, and renders again when the day changes. */
export function useToday(): Date {
  const startMs = useSyncExternalStore(subscribeToClock, () => startOfToday().getTime());
  return useMemo(() => new Date(startMs), [startMs]);
}
