import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import { KEYBOARD_GEOMETRIES } from '../../core/zhuyin/keyboardGeometry';
import type { KeyTouchSurfaceProps } from './KeyTouchSurface.types';

/** Uses pointer events, which cover the mouse and each finger separately. */
export function KeyTouchSurface({ arrangement, onKeyPress, ...viewProps }: KeyTouchSurfaceProps) {
  const viewRef = useRef<View & HTMLElement>(null);

  useEffect(() => {
    const surface = viewRef.current;
    if (!surface) return;
    const keyElements = Array.from<Element>(surface.children);
    let isClickHandled = false;

    function pressTargetKey(event: Event): void {
      const index = keyElements.findIndex((element) => element.contains(event.target as Node));
      const frame = KEYBOARD_GEOMETRIES[arrangement].frames[index];
      if (frame) onKeyPress(frame.key);
    }

    function handlePointerDown(event: PointerEvent): void {
      if (event.button !== 0) return;
      isClickHandled = true;
      pressTargetKey(event);
    }

    // Some screen readers activate a key with a click that no pointer event precedes.
    function handleClick(event: MouseEvent): void {
      if (!isClickHandled) pressTargetKey(event);
      isClickHandled = false;
    }

    const controller = new AbortController();
    const options = { signal: controller.signal };
    // Two thumbs must not start a pinch zoom, and a long press must not select a key's label.
    surface.style.touchAction = 'none';
    surface.addEventListener('selectstart', (event) => event.preventDefault(), options);
    surface.addEventListener('pointerdown', handlePointerDown, options);
    surface.addEventListener('click', handleClick, options);
    return () => controller.abort();
  }, [arrangement, onKeyPress]);

  return <View {...viewProps} ref={viewRef} testID="keyboard" />;
}
