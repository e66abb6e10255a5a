import { observer } from 'mobx-react-lite';
import { Text, View } from 'react-native';

import { isZhuyinSymbol } from '../../../core/zhuyin/keys';
import { CHINESE_LANGUAGE } from '../../../ui/theme/fontFamilies';
import { useComputed } from '../../../ui/useComputed';
import type { PracticeSession } from '../PracticeSession';
import { getCellState } from './cellState';
import { getSizeStyles, useCellStyles } from './cellStyles';
import { KeySlots } from './KeySlots';
import type { CellMetrics } from './promptLayout';

const CONCEALED_CHARACTER = '？';

interface SyllableCellProps {
  session: PracticeSession;
  syllableIndex: number;
  text: string;
  metrics: CellMetrics;
}

/** A character above its key slots and its Pinyin. */
export const SyllableCell = observer(function SyllableCell({
  session,
  syllableIndex,
  text,
  metrics,
}: SyllableCellProps) {
  const styles = useCellStyles();
  const sizes = getSizeStyles(metrics);
  const { state, isHintVisible } = useComputed(getCellState, session, syllableIndex);
  const isConcealed = session.plan.origin.mode === 'listening' && state !== 'completed';
  // A symbol that is shown is its own hint.
  const isShownSymbol = isZhuyinSymbol(text) && !isConcealed;

  return (
    <View
      testID={state === 'current' ? 'current-syllable' : undefined}
      style={[styles.cell, sizes.cell, state === 'current' && styles.currentCell]}
    >
      <Text
        accessibilityLanguage={CHINESE_LANGUAGE}
        allowFontScaling={false}
        style={[
          isShownSymbol ? styles.symbol : styles.han,
          sizes.character,
          state === 'completed' && styles.completed,
          isConcealed && styles.concealed,
        ]}
      >
        {isConcealed ? CONCEALED_CHARACTER : text}
      </Text>
      <View style={styles.slots}>
        <KeySlots
          session={session}
          syllableIndex={syllableIndex}
          showUntypedKeys={isHintVisible && !isShownSymbol}
          metrics={metrics}
        />
      </View>
      {isHintVisible && session.settings.showPinyin && (
        <Text allowFontScaling={false} style={[styles.pinyin, sizes.pinyin]}>
          {session.target?.syllables[syllableIndex]?.pinyin}
        </Text>
      )}
    </View>
  );
});
