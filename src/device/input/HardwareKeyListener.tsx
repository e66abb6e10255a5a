import { useKeyEventListener } from 'expo-key-event';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import type { HardwareKeyListener as Listener } from '../../services/hardwareKeyboard';
import { reportKeyPress, resolveKey } from './hardwareKeys';

export const HardwareKeyListener: Listener = (handlers) => {
  const [focusLossCount, setFocusLossCount] = useState(0);
  const { startListening, stopListening } = useKeyEventListener(
    (event) => {
      // expo-key-event reports the W3C code, such as "KeyS", in the field `key`.
      const key = resolveKey({ ...event, code: event.key }, handlers);
      if (!key) return;
      const isAndroid = Platform.OS === 'android';
      // iOS sends no repeats, but the library flags a new press as one if it missed the release.
      reportKeyPress(key, isAndroid && event.repeat === true, handlers);
      // The library does not consume an arrow key, so Android can move the focus off its view.
      if (isAndroid && key.startsWith('Arrow')) setFocusLossCount((count) => count + 1);
    },
    // Without `preventReload`, the R key (ㄐ) reloads a development build.
    { captureModifiers: true, preventReload: true },
  );

  useEffect(() => {
    if (focusLossCount === 0) return;
    stopListening();
    startListening();
  }, [focusLossCount, startListening, stopListening]);
  return null;
};
