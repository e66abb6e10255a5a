import { useRef } from 'react';

import type { KeyInput } from './keyInput.types';

/**
 * Android sends every finger of a gesture to the view that the first finger touched, which can be
 * outside the keyboard. So the root view listens, and the coordinates identify the key.
 */
export const useRootProps: KeyInput['useRootProps'] = (keysRef, onTouch) => {
  const startTimesByTouchId = useRef(new Map<string, number>());
  return {
    onTouchStart(event) {
      // iOS repeats simultaneous touches in one event for each touched view.
      const startTimes = startTimesByTouchId.current;
      const touches = event.nativeEvent.changedTouches.filter(
        (touch) => startTimes.get(touch.identifier) !== touch.timestamp,
      );
      for (const touch of touches) startTimes.set(touch.identifier, touch.timestamp);

      keysRef.current?.measure((_x, _y, width, height, left, top) => {
        for (const { pageX, pageY } of touches) {
          onTouch((pageX - left) / width, (pageY - top) / height);
        }
      });
    },
  };
};

export const getKeyProps: KeyInput['getKeyProps'] = (onPress) => ({
  // With this role, VoiceOver and TalkBack can type a key when the finger lifts from it.
  accessibilityRole: 'keyboardkey',
  accessibilityActions: [{ name: 'activate' }],
  onAccessibilityAction: onPress,
});
