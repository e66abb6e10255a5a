import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { KeyboardArrangement } from '../../core/zhuyin/keyboardGeometry';
import type { ZhuyinKey } from '../../core/zhuyin/keys';

export interface KeyTouchSurfaceProps {
  arrangement: KeyboardArrangement;
  /** Called on touch-down, once for each finger, including overlapping touches. */
  onKeyPress: (key: ZhuyinKey) => void;
  style: StyleProp<ViewStyle>;
  /** One element for each frame of the arrangement, in the same order. */
  children: ReactNode;
}
