import { Fragment, memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  KEYBOARD_GEOMETRIES,
  KEYBOARD_ROW_COUNT,
  type KeyboardArrangement,
  type KeyFrame,
} from '../../core/zhuyin/keyboardGeometry';
import type { ZhuyinKey } from '../../core/zhuyin/keys';
import { t } from '../../i18n/i18n';
import { createStylesHook } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { Key } from './Key';
import { getKeyFrameStyle } from './keyFrameStyle';
import type { HighlightGetter } from './KeyHighlights';
import { MAX_KEY_FONT_SIZE } from './KeyLabels';
import { KeyTouchSurface } from './KeyTouchSurface';

interface KeyboardProps {
  arrangement: KeyboardArrangement;
  onKeyPress: (key: ZhuyinKey) => void;
  getHighlight: HighlightGetter;
}

const WINDOW_HEIGHT_RATIO = 0.42;
const MAX_HEIGHT = 500;
const MAX_WIDTH = 860;

/** The Dachen keyboard, sized to be docked at the bottom of the window. */
export const Keyboard = memo(function Keyboard({
  arrangement,
  onKeyPress,
  getHighlight,
}: KeyboardProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const geometry = KEYBOARD_GEOMETRIES[arrangement];
  const safeHeight = window.height - insets.top - insets.bottom;
  const height = Math.min(MAX_HEIGHT, Math.round(safeHeight * WINDOW_HEIGHT_RATIO));
  const keyWidth = Math.min(MAX_WIDTH, window.width) / geometry.width;
  const fontSize = Math.round(
    Math.min(MAX_KEY_FONT_SIZE, keyWidth * 0.62, (height / KEYBOARD_ROW_COUNT) * 0.56),
  );
  const safeArea = {
    paddingLeft: insets.left + 2,
    paddingRight: insets.right + 2,
    paddingBottom: Math.max(insets.bottom, SPACING.sm),
  };

  function renderKey(frame: KeyFrame) {
    return (
      <Key
        key={frame.key}
        zhuyinKey={frame.key}
        frameStyle={getKeyFrameStyle(frame, geometry, height)}
        fontSize={fontSize}
        showLatinLabel={arrangement === 'computer'}
        getHighlight={getHighlight}
        onActivate={onKeyPress}
      />
    );
  }

  return (
    <View role="group" aria-label={t('keys.keyboard')} style={[styles.tray, safeArea]}>
      <KeyTouchSurface
        arrangement={arrangement}
        onKeyPress={onKeyPress}
        style={[styles.surface, { height }]}
      >
        {/* With the keys grouped, React skips whole rows when one key changes. */}
        {Array.from({ length: KEYBOARD_ROW_COUNT }, (_, rowIndex) => (
          <Fragment key={rowIndex}>
            {geometry.frames.filter((frame) => frame.rowIndex === rowIndex).map(renderKey)}
          </Fragment>
        ))}
      </KeyTouchSurface>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  tray: { alignItems: 'center', paddingTop: 6, backgroundColor: colors.keyboardTray },
  surface: { width: '100%', maxWidth: MAX_WIDTH },
}));
