import { useKeyEventListener } from 'expo-key-event';
import { Platform } from 'react-native';

import { resolveHardwareKey } from '../../core/zhuyin/dachenLayout';
import type { HardwareKeyListener as Listener } from '../../services/hardwareKeyboard';

export const HardwareKeyListener: Listener = ({ onKeyPress }) => {
  useKeyEventListener(
    (event) => {
      // expo-key-event reports the W3C code, such as "KeyS", in the field `key`.
      const key = resolveHardwareKey({ ...event, code: event.key });
      // iOS sends no repeats, but the library flags a new press as one if it missed the release.
      const isRepeat = Platform.OS === 'android' && event.repeat;
      if (key && !isRepeat) onKeyPress(key);
    },
    // Without `preventReload`, the R key (ㄐ) reloads a development build.
    { captureModifiers: true, preventReload: true },
  );
  return null;
};
