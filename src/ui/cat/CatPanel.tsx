import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../Text';
import { SPACING } from '../theme/tokens';
import { Cat, type CatMood } from './Cat';
import { Confetti } from './Confetti';

interface CatPanelProps {
  title: string;
  message?: string;
  mood?: CatMood;
  isCelebrating?: boolean;
  /** Centres the panel in the free space, as an empty state does. */
  fill?: boolean;
  children?: ReactNode;
}

const MAX_CAT_SIZE = 200;
const CAT_HEIGHT_RATIO = 0.17;

/** The cat above a centred title: introductions, results and empty states. */
export function CatPanel({ title, message, mood, isCelebrating, fill, children }: CatPanelProps) {
  const { height, fontScale } = useWindowDimensions();
  // Large text takes its space from the cat, so that the content stays in view.
  const catSize = Math.min(MAX_CAT_SIZE, (height * CAT_HEIGHT_RATIO) / Math.max(1, fontScale));
  return (
    <View style={[styles.panel, fill && styles.fill]}>
      {isCelebrating && <Confetti />}
      <Cat size={catSize} mood={mood} />
      <Text preset="display" role="heading" centered maxFontSizeMultiplier={1.1}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" centered style={styles.message}>
          {message}
        </Text>
      )}
      {children ? <View style={styles.content}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.lg },
  fill: { flexGrow: 1, justifyContent: 'center' },
  message: { maxWidth: 440 },
  content: { width: '100%', maxWidth: 440, gap: SPACING.sm, marginTop: SPACING.md },
});
