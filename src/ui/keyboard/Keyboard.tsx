import { type ReactNode, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { EDITING_GEOMETRIES } from '../../core/inputMethod/editingGeometry';
import {
  type EditingKey,
  isEditingKey,
  type KeyboardKey,
} from '../../core/inputMethod/editingKeys';
import {
  findKeyAtPoint,
  KEYBOARD_GEOMETRIES,
  type KeyboardArrangement,
} from '../../core/zhuyin/keyboardGeometry';
import type { ZhuyinKey } from '../../core/zhuyin/keys';
import type { KeyFlash } from './Key';
import { useRootProps } from './keyInput';
import { KeyTray } from './KeyTray';

export interface KeyboardProps {
  arrangement: KeyboardArrangement;
  /** Every key renders again if this changes its identity. */
  onKeyPress: (key: ZhuyinKey) => void;
  /** Adds the backspace and punctuation keys. */
  onEditingKeyPress?: (key: EditingKey) => void;
  /** The key to highlight. */
  expectedKey?: ZhuyinKey;
  flash?: KeyFlash;
  /** Docked on top of the keys. */
  toolbar?: ReactNode;
  /** Leaves the height of the keys to `toolbar`. */
  areKeysHidden?: boolean;
  /** The content above the keys. A finger that rests on it does not block them. */
  children?: ReactNode;
}

/** The Dachen keyboard, docked at the bottom of the window under `children`. */
export function Keyboard({
  arrangement,
  onKeyPress,
  onEditingKeyPress,
  expectedKey,
  flash,
  toolbar,
  areKeysHidden,
  children,
}: KeyboardProps) {
  const keysRef = useRef<View>(null);
  const geometry = (onEditingKeyPress ? EDITING_GEOMETRIES : KEYBOARD_GEOMETRIES)[arrangement];
  const pressKey = useCallback(
    (key: KeyboardKey) => (isEditingKey(key) ? onEditingKeyPress?.(key) : onKeyPress(key)),
    [onEditingKeyPress, onKeyPress],
  );
  const rootProps = useRootProps(keysRef, (xRatio, yRatio) => {
    const key = findKeyAtPoint(geometry, xRatio, yRatio);
    if (key && !areKeysHidden) pressKey(key);
  });

  return (
    <View {...rootProps} collapsable={false} style={children !== undefined && styles.fill}>
      {children}
      {toolbar}
      <KeyTray
        geometry={geometry}
        keysRef={keysRef}
        showLatinLabels={arrangement === 'computer'}
        expectedKey={expectedKey}
        flash={flash}
        areKeysHidden={areKeysHidden}
        onKeyPress={pressKey}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
