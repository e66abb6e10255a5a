import { useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { findKeyAtPoint } from '../../core/zhuyin/keyboardGeometry';
import type { KeyTouchSurfaceProps } from './KeyTouchSurface.types';

/**
 * Finds the pressed key from the touch's coordinates. Per-key handlers would report the wrong key,
 * because Android sends every finger of a gesture to the view that the first finger touched.
 */
export function KeyTouchSurface({ arrangement, onKeyPress, ...viewProps }: KeyTouchSurfaceProps) {
  const viewRef = useRef<View>(null);
  const startTimesByTouchId = useRef(new Map<string, number>());

  function handleTouchStart(event: GestureResponderEvent): void {
    // iOS repeats simultaneous touches in one event for each touched view.
    const startTimes = startTimesByTouchId.current;
    const touches = event.nativeEvent.changedTouches.filter(
      (touch) => startTimes.get(touch.identifier) !== touch.timestamp,
    );
    for (const touch of touches) startTimes.set(touch.identifier, touch.timestamp);

    viewRef.current?.measure((_x, _y, width, height, left, top) => {
      for (const { pageX, pageY } of touches) {
        const key = findKeyAtPoint(arrangement, (pageX - left) / width, (pageY - top) / height);
        if (key) onKeyPress(key);
      }
    });
  }

  return <View {...viewProps} ref={viewRef} testID="keyboard" onTouchStart={handleTouchStart} />;
}
