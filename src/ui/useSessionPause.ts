import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

interface PausableSession {
  setPaused(isPaused: boolean): void;
}

/**
 * Pauses `session` while `isInterrupted` is true or the app is in the background. Returns whether
 * it is paused.
 */
export function useSessionPause(session: PausableSession, isInterrupted: boolean): boolean {
  const [isInBackground, setIsInBackground] = useState(false);
  const isPaused = isInterrupted || isInBackground;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      // A phone can suspend the app before the next render.
      if (appState !== 'active') session.setPaused(true);
      setIsInBackground(appState !== 'active');
    });
    return () => subscription.remove();
  }, [session]);

  useEffect(() => session.setPaused(isPaused), [session, isPaused]);
  return isPaused;
}
