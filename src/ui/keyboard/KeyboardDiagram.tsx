import { Text, View } from 'react-native';

import { KEYBOARD_GEOMETRIES, type KeyboardArrangement } from '../../core/zhuyin/keyboardGeometry';
import { getKeyGlyph, type ZhuyinKey } from '../../core/zhuyin/keys';
import { FONT_FAMILIES } from '../theme/fontFamilies';
import { createStylesHook } from '../theme/theme';
import { getKeyFrameStyle } from './keyFrameStyle';

export interface KeyColors {
  background: string;
  foreground: string;
}

interface KeyboardDiagramProps {
  /** Describes the picture to a screen reader. */
  label: string;
  arrangement: KeyboardArrangement;
  getKeyColors: (key: ZhuyinKey) => KeyColors;
}

const HEIGHT = 165;

/** A small picture of the keyboard, which cannot be typed on. */
export function KeyboardDiagram({ label, arrangement, getKeyColors }: KeyboardDiagramProps) {
  const styles = useStyles();
  const geometry = KEYBOARD_GEOMETRIES[arrangement];
  return (
    <View accessible role="img" aria-label={label} style={styles.diagram}>
      {geometry.frames.map((frame) => {
        const { background, foreground } = getKeyColors(frame.key);
        return (
          <View key={frame.key} style={getKeyFrameStyle(frame, geometry, HEIGHT)}>
            <View style={[styles.key, { backgroundColor: background }]}>
              <Text allowFontScaling={false} style={[styles.glyph, { color: foreground }]}>
                {getKeyGlyph(frame.key)}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  diagram: { width: '100%', maxWidth: 440, height: HEIGHT, alignSelf: 'center' },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.line,
  },
  glyph: { fontFamily: FONT_FAMILIES.zhuyin, fontSize: 15, includeFontPadding: false },
}));
