import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import { KEYBOARD_GEOMETRIES } from '../../core/zhuyin/keyboardGeometry';
import type { KeyTouchSurfaceProps } from './KeyTouchSurface.types';

/** One press fires all of these. React would walk the whole component tree for each of them. */
// prettier-ignore
const PRESS_EVENT_TYPES = [
  'pointerover', 'pointerdown', 'touchstart', 'gotpointercapture', 'mousedown',
  'pointerup', 'touchend', 'lostpointercapture', 'pointerout', 'mouseup', 'click',
] as const;

/** Reports the index of each pressed child of `surface`. Returns a function that unsubscribes. */
function subscribeToPresses(surface: HTMLElement, onPress: (childIndex: number) => void) {
  const children = Array.from(surface.children);
  let isClickExpected = false;

  function handleEvent(event: MouseEvent | TouchEvent): void {
    const target = event.target as Node;
    if (!surface.contains(target)) return;
    event.stopPropagation();
    const reportPress = () => onPress(children.findIndex((child) => child.contains(target)));

    if (event.type === 'pointerdown' && 'button' in event && event.button === 0) {
      isClickExpected = true;
      reportPress();
    } else if (event.type === 'touchstart') {
      // This prevents pinch zoom with two thumbs, text selection and the emulated click.
      event.preventDefault();
      isClickExpected = false;
    } else if (event.type === 'mousedown') {
      // The key must not take the focus.
      event.preventDefault();
    } else if (event.type === 'click') {
      // Some screen readers activate a key with a click that no pointer event precedes.
      if (!isClickExpected) reportPress();
      isClickExpected = false;
    }
  }

  const controller = new AbortController();
  const options = { capture: true, passive: false, signal: controller.signal };
  for (const type of PRESS_EVENT_TYPES) document.addEventListener(type, handleEvent, options);
  return () => controller.abort();
}

/** Uses pointer events, which cover the mouse and each finger separately. */
export function KeyTouchSurface({ arrangement, onKeyPress, ...viewProps }: KeyTouchSurfaceProps) {
  const viewRef = useRef<View & HTMLElement>(null);

  const handlePress = useEffectEvent((childIndex: number) => {
    const frame = KEYBOARD_GEOMETRIES[arrangement].frames[childIndex];
    if (frame) onKeyPress(frame.key);
  });

  useEffect(() => {
    if (!viewRef.current) return;
    return subscribeToPresses(viewRef.current, (childIndex) => handlePress(childIndex));
  }, []);

  return <View {...viewProps} ref={viewRef} testID="keyboard" />;
}
