import { type ReactNode, useCallback, useMemo, useRef } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EDITING_GEOMETRIES } from '../../core/inputMethod/editingGeometry';
import {
  type EditingKey,
  isEditingKey,
  type KeyboardKey,
} from '../../core/inputMethod/editingKeys';
import {
  findKeyAtPoint,
  KEYBOARD_GEOMETRIES,
  KEYBOARD_ROW_COUNT,
  type KeyboardArrangement,
} from '../../core/zhuyin/keyboardGeometry';
import type { ZhuyinKey } from '../../core/zhuyin/keys';
import { t } from '../../i18n/i18n';
import { createStylesHook } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { Key, type KeyFlash } from './Key';
import { MAX_KEYS_WIDTH, useKeysHeight } from './keyboardSize';
import { getKeyFrameStyle } from './keyFrameStyle';
import { useRootProps } from './keyInput';
import { useRepeatWhileTouched } from './useRepeatWhileTouched';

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

const MAX_FONT_SIZE = 28;
const MIN_FULL_LABEL_WIDTH = 150;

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
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const keysRef = useRef<View>(null);
  const geometry = (onEditingKeyPress ? EDITING_GEOMETRIES : KEYBOARD_GEOMETRIES)[arrangement];
  const pressKey = useCallback(
    (key: KeyboardKey) => (isEditingKey(key) ? onEditingKeyPress?.(key) : onKeyPress(key)),
    [onEditingKeyPress, onKeyPress],
  );
  const repeatProps = useRepeatWhileTouched(useCallback(() => pressKey('Backspace'), [pressKey]));
  const rootProps = useRootProps(keysRef, (xRatio, yRatio) => {
    const key = findKeyAtPoint(geometry, xRatio, yRatio);
    if (key && !areKeysHidden) pressKey(key);
  });

  const height = useKeysHeight();
  const keyWidth = Math.min(MAX_KEYS_WIDTH, window.width) / geometry.width;
  const fontSize = Math.round(
    Math.min(MAX_FONT_SIZE, keyWidth * 0.62, (height / KEYBOARD_ROW_COUNT) * 0.56),
  );
  const keys = useMemo(
    () =>
      geometry.frames.map((frame) => ({
        ...frame,
        frameStyle: getKeyFrameStyle(frame, geometry, height),
      })),
    [geometry, height],
  );
  const safeArea = {
    paddingLeft: insets.left + 2,
    paddingRight: insets.right + 2,
    paddingBottom: Math.max(insets.bottom, SPACING.sm),
  };

  return (
    <View {...rootProps} collapsable={false} style={children !== undefined && styles.fill}>
      {children}
      {toolbar}
      <View role="group" aria-label={t('keys.keyboard')} style={[styles.tray, safeArea]}>
        <View
          ref={keysRef}
          testID="keyboard"
          style={[styles.keys, { height }, areKeysHidden && styles.hidden]}
        >
          {keys.map(({ key, width, frameStyle }) => (
            <Key
              key={key}
              keyboardKey={key}
              frameStyle={frameStyle}
              fontSize={fontSize}
              showLatinLabel={arrangement === 'computer'}
              isNarrow={width * keyWidth < MIN_FULL_LABEL_WIDTH}
              isExpected={key === expectedKey}
              flash={key === flash?.key ? flash : undefined}
              onPress={pressKey}
              repeatProps={key === 'Backspace' ? repeatProps : undefined}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  tray: {
    alignItems: 'center',
    paddingTop: 6,
    backgroundColor: colors.keyboardTray,
    // Two thumbs must not zoom the page or select a label.
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } }),
  },
  keys: { width: '100%', maxWidth: MAX_KEYS_WIDTH },
}));
