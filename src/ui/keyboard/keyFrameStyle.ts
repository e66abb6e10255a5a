import type { ViewStyle } from 'react-native';

import {
  KEYBOARD_ROW_COUNT,
  type KeyboardGeometry,
  type KeyFrame,
} from '../../core/zhuyin/keyboardGeometry';

/** Positions a key in a keyboard that is `height` points high. Padding makes the gap around it. */
export function getKeyFrameStyle(
  frame: KeyFrame<unknown>,
  geometry: KeyboardGeometry<unknown>,
  height: number,
): ViewStyle {
  const rowHeight = height / KEYBOARD_ROW_COUNT;
  return {
    position: 'absolute',
    left: `${(100 * frame.left) / geometry.width}%`,
    width: `${(100 * frame.width) / geometry.width}%`,
    top: frame.rowIndex * rowHeight,
    height: rowHeight,
    paddingHorizontal: 2,
    paddingVertical: rowHeight > 44 ? 3.5 : 2,
  };
}
