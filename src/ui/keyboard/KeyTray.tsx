import { memo, type RefObject, useCallback, useMemo } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { KeyboardKey } from '../../core/inputMethod/editingKeys';
import { KEYBOARD_ROW_COUNT, type KeyboardGeometry } from '../../core/zhuyin/keyboardGeometry';
import { t } from '../../i18n/i18n';
import { createStylesHook } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { Key, type KeyFlash } from './Key';
import { MAX_KEYS_WIDTH, useKeysHeight } from './keyboardSize';
import { getKeyFrameStyle } from './keyFrameStyle';
import { useRepeatWhileTouched } from './useRepeatWhileTouched';

const MAX_FONT_SIZE = 28;
const MIN_FULL_LABEL_WIDTH = 150;

interface KeyTrayProps {
  geometry: KeyboardGeometry<KeyboardKey>;
  /** Receives the view that the keys fill. */
  keysRef: RefObject<View | null>;
  showLatinLabels: boolean;
  expectedKey?: KeyboardKey;
  flash?: KeyFlash;
  areKeysHidden?: boolean;
  onKeyPress: (key: KeyboardKey) => void;
}

export const KeyTray = memo(function KeyTray({
  geometry,
  keysRef,
  showLatinLabels,
  expectedKey,
  flash,
  areKeysHidden,
  onKeyPress,
}: KeyTrayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const repeatProps = useRepeatWhileTouched(
    useCallback(() => onKeyPress('Backspace'), [onKeyPress]),
  );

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
            showLatinLabel={showLatinLabels}
            isNarrow={width * keyWidth < MIN_FULL_LABEL_WIDTH}
            isExpected={key === expectedKey}
            flash={key === flash?.key ? flash : undefined}
            onPress={onKeyPress}
            repeatProps={key === 'Backspace' ? repeatProps : undefined}
          />
        ))}
      </View>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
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
