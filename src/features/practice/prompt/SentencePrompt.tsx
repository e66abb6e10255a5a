import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useMemo } from 'react';
import { View } from 'react-native';

import type { PracticeView } from '../../../core/practice/practiceView';
import type { TextCell } from '../../../core/zhuyin/han';
import { Icon } from '../../../ui/Icon';
import { createStylesHook } from '../../../ui/theme/theme';
import { RADII, SPACING } from '../../../ui/theme/tokens';
import { Character, type CharacterProps } from './Character';
import {
  computeSentenceLayout,
  getFirstVisibleLine,
  type SentenceLayout,
  type Size,
} from './promptLayout';
import { Syllable } from './Syllable';

/** The size of the previous and the next syllable, relative to the current one. */
const NEIGHBOUR_SCALE = 0.55;

const SentenceCell = memo(function SentenceCell({
  hasCursor,
  ...character
}: CharacterProps & { hasCursor: boolean }) {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      {hasCursor && <View style={styles.cursor} />}
      <Character {...character} />
    </View>
  );
});

interface SentenceLinesProps {
  layout: SentenceLayout;
  syllableIndex: number;
  showsCharacters: boolean;
}

/** If the lines do not all fit, those from the cursor onwards are shown. */
const SentenceLines = memo(function SentenceLines({
  layout,
  syllableIndex,
  showsCharacters,
}: SentenceLinesProps) {
  const styles = useStyles();
  const cells = layout.lines.flat();
  const cursorIndex = cells.findIndex((cell) => cell.syllableIndex === syllableIndex);
  const typedCells = new Set(cursorIndex === -1 ? cells : cells.slice(0, cursorIndex));
  const startIndex = getFirstVisibleLine(layout, syllableIndex);
  const endIndex = startIndex + layout.visibleLineCount;

  function renderCell(cell: TextCell, index: number) {
    return (
      <SentenceCell
        key={index}
        text={cell.text}
        fontSize={layout.fontSize}
        hasCursor={cell.syllableIndex === syllableIndex}
        isTyped={typedCells.has(cell)}
        isHiddenUntilTyped={!showsCharacters && cell.syllableIndex !== null}
      />
    );
  }

  return (
    <View>
      {layout.lines.slice(startIndex, endIndex).map((line, index) => (
        <View key={index} style={styles.line}>
          {line.map(renderCell)}
        </View>
      ))}
      {endIndex < layout.lines.length && (
        <View style={styles.continuation}>
          <Icon icon={Ellipsis} color="muted" size={18} />
        </View>
      )}
    </View>
  );
});

/** The text in lines, above the current syllable and its two neighbours. */
export function SentencePrompt({ view, area }: { view: PracticeView; area: Size }) {
  const styles = useStyles();
  const { exercise, syllables, syllableIndex } = view;
  const layout = useMemo(() => computeSentenceLayout(exercise.cells, area), [exercise, area]);
  // A finished sentence keeps its last syllable in the centre.
  const centreIndex = Math.min(syllableIndex, syllables.length - 1);

  function renderSyllable(offset: number) {
    const syllable = syllables[centreIndex + offset];
    const keySize = offset === 0 ? layout.keySize : Math.round(layout.keySize * NEIGHBOUR_SCALE);
    return syllable && <Syllable {...syllable} keySize={keySize} />;
  }

  return (
    <>
      <SentenceLines
        layout={layout}
        syllableIndex={syllableIndex}
        showsCharacters={exercise.cues.showsCharacters}
      />
      <View style={[styles.syllables, { marginTop: layout.gap }]}>
        <View style={styles.previous}>{renderSyllable(-1)}</View>
        {renderSyllable(0)}
        <View style={styles.next}>{renderSyllable(1)}</View>
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  line: { flexDirection: 'row', justifyContent: 'center' },
  cell: { flexShrink: 1 },
  cursor: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.sm,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  continuation: { position: 'absolute', right: 0, bottom: -SPACING.md },
  syllables: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  previous: { flex: 1, alignItems: 'flex-end' },
  next: { flex: 1, alignItems: 'flex-start' },
}));
