import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextCell } from '../../../core/zhuyin/han';
import type { PracticeSession } from '../PracticeSession';
import { type CellMetrics, getCellWidth } from './promptLayout';
import { SyllableCell } from './SyllableCell';
import { UntypedCell } from './UntypedCell';

interface PromptRowProps {
  session: PracticeSession;
  cells: readonly TextCell[];
  metrics: CellMetrics;
  maxWidth: number;
}

export const PromptRow = memo(function PromptRow({
  session,
  cells,
  metrics,
  maxWidth,
}: PromptRowProps) {
  return (
    <View style={styles.row}>
      {cells.map((cell, index) =>
        cell.syllableIndex === null ? (
          <UntypedCell
            key={index}
            text={cell.text}
            width={getCellWidth(cell, metrics, maxWidth)}
            metrics={metrics}
          />
        ) : (
          <SyllableCell
            key={index}
            text={cell.text}
            session={session}
            syllableIndex={cell.syllableIndex}
            metrics={metrics}
          />
        ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row', justifyContent: 'center' } });
