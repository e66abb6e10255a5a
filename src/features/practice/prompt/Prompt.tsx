import { autorun } from 'mobx';
import { observer } from 'mobx-react-lite';
import { type RefObject, useEffect, useMemo, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import { CHINESE_TEXT_PROPS } from '../../../ui/theme/fontFamilies';
import { SPACING } from '../../../ui/theme/tokens';
import type { PracticeSession } from '../PracticeSession';
import { computePromptLayout, type PromptLayout, type Size } from './promptLayout';
import { SyllableCell } from './SyllableCell';
import { UntypedCell } from './UntypedCell';

const UNMEASURED_AREA: Size = { width: 0, height: 0 };

/** Returns the offset that brings the current syllable's row to the top of the visible area. */
function getScrollOffset(layout: PromptLayout, area: Size, syllableIndex: number): number {
  const frame = layout.frames.find(({ cell }) => cell.syllableIndex === syllableIndex);
  return Math.max(0, Math.min(frame?.top ?? 0, layout.height - area.height));
}

interface PromptCellsProps {
  session: PracticeSession;
  area: Size;
  scrollViewRef: RefObject<ScrollView | null>;
}

const PromptCells = observer(function PromptCells({
  session,
  area,
  scrollViewRef,
}: PromptCellsProps) {
  const { target } = session;
  const layout = useMemo(() => computePromptLayout(target?.cells ?? [], area), [target, area]);

  useEffect(() => {
    if (layout.height <= area.height) return;
    let lastOffset: number | undefined;
    return autorun(() => {
      const offset = getScrollOffset(layout, area, session.syllableIndex);
      if (offset !== lastOffset) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
      lastOffset = offset;
    });
  }, [area, layout, scrollViewRef, session]);

  return (
    <View
      {...CHINESE_TEXT_PROPS}
      role="group"
      testID="prompt"
      aria-label={target?.item.hanzi}
      style={{ height: layout.height, opacity: area === UNMEASURED_AREA ? 0 : 1 }}
    >
      {/* Keys are indexes, so that the next item reuses the mounted cells. */}
      {layout.frames.map((frame, index) =>
        frame.cell.syllableIndex === null ? (
          <UntypedCell key={index} frame={frame} metrics={layout.metrics} />
        ) : (
          <SyllableCell
            key={index}
            session={session}
            syllableIndex={frame.cell.syllableIndex}
            frame={frame}
            metrics={layout.metrics}
          />
        ),
      )}
    </View>
  );
});

/** The current item and its cursor. A long item scrolls to keep the cursor in view. */
export function Prompt({ session }: { session: PracticeSession }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [area, setArea] = useState(UNMEASURED_AREA);
  return (
    <ScrollView
      ref={scrollViewRef}
      showsVerticalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      onLayout={(event: LayoutChangeEvent) => setArea(event.nativeEvent.layout)}
    >
      <PromptCells session={session} area={area} scrollViewRef={scrollViewRef} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1, marginHorizontal: SPACING.sm },
  content: { flexGrow: 1, justifyContent: 'center' },
});
