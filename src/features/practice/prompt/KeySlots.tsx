import { observer } from 'mobx-react-lite';
import { memo } from 'react';
import { Text } from 'react-native';

import { getKeyGlyph } from '../../../core/zhuyin/keys';
import { CHINESE_LANGUAGE } from '../../../ui/theme/fontFamilies';
import { useComputed } from '../../../ui/useComputed';
import type { PracticeSession } from '../PracticeSession';
import { type CursorState, getCursorState, getSyllableKeys } from './cellState';
import { getSizeStyles, useCellStyles } from './cellStyles';
import type { CellMetrics } from './promptLayout';

interface KeySlotProps {
  glyph: string;
  state: CursorState;
  metrics: CellMetrics;
}

const KeySlot = memo(function KeySlot({ glyph, state, metrics }: KeySlotProps) {
  const styles = useCellStyles();
  return (
    <Text
      accessibilityLanguage={CHINESE_LANGUAGE}
      allowFontScaling={false}
      style={[styles.slot, getSizeStyles(metrics).slot, styles[`${state}Slot`]]}
    >
      {glyph}
    </Text>
  );
});

interface KeySlotsProps {
  session: PracticeSession;
  syllableIndex: number;
  showUntypedKeys: boolean;
  metrics: CellMetrics;
}

/** One underlined slot for each key of a syllable. */
export const KeySlots = observer(function KeySlots({
  session,
  syllableIndex,
  showUntypedKeys,
  metrics,
}: KeySlotsProps) {
  const { keys, cursorIndex } = useComputed(getSyllableKeys, session, syllableIndex);
  return keys.map((key, index) => (
    <KeySlot
      key={index}
      glyph={index < cursorIndex || showUntypedKeys ? getKeyGlyph(key) : ''}
      state={getCursorState(index, cursorIndex)}
      metrics={metrics}
    />
  ));
});
