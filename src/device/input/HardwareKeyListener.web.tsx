import { useLayoutEffect } from 'react';

import type { HardwareKeyListener as Listener } from '../../services/hardwareKeyboard';
import { reportKeyPress, resolveKey } from './hardwareKeys';

function findFocusedControl(): HTMLElement | null {
  return document.querySelector(':focus:is(a, button, input, [aria-checked])');
}

export const HardwareKeyListener: Listener = ({ onKeyPress, onEditingKeyPress }) => {
  // A passive effect can run after the prompt is drawn, and would miss a key in between.
  useLayoutEffect(() => {
    const handlers = { onKeyPress, onEditingKeyPress };

    function handleKeyEvent(event: KeyboardEvent): void {
      const key = resolveKey(event, handlers);
      if (!key || (key === 'Enter' && findFocusedControl())) return;
      // Space must not scroll or activate a focused button, and "/" must not open Quick Find.
      event.preventDefault();
      event.stopPropagation();
      if (event.type !== 'keydown') return;
      // Typing takes Enter back from the focused control.
      if (onEditingKeyPress) findFocusedControl()?.blur();
      reportKeyPress(key, event.repeat, handlers);
    }

    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    document.addEventListener('keydown', handleKeyEvent, options);
    document.addEventListener('keyup', handleKeyEvent, options);
    return () => controller.abort();
  }, [onKeyPress, onEditingKeyPress]);
  return null;
};
