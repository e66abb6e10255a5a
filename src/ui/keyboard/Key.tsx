import { observer } from 'mobx-react-lite';
import { type ReactNode, useMemo } from 'react';
import { Text, View, type ViewStyle } from 'react-native';

import { getPhysicalKey } from '../../core/zhuyin/dachenLayout';
import { FIRST_TONE_KEY, getKeyGlyph, isToneKey, type ZhuyinKey } from '../../core/zhuyin/keys';
import { formatKeyName } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { FONT_FAMILIES } from '../theme/fontFamilies';
import { createStylesHook } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { useComputed } from '../useComputed';
import type { KeyHighlight } from './KeyHighlights';
import { getKeyTestId } from './keyTestId';
import { ShakeView } from './ShakeView';

/** May read MobX observables. Each key tracks its own result. */
export type HighlightGetter = (key: ZhuyinKey) => KeyHighlight | undefined;

function getFaceAppearance(getHighlight: HighlightGetter, key: ZhuyinKey) {
  return getHighlight(key) ?? (isToneKey(key) ? 'tone' : 'symbol');
}

/** A correct press leaves the labels unchanged, so it renders only the key's face. */
function getLabelAppearance(getHighlight: HighlightGetter, key: ZhuyinKey) {
  const highlight = getHighlight(key);
  if (highlight && highlight !== 'pressed') return highlight;
  return isToneKey(key) ? 'tone' : 'symbol';
}

interface KeyFaceProps {
  zhuyinKey: ZhuyinKey;
  getHighlight: HighlightGetter;
  children: ReactNode;
}

const KeyFace = observer(function KeyFace({ zhuyinKey, getHighlight, children }: KeyFaceProps) {
  const styles = useStyles();
  const appearance = useComputed(getFaceAppearance, getHighlight, zhuyinKey);
  return (
    <ShakeView isShaking={appearance === 'wrong'} style={[styles.face, styles[appearance]]}>
      {children}
    </ShakeView>
  );
});

interface KeyProps {
  zhuyinKey: ZhuyinKey;
  /** The position and size of the touch area. */
  frameStyle: ViewStyle;
  fontSize: number;
  showLatinLabel: boolean;
  getHighlight: HighlightGetter;
  /** Called by screen readers on phones. `KeyTouchSurface` handles touches. */
  onActivate: (key: ZhuyinKey) => void;
}

/** A name starts with the visible labels, so that voice control can find the key by them. */
function getAccessibleNames(key: ZhuyinKey, latinLabel: string) {
  const parts = [key.trim(), latinLabel, isToneKey(key) ? formatKeyName(key) : ''];
  const name = parts.filter((part) => part !== '').join(' ');
  return { normal: name, expected: t('keys.expectedKey', { name }) };
}

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

export const Key = observer(function Key({
  zhuyinKey,
  frameStyle,
  fontSize,
  showLatinLabel,
  getHighlight,
  onActivate,
}: KeyProps) {
  const styles = useStyles();
  const latinLabel = showLatinLabel ? getPhysicalKey(zhuyinKey).latinLabel : '';
  const names = useMemo(() => getAccessibleNames(zhuyinKey, latinLabel), [zhuyinKey, latinLabel]);
  const appearance = useComputed(getLabelAppearance, getHighlight, zhuyinKey);
  const labelStyle = styles[`${appearance}Label`];

  return (
    <View
      accessible
      role="button"
      tabIndex={-1}
      testID={getKeyTestId(zhuyinKey)}
      aria-label={appearance === 'expected' ? names.expected : names.normal}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onActivate(zhuyinKey)}
      style={frameStyle}
    >
      <KeyFace zhuyinKey={zhuyinKey} getHighlight={getHighlight}>
        <Text allowFontScaling={false} style={[styles.glyph, labelStyle, { fontSize }]}>
          {getKeyGlyph(zhuyinKey)}
        </Text>
        {zhuyinKey === FIRST_TONE_KEY && (
          <Text allowFontScaling={false} numberOfLines={1} style={[styles.spaceLabel, labelStyle]}>
            {t('keys.spaceBar')}
          </Text>
        )}
        {latinLabel !== '' && (
          <Text allowFontScaling={false} style={[styles.latinLabel, labelStyle]}>
            {latinLabel}
          </Text>
        )}
      </KeyFace>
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
  spaceLabel: { flexShrink: 1, fontSize: 14, fontWeight: '500' },
  latinLabel: { position: 'absolute', top: 0, left: 2, fontSize: 10, lineHeight: 12 },

  symbol: { backgroundColor: colors.key, borderColor: colors.key },
  symbolLabel: { color: colors.text },
  tone: { backgroundColor: colors.primaryTint, borderColor: colors.primaryTint },
  toneLabel: { color: colors.primary },
  pressed: { backgroundColor: colors.pressedKey, borderColor: colors.pressedKey },
  wrong: { backgroundColor: colors.wrongKey, borderColor: colors.wrongKey },
  wrongLabel: { color: colors.onWrongKey },
  expected: { backgroundColor: colors.expectedKey, borderColor: colors.text },
  expectedLabel: { color: colors.onExpectedKey },
}));
