import { observer } from 'mobx-react-lite';
import { memo } from 'react';
import {
  Platform,
  Pressable,
  ScrollView,
  type StyleProp,
  StyleSheet,
  Text as NativeText,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { FIRST_TONE_KEY, getKeyGlyph } from '../../core/zhuyin/keys';
import { Text } from '../Text';
import { CHINESE_LANGUAGE, CHINESE_TEXT_PROPS, FONT_FAMILIES } from '../theme/fontFamilies';
import { createStylesHook } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { CharacterRun, LINE_HEIGHT, MAX_FONT_SCALE } from './CharacterRun';
import type { Composer } from './Composer';
import { useRevealInScrollView } from './useRevealInScrollView';

const BORDER_WIDTH = 1;
const VERTICAL_INSETS = 2 * (SPACING.sm + BORDER_WIDTH);

interface ComposerFieldProps {
  composer: Composer;
  /** The accessible name. */
  label: string;
  placeholder?: string;
  /** The field grows to this many lines and then scrolls. 'fill' takes the parent's free height. */
  lineCount?: number | 'fill';
  style?: StyleProp<ViewStyle>;
}

/** React Native has no text box role, so phones read the content as the view's value. */
function getTextBoxProps(label: string, content: string) {
  return Platform.select<object>({
    web: { role: 'textbox', 'aria-label': label, tabIndex: 0 },
    default: {
      accessible: true,
      accessibilityLabel: label,
      accessibilityValue: { text: content },
      accessibilityLanguage: content === '' ? undefined : CHINESE_LANGUAGE,
    },
  });
}

/** Shows a composer's text, with its pending Zhuyin underlined. A tap moves the caret. */
export const ComposerField = observer(function ComposerField({
  composer,
  label,
  placeholder,
  lineCount = 2,
  style,
}: ComposerFieldProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { scrollViewProps, revealLayout } = useRevealInScrollView('vertical');
  const { text, selection, keys } = composer.state;
  const { start, end } = selection;
  const lineHeight = LINE_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);
  const size =
    lineCount === 'fill' ? styles.fill : { maxHeight: lineCount * lineHeight + VERTICAL_INSETS };
  const glyphs = keys.replaceAll(FIRST_TONE_KEY, getKeyGlyph(FIRST_TONE_KEY));
  const content = keys === '' ? text : text.slice(0, start) + keys + text.slice(end);

  return (
    <View style={[styles.frame, size, style]}>
      <ScrollView
        {...scrollViewProps}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.grow}
      >
        <View
          {...getTextBoxProps(label, content)}
          {...(content !== '' && CHINESE_TEXT_PROPS)}
          testID="composer-field"
          style={styles.cells}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => composer.moveCaret(text.length)}
            style={StyleSheet.absoluteFill}
          />
          <CharacterRun text={text.slice(0, start)} startOffset={0} onPress={composer.moveCaret} />
          {keys === '' && (
            <CharacterRun
              isSelected
              text={text.slice(start, end)}
              startOffset={start}
              onPress={composer.moveCaret}
            />
          )}
          {Array.from(glyphs, (glyph, index) => (
            <PendingKey key={index} glyph={glyph} />
          ))}
          {/* A browser reports a layout only on mount and on resize, so a move remounts the caret. */}
          <View
            key={`caret-${end}-${keys.length}`}
            onLayout={revealLayout}
            style={[styles.caret, { height: lineHeight }]}
          />
          <CharacterRun text={text.slice(end)} startOffset={end} onPress={composer.moveCaret} />
          {content === '' && placeholder !== undefined && (
            <Text
              aria-hidden
              color="muted"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.placeholder}
            >
              {placeholder}
            </Text>
          )}
        </View>
      </ScrollView>
    </View>
  );
});

const PendingKey = memo(function PendingKey({ glyph }: { glyph: string }) {
  const styles = useStyles();
  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.pendingKey}>
      {glyph}
    </NativeText>
  );
});

const useStyles = createStylesHook((colors) => ({
  frame: {
    minHeight: LINE_HEIGHT + VERTICAL_INSETS,
    overflow: 'hidden',
    borderRadius: RADII.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  cells: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    alignItems: 'flex-start',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
  },
  pendingKey: {
    fontFamily: FONT_FAMILIES.zhuyin,
    fontSize: 19,
    lineHeight: LINE_HEIGHT,
    color: colors.text,
    includeFontPadding: false,
    textDecorationLine: 'underline',
  },
  caret: { width: 2, marginHorizontal: -1, backgroundColor: colors.primary },
  placeholder: { flex: 1, marginLeft: SPACING.xs, lineHeight: LINE_HEIGHT },
}));
