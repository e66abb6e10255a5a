import { Text, View } from 'react-native';

import { getKeyGlyph, type ZhuyinKey } from '../../core/zhuyin/keys';
import { formatKeyName } from '../../i18n/format';
import { FONT_FAMILIES } from '../theme/fontFamilies';
import { createStylesHook } from '../theme/theme';
import { RADII } from '../theme/tokens';
import type { KeyColors } from './KeyboardDiagram';

/** A picture of one key. */
export function KeyCap({ zhuyinKey, colors }: { zhuyinKey: ZhuyinKey; colors?: KeyColors }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={formatKeyName(zhuyinKey)}
      style={[styles.cap, colors && { backgroundColor: colors.background }]}
    >
      <Text allowFontScaling={false} style={[styles.glyph, colors && { color: colors.foreground }]}>
        {getKeyGlyph(zhuyinKey)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cap: {
    width: 40,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sm,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.keyEdge,
    backgroundColor: colors.key,
  },
  glyph: {
    fontFamily: FONT_FAMILIES.zhuyin,
    fontSize: 22,
    color: colors.text,
    includeFontPadding: false,
  },
}));
