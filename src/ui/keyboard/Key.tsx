import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { Text, View, type ViewStyle } from 'react-native';

import { getPhysicalKey } from '../../core/zhuyin/dachenLayout';
import { FIRST_TONE_KEY, getKeyGlyph, isToneKey, type ZhuyinKey } from '../../core/zhuyin/keys';
import { formatKeyName } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { FONT_FAMILIES } from '../theme/fontFamilies';
import { createStylesHook } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { ShakeView } from './ShakeView';

export type KeyHighlight = 'pressed' | 'wrong' | 'expected';

interface KeyProps {
  zhuyinKey: ZhuyinKey;
  /** The position and size of the touch area. */
  frameStyle: ViewStyle;
  fontSize: number;
  showLatinLabel: boolean;
  getHighlight?: (key: ZhuyinKey) => KeyHighlight | undefined;
  /** Called by screen readers on phones. `KeyTouchSurface` handles touches. */
  onActivate?: (key: ZhuyinKey) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Renders again only when its own highlight changes. */
export const Key = observer(function Key({
  zhuyinKey,
  frameStyle,
  fontSize,
  showLatinLabel,
  getHighlight,
  onActivate,
}: KeyProps) {
  const styles = useStyles();
  const name = useMemo(() => formatKeyName(zhuyinKey), [zhuyinKey]);
  const highlight = useMemo(
    () => computed(() => getHighlight?.(zhuyinKey)),
    [getHighlight, zhuyinKey],
  ).get();
  const appearance = highlight ?? (isToneKey(zhuyinKey) ? 'tone' : 'symbol');
  const labelStyle = styles[`${appearance}Label`];

  return (
    <View
      accessible
      role="button"
      tabIndex={-1}
      testID={`key-${zhuyinKey === FIRST_TONE_KEY ? 'space' : zhuyinKey}`}
      aria-label={highlight === 'expected' ? t('keys.expectedKey', { name }) : name}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onActivate?.(zhuyinKey)}
      style={frameStyle}
    >
      <ShakeView isShaking={highlight === 'wrong'} style={[styles.face, styles[appearance]]}>
        <Text allowFontScaling={false} style={[styles.glyph, labelStyle, { fontSize }]}>
          {getKeyGlyph(zhuyinKey)}
        </Text>
        {zhuyinKey === FIRST_TONE_KEY && (
          <Text allowFontScaling={false} style={[styles.spaceLabel, labelStyle]}>
            {t('keys.spaceBar')}
          </Text>
        )}
        {showLatinLabel && (
          <Text allowFontScaling={false} style={[styles.latinLabel, labelStyle]}>
            {getPhysicalKey(zhuyinKey).latinLabel}
          </Text>
        )}
      </ShakeView>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  // Every appearance has the same border width, so a highlight changes paint and not layout.
  face: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.sm,
    borderWidth: 2,
  },
  glyph: { fontFamily: FONT_FAMILIES.zhuyin, includeFontPadding: false },
  spaceLabel: { fontSize: 14, fontWeight: '500' },
  latinLabel: { position: 'absolute', top: 0, left: 2, fontSize: 10, lineHeight: 12 },

  symbol: { backgroundColor: colors.key, borderColor: colors.key },
  symbolLabel: { color: colors.text },
  tone: { backgroundColor: colors.primaryTint, borderColor: colors.primaryTint },
  toneLabel: { color: colors.primary },
  pressed: { backgroundColor: colors.primary, borderColor: colors.primary },
  pressedLabel: { color: colors.onPrimary },
  wrong: { backgroundColor: colors.wrongKey, borderColor: colors.wrongKey },
  wrongLabel: { color: colors.onWrongKey },
  expected: { backgroundColor: colors.expectedKey, borderColor: colors.text },
  expectedLabel: { color: colors.onExpectedKey },
}));
