import { useKeyEventListener } from 'expo-key-event';

import { resolveHardwareKey } from '../../core/zhuyin/dachenLayout';
import type { HardwareKeyListener as Listener } from '../../services/hardwareKeyboard';

export const HardwareKeyListener: Listener = ({ onKeyPress }) => {
  useKeyEventListener(
    (event) => {
      // expo-key-event reports the W3C code, such as "KeyS", in the field `key`.
      const key = resolveHardwareKey({ ...event, code: event.key });
      if (key && !event.repeat) onKeyPress(key);
    },
    // Without `preventReload`, the R key (ㄐ) reloads a development build.
    { captureModifiers: true, preventReload: true },
  );
  return null;
};
