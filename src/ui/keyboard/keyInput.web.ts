import type { MouseEvent } from 'react';
import type { PointerEvent as NativePointerEvent } from 'react-native';

import type { KeyInput } from './keyInput.types';

/** A browser sends each pointer to the key under it, so the root needs no handler. */
export const useRootProps: KeyInput['useRootProps'] = () => ({});

export const getKeyProps: KeyInput['getKeyProps'] = (onPress) => ({
  role: 'button',
  tabIndex: -1,
  onPointerDown(event: NativePointerEvent) {
    if (event.nativeEvent.button === 0) onPress();
  },
  // The key must not take the focus.
  onMouseDown: (event: MouseEvent) => event.preventDefault(),
  // A screen reader activates a key with a click that comes from no pointer.
  onClick({ nativeEvent }: MouseEvent<Element, PointerEvent>) {
    if (nativeEvent.detail === 0 && !nativeEvent.pointerType) onPress();
  },
});
