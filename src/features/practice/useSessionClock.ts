import { useEffect } from 'react';

import { PRACTICE_MODES } from '../../core/practice/practiceModes';
import { useSessionPause } from '../../ui/useSessionPause';
import type { PracticeSession } from './PracticeSession';

/**
 * Moves on from each finished item after its delay. That delay and the session's time stop while
 * `isInterrupted` is true or the app is in the background. The caller must be an observer.
 */
export function useSessionClock(session: PracticeSession, isInterrupted: boolean): void {
  const isPaused = useSessionPause(session, isInterrupted);
  const { finishedItem } = session;

  useEffect(() => {
    if (!finishedItem || isPaused) return;
    const { finishedItemMs } = PRACTICE_MODES[session.plan.origin.mode];
    const timeout = setTimeout(session.showNextItem, finishedItemMs);
    return () => clearTimeout(timeout);
  }, [session, finishedItem, isPaused]);
}
