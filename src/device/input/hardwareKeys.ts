import type { ComponentProps } from 'react';

import {
  isEditingKey,
  type KeyboardKey,
  resolveEditingKey,
} from '../../core/inputMethod/editingKeys';
import { type HardwareKeyEvent, resolveHardwareKey } from '../../core/zhuyin/dachenLayout';
import type { HardwareKeyListener } from '../../services/hardwareKeyboard';

type KeyHandlers = ComponentProps<HardwareKeyListener>;

const REPEATING_KEYS: readonly KeyboardKey[] = ['Backspace', 'ArrowLeft', 'ArrowRight'];

/** Returns null unless one of `handlers` takes the key of `event`. */
export function resolveKey(event: HardwareKeyEvent, handlers: KeyHandlers): KeyboardKey | null {
  const editingKey = handlers.onEditingKeyPress ? resolveEditingKey(event) : null;
  return editingKey ?? resolveHardwareKey(event);
}

export function reportKeyPress(key: KeyboardKey, isRepeat: boolean, handlers: KeyHandlers): void {
  if (isRepeat && !REPEATING_KEYS.includes(key)) return;
  if (isEditingKey(key)) handlers.onEditingKeyPress?.(key);
  else handlers.onKeyPress(key);
}
