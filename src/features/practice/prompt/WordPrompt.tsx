import { memo } from 'react';
import { View } from 'react-native';

import type { PracticeView, SyllableView } from '../../../core/practice/practiceView';
import { createStylesHook } from '../../../ui/theme/theme';
import { RADII } from '../../../ui/theme/tokens';
import { Character } from './Character';
import { computeWordSizes, type Size } from './promptLayout';
import { Syllable } from './Syllable';

const MAX_KEYS_PER_SYLLABLE = 4;
const CELL_PADDING = 5;

interface WordCellProps extends SyllableView {
  text: string;
  isHiddenUntilTyped: boolean;
  fontSize: number;
  keySize: number;
}

const WordCell = memo(function WordCell({
  text,
  isHiddenUntilTyped,
  fontSize,
  ...syllable
}: WordCellProps) {
  const styles = useStyles();
  const width = MAX_KEYS_PER_SYLLABLE * syllable.keySize + 2 * CELL_PADDING;
  // The hint for a lone symbol is the symbol itself, so it is then shown at full size.
  const isRevealedSymbol = syllable.visibleKeys === text;
  return (
    <View style={[styles.cell, syllable.isCurrent && styles.currentCell, { width }]}>
      <Character
        text={text}
        fontSize={fontSize}
        isTyped={syllable.typedCount === syllable.keyCount}
        isHiddenUntilTyped={isHiddenUntilTyped && !isRevealedSymbol}
      />
      <Syllable {...syllable} />
    </View>
  );
});

/** Each character above its own keys. */
export function WordPrompt({
  view: { exercise, syllables },
  area,
}: {
  view: PracticeView;
  area: Size;
}) {
  const styles = useStyles();
  const sizes = computeWordSizes(syllables.length, area);
  return (
    <View style={styles.row}>
      {syllables.map((syllable, index) => (
        <WordCell
          key={index}
          {...syllable}
          {...sizes}
          text={exercise.cells[index]?.text ?? ''}
          isHiddenUntilTyped={!exercise.cues.showsCharacters}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center' },
  cell: {
    alignItems: 'center',
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  currentCell: { borderColor: colors.line, backgroundColor: colors.card },
}));
