import { Fragment, memo } from 'react';
import { View } from 'react-native';

import { ScalableText } from '../ScalableText';
import { FONT_FAMILIES } from '../theme/fontFamilies';
import { createStylesHook } from '../theme/theme';

export const LINE_HEIGHT = 30;
export const MAX_FONT_SCALE = 1.4;

interface CharacterRunProps {
  text: string;
  /** The offset of `text` in the field's text. */
  startOffset: number;
  isSelected?: boolean;
  /** Receives the offset after the character that was tapped. */
  onPress: (offset: number) => void;
}

/** Committed text, as one cell of a wrapping row for each character. */
export const CharacterRun = memo(function CharacterRun({
  text,
  startOffset,
  isSelected,
  onPress,
}: CharacterRunProps) {
  const styles = useStyles();
  return Array.from(text.matchAll(/./gsu), ({ 0: character, index }) =>
    character === '\n' ? (
      <Fragment key={index}>
        <View style={styles.lineEnd} />
        <View style={styles.lineBreak} />
      </Fragment>
    ) : (
      <ScalableText
        key={index}
        accessible={false}
        suppressHighlighting
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onPress={() => onPress(startOffset + index + character.length)}
        style={[styles.character, isSelected && styles.selected]}
      >
        {character}
      </ScalableText>
    ),
  );
});

const useStyles = createStylesHook((colors) => ({
  character: {
    minWidth: 6,
    fontFamily: FONT_FAMILIES.han,
    fontSize: 22,
    lineHeight: LINE_HEIGHT,
    color: colors.text,
    includeFontPadding: false,
  },
  selected: { backgroundColor: colors.expectedKey, color: colors.onExpectedKey },
  // This gives an empty line its height.
  lineEnd: { width: 1, height: LINE_HEIGHT },
  lineBreak: { width: '100%' },
}));
