import { useEffect, useState } from 'react';

const BLOCK_DURATION_MS = 500;

/**
 * True for `BLOCK_DURATION_MS` after `isShown` becomes true. A button that replaces another touch
 * target uses it to ignore a tap that was aimed at that target.
 */
export function useIsTouchBlocked(isShown = true): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isShown) return;
    const timeout = setTimeout(() => setHasElapsed(true), BLOCK_DURATION_MS);
    return () => {
      clearTimeout(timeout);
      setHasElapsed(false);
    };
  }, [isShown]);
  return isShown && !hasElapsed;
}
