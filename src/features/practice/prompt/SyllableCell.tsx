import { compareStructural, computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { memo, useMemo } from 'react';
import { Text, View } from 'react-native';

import { getKeyGlyph, isZhuyinSymbol } from '../../../core/zhuyin/keys';
import { FONT_FAMILIES } from '../../../ui/theme/fontFamilies';
import { createStylesHook } from '../../../ui/theme/theme';
import { RADII } from '../../../ui/theme/tokens';
import type { PracticeSession } from '../PracticeSession';
import type { CellFrame, CellMetrics } from './promptLayout';
import { type CursorState, getCursorState, getSyllableView } from './syllableView';

interface KeySlotProps {
  glyph: string;
  state: CursorState;
  metrics: CellMetrics;
}

const KeySlot = memo(function KeySlot({ glyph, state, metrics }: KeySlotProps) {
  const styles = useStyles();
  const { slotWidth, slotHeight } = metrics;
  return (
    <View
      style={[styles.slot, styles[`${state}Slot`], { width: slotWidth - 2, height: slotHeight }]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.zhuyin, styles[`${state}Key`], { fontSize: slotWidth - 2 }]}
      >
        {glyph}
      </Text>
    </View>
  );
});

interface SyllableCellProps {
  session: PracticeSession;
  syllableIndex: number;
  frame: CellFrame;
  metrics: CellMetrics;
}

/** A character above one slot for each of its keys, and its Pinyin. */
export const SyllableCell = observer(function SyllableCell({
  session,
  syllableIndex,
  frame,
  metrics,
}: SyllableCellProps) {
  const styles = useStyles();
  const { state, keys, typedCount, isHintVisible } = useMemo(
    () => computed(() => getSyllableView(session, syllableIndex), { equals: compareStructural }),
    [session, syllableIndex],
  ).get();
  const { cell, left, top, width } = frame;
  const isSymbol = isZhuyinSymbol(cell.text);

  return (
    <View
      testID={state === 'current' ? 'current-syllable' : undefined}
      style={[
        styles.cell,
        state === 'current' && styles.currentCell,
        { left, top, width, height: metrics.height },
      ]}
    >
      <Text
        allowFontScaling={false}
        style={[
          isSymbol ? styles.zhuyin : styles.han,
          state === 'completed' ? styles.completedKey : styles.currentKey,
          { fontSize: metrics.characterSize, lineHeight: metrics.characterHeight },
        ]}
      >
        {cell.text}
      </Text>
      <View style={styles.slots}>
        {keys.map((key, keyIndex) => (
          <KeySlot
            key={keyIndex}
            glyph={keyIndex < typedCount || (isHintVisible && !isSymbol) ? getKeyGlyph(key) : ''}
            state={state === 'current' ? getCursorState(keyIndex, typedCount) : state}
            metrics={metrics}
          />
        ))}
      </View>
      {isHintVisible && session.settings.showPinyin && (
        <Text
          allowFontScaling={false}
          style={[
            styles.pinyin,
            { fontSize: metrics.pinyinSize, lineHeight: metrics.pinyinHeight },
          ]}
        >
          {session.target?.syllables[syllableIndex]?.pinyin}
        </Text>
      )}
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  cell: {
    position: 'absolute',
    alignItems: 'center',
    paddingTop: 3,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  currentCell: { borderColor: colors.line, backgroundColor: colors.card },
  han: { fontFamily: FONT_FAMILIES.han, includeFontPadding: false },
  zhuyin: { fontFamily: FONT_FAMILIES.zhuyin, includeFontPadding: false },
  pinyin: { color: colors.muted },
  slots: { flexDirection: 'row', gap: 2 },
  slot: { alignItems: 'center', justifyContent: 'center', borderBottomWidth: 3 },

  completedSlot: { borderBottomColor: colors.primary },
  completedKey: { color: colors.primary },
  currentSlot: { borderBottomColor: colors.cursor },
  currentKey: { color: colors.text },
  upcomingSlot: { borderBottomColor: colors.line },
  upcomingKey: { color: colors.muted },
}));
