import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { StyleSheet, Text } from 'react-native';

import { FIRST_TONE_KEY, getKeyGlyph, isToneKey, type ZhuyinKey } from '../../core/zhuyin/keys';
import { t } from '../../i18n/i18n';
import { FONT_FAMILIES } from '../theme/fontFamilies';
import { createStylesHook } from '../theme/theme';
import { useComputed } from '../useComputed';
import type { HighlightGetter } from './KeyHighlights';

export const MAX_KEY_FONT_SIZE = 28;

/** Indexed by font size. In a browser, an inline style is compiled on each render. */
const FONT_SIZE_STYLES = Array.from(
  { length: MAX_KEY_FONT_SIZE + 1 },
  (_, fontSize) => StyleSheet.create({ text: { fontSize } }).text,
);

/** A correct press leaves the labels unchanged. */
function getAppearance(getHighlight: HighlightGetter, key: ZhuyinKey) {
  const highlight = getHighlight(key);
  if (highlight && highlight !== 'pressed') return highlight;
  return isToneKey(key) ? 'tone' : 'symbol';
}

interface KeyLabelsProps {
  zhuyinKey: ZhuyinKey;
  /** An integer up to `MAX_KEY_FONT_SIZE`. */
  fontSize: number;
  /** Empty if the key shows none. */
  latinLabel: string;
  getHighlight: HighlightGetter;
}

export const KeyLabels = observer(function KeyLabels({
  zhuyinKey,
  fontSize,
  latinLabel,
  getHighlight,
}: KeyLabelsProps) {
  const styles = useStyles();
  // Styles are compared by value, so an appearance with the same colour renders nothing.
  const getColorStyle = useCallback(
    (getHighlight: HighlightGetter, key: ZhuyinKey) => styles[getAppearance(getHighlight, key)],
    [styles],
  );
  const colorStyle = useComputed(getColorStyle, getHighlight, zhuyinKey);
  return (
    <>
      <Text allowFontScaling={false} style={[styles.glyph, colorStyle, FONT_SIZE_STYLES[fontSize]]}>
        {getKeyGlyph(zhuyinKey)}
      </Text>
      {zhuyinKey === FIRST_TONE_KEY && (
        <Text allowFontScaling={false} numberOfLines={1} style={[styles.spaceLabel, colorStyle]}>
          {t('keys.spaceBar')}
        </Text>
      )}
      {latinLabel !== '' && (
        <Text allowFontScaling={false} style={[styles.latinLabel, colorStyle]}>
          {latinLabel}
        </Text>
      )}
    </>
  );
});

const useStyles = createStylesHook((colors) => ({
  glyph: { fontFamily: FONT_FAMILIES.zhuyin, includeFontPadding: false },
  spaceLabel: { flexShrink: 1, fontSize: 14, fontWeight: '500' },
  latinLabel: { position: 'absolute', top: 0, left: 2, fontSize: 10, lineHeight: 12 },

  symbol: { color: colors.text },
  tone: { color: colors.primary },
  wrong: { color: colors.onWrongKey },
  expected: { color: colors.onExpectedKey },
}));
