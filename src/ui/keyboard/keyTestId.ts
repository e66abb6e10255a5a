import { FIRST_TONE_KEY, type ZhuyinKey } from '../../core/zhuyin/keys';

export function getKeyTestId(key: ZhuyinKey): string {
  return key === FIRST_TONE_KEY ? 'key-space' : `key-${key}`;
}
