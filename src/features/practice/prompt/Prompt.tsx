import { useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import type { PracticeView } from '../../../core/practice/practiceView';
import { t } from '../../../i18n/i18n';
import { SPACING } from '../../../ui/theme/tokens';
import { isWord, type Size } from './promptLayout';
import { SentencePrompt } from './SentencePrompt';
import { WordPrompt } from './WordPrompt';

/** Longer lines are hard to follow. */
const MAX_WIDTH = 900;
const MIN_HEIGHT = 96;
const UNMEASURED_AREA: Size = { width: MAX_WIDTH, height: Infinity };

/** The current item and its cursor, sized to the free area. */
export function Prompt({ view }: { view: PracticeView }) {
  const [area, setArea] = useState(UNMEASURED_AREA);
  const { item, cells, cues } = view.exercise;
  const isTextVisible = cues.showsCharacters || view.syllableIndex === view.syllables.length;
  const Content = isWord(cells) ? WordPrompt : SentencePrompt;

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setArea({ width: Math.min(layout.width, MAX_WIDTH), height: layout.height });
  }

  return (
    <View style={styles.area} onLayout={handleLayout}>
      <View
        role="group"
        testID="prompt"
        aria-label={isTextVisible ? item.hanzi : t('practice.hiddenItem')}
        style={area === UNMEASURED_AREA && styles.unmeasured}
      >
        <Content view={view} area={area} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    height: MIN_HEIGHT,
    justifyContent: 'center',
    marginHorizontal: SPACING.sm,
    // A finger that rests here must not target a view that the next item unmounts.
    pointerEvents: 'box-only',
  },
  unmeasured: { opacity: 0 },
});
