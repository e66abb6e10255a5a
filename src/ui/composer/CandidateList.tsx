import { memo, type ReactNode } from 'react';
import { type LayoutChangeEvent, ScrollView } from 'react-native';

import { ScalableText } from '../ScalableText';
import { CHINESE_LANGUAGE, CHINESE_TEXT_PROPS, FONT_FAMILIES } from '../theme/fontFamilies';
import { createStylesHook } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { Touchable } from '../Touchable';
import { useRevealInScrollView } from './useRevealInScrollView';

interface CandidateButtonProps {
  text: string;
  index: number;
  isHighlighted: boolean;
  onPick: (index: number) => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

const CandidateButton = memo(function CandidateButton({
  text,
  index,
  isHighlighted,
  onPick,
  onLayout,
}: CandidateButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      isRepeatable
      accessibilityLanguage={CHINESE_LANGUAGE}
      onLayout={onLayout}
      onPress={() => onPick(index)}
      style={[styles.candidate, isHighlighted && styles.highlighted]}
    >
      <ScalableText
        {...CHINESE_TEXT_PROPS}
        maxFontSizeMultiplier={1.3}
        style={[styles.text, isHighlighted && styles.highlightedText]}
      >
        {text}
      </ScalableText>
    </Touchable>
  );
});

interface CandidateListProps {
  texts: readonly string[];
  highlightedIndex?: number;
  /** A horizontal list is one row, and a vertical list wraps. */
  direction: 'horizontal' | 'vertical';
  onPick: (index: number) => void;
  /** Follows the last candidate. */
  children?: ReactNode;
}

export function CandidateList({
  texts,
  highlightedIndex,
  direction,
  onPick,
  children,
}: CandidateListProps) {
  const styles = useStyles();
  const { scrollViewProps, revealLayout } = useRevealInScrollView(direction);
  return (
    <ScrollView
      {...scrollViewProps}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={[styles.content, direction === 'vertical' && styles.wrap]}
    >
      {texts.map((text, index) => {
        const isHighlighted = index === highlightedIndex;
        return (
          // A button remounts when it is highlighted, so that it reports its layout.
          <CandidateButton
            key={`${index}-${isHighlighted}`}
            text={text}
            index={index}
            isHighlighted={isHighlighted}
            onPick={onPick}
            onLayout={isHighlighted ? revealLayout : undefined}
          />
        );
      })}
      {children}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  list: { flex: 1 },
  content: { flexDirection: 'row', paddingHorizontal: SPACING.xs, paddingVertical: 2 },
  wrap: { flexWrap: 'wrap' },
  candidate: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  highlighted: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  text: {
    fontFamily: FONT_FAMILIES.han,
    fontSize: 22,
    lineHeight: 30,
    color: colors.text,
    includeFontPadding: false,
  },
  highlightedText: { color: colors.primary },
}));
