import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { PRACTICE_MODES } from '../../core/practice/practiceModes';
import type { PracticeSession } from './PracticeSession';

/**
 * Moves on from each finished item after its delay. That delay and the session's time stop while
 * `isInterrupted` is true or the app is in the background. The caller must be an observer.
 */
export function useSessionClock(session: PracticeSession, isInterrupted: boolean): void {
  const [isInBackground, setIsInBackground] = useState(false);
  const isPaused = isInterrupted || isInBackground;
  const { finishedItem } = session;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      // A phone can suspend the app before the next render.
      if (appState !== 'active') session.setPaused(true);
      setIsInBackground(appState !== 'active');
    });
    return () => subscription.remove();
  }, [session]);

  useEffect(() => session.setPaused(isPaused), [session, isPaused]);

  useEffect(() => {
    if (!finishedItem || isPaused) return;
    const { finishedItemMs } = PRACTICE_MODES[session.plan.origin.mode];
    const timeout = setTimeout(session.showNextItem, finishedItemMs);
    return () => clearTimeout(timeout);
  }, [session, finishedItem, isPaused]);
}
