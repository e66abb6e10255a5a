import { StyleSheet } from 'react-native';

import { FONT_FAMILIES } from '../../../ui/theme/fontFamilies';
import { createStylesHook } from '../../../ui/theme/theme';
import { RADII } from '../../../ui/theme/tokens';
import { ALL_METRICS, type CellMetrics } from './promptLayout';

const UNDERLINE_WIDTH = 3;

function createSizeStyles(metrics: CellMetrics) {
  return StyleSheet.create({
    cell: { width: metrics.width, height: metrics.height },
    character: { fontSize: metrics.characterSize, lineHeight: metrics.characterHeight },
    slot: {
      width: metrics.slotWidth - 2,
      height: metrics.slotHeight,
      fontSize: metrics.slotWidth - 2,
      lineHeight: metrics.slotHeight - UNDERLINE_WIDTH,
    },
    pinyin: { fontSize: metrics.pinyinSize, lineHeight: metrics.pinyinHeight },
  });
}

// Every size is compiled up front. In a browser, inline styles are compiled on each render, and a
// style sheet that is added while typing restyles the whole page.
const SIZE_STYLES = new Map(ALL_METRICS.map((metrics) => [metrics, createSizeStyles(metrics)]));

export function getSizeStyles(metrics: CellMetrics) {
  return SIZE_STYLES.get(metrics) ?? createSizeStyles(metrics);
}

export const useCellStyles = createStylesHook((colors) => ({
  cell: {
    alignItems: 'center',
    paddingTop: 3,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  currentCell: { borderColor: colors.line, backgroundColor: colors.card },

  han: { fontFamily: FONT_FAMILIES.han, color: colors.text, includeFontPadding: false },
  symbol: { fontFamily: FONT_FAMILIES.zhuyin, color: colors.text, includeFontPadding: false },
  concealed: { fontFamily: FONT_FAMILIES.han, color: colors.muted },
  completed: { color: colors.primary },
  // Many system fonts lack Pinyin's third-tone vowels, and finding a fallback font is slow.
  pinyin: { fontFamily: FONT_FAMILIES.han, color: colors.muted, includeFontPadding: false },

  slots: { flexDirection: 'row', gap: 2 },
  slot: {
    borderBottomWidth: UNDERLINE_WIDTH,
    fontFamily: FONT_FAMILIES.zhuyin,
    textAlign: 'center',
    includeFontPadding: false,
  },
  completedSlot: { color: colors.primary, borderBottomColor: colors.primary },
  currentSlot: { color: colors.text, borderBottomColor: colors.cursor },
  upcomingSlot: { color: colors.muted, borderBottomColor: colors.line },
}));
