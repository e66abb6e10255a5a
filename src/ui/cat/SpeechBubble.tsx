import { View } from 'react-native';

import { getCardStyle } from '../Card';
import { Text } from '../Text';
import { createStylesHook } from '../theme/theme';
import { SPACING } from '../theme/tokens';

interface SpeechBubbleProps {
  message: string;
  /** Limits text scaling where the bubble has a fixed height to fit in. */
  maxFontSizeMultiplier?: number;
}

/** What the cat says. It goes to the right of a `Cat`. */
export function SpeechBubble({ message, maxFontSizeMultiplier }: SpeechBubbleProps) {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Text preset="small" maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: {
    ...getCardStyle(colors),
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomLeftRadius: SPACING.xs,
  },
}));
