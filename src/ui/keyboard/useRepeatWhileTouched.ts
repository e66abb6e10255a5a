import { useEffect, useMemo, useState } from 'react';
import type { ViewProps } from 'react-native';

const INITIAL_DELAY_MS = 500;
const REPEAT_INTERVAL_MS = 100;

/** Returns the props of a view that calls `onRepeat` at intervals while a finger stays on it. */
export function useRepeatWhileTouched(onRepeat: () => void): ViewProps {
  const [isTouched, setIsTouched] = useState(false);
  useEffect(() => {
    if (!isTouched) return;
    let timeout = setTimeout(repeatPress, INITIAL_DELAY_MS);
    function repeatPress(): void {
      timeout = setTimeout(repeatPress, REPEAT_INTERVAL_MS);
      onRepeat();
    }
    return () => clearTimeout(timeout);
  }, [isTouched, onRepeat]);

  return useMemo(
    () => ({
      onTouchStart: () => setIsTouched(true),
      onTouchEnd: () => setIsTouched(false),
      onTouchCancel: () => setIsTouched(false),
    }),
    [],
  );
}
