import type { KeyboardKey } from '../../core/inputMethod/editingKeys';
import { FIRST_TONE_KEY } from '../../core/zhuyin/keys';

export function getKeyTestId(key: KeyboardKey): string {
  return key === FIRST_TONE_KEY ? 'key-space' : `key-${key}`;
}
