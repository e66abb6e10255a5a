import { useLayoutEffect } from 'react';

import { resolveHardwareKey } from '../../core/zhuyin/dachenLayout';
import type { HardwareKeyListener as Listener } from '../../services/hardwareKeyboard';

export const HardwareKeyListener: Listener = ({ onKeyPress }) => {
  // A passive effect can run after the prompt is drawn, and would miss a key in between.
  useLayoutEffect(() => {
    function handleKeyEvent(event: KeyboardEvent): void {
      const key = resolveHardwareKey(event);
      if (!key) return;
      // Space must not scroll or activate a focused button, and "/" must not open Quick Find.
      event.preventDefault();
      event.stopPropagation();
      if (event.type === 'keydown' && !event.repeat) onKeyPress(key);
    }

    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    document.addEventListener('keydown', handleKeyEvent, options);
    document.addEventListener('keyup', handleKeyEvent, options);
    return () => controller.abort();
  }, [onKeyPress]);
  return null;
};
