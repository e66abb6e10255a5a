import type { KeyboardArrangement } from '../../core/zhuyin/keyboardGeometry';

export function detectArrangement(): KeyboardArrangement {
  if (!window.matchMedia('(pointer: coarse)').matches) return 'computer';
  return navigator.userAgent.includes('Android') ? 'android' : 'iphone';
}
