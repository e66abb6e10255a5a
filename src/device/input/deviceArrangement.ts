import { Platform } from 'react-native';

import type { KeyboardArrangement } from '../../core/zhuyin/keyboardGeometry';

export function detectArrangement(): KeyboardArrangement {
  return Platform.OS === 'ios' ? 'iphone' : 'android';
}
