import { useEffect, useState } from 'react';

const BLOCK_DURATION_MS = 500;

/**
 * True for a moment after `isShown` becomes true. A button that appears where the learner was just
 * tapping uses it to ignore one tap too many.
 */
export function useIsTouchBlocked(isShown = true): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isShown) return;
    const timeout = setTimeout(() => setHasElapsed(true), BLOCK_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isShown]);
  return isShown && !hasElapsed;
}
