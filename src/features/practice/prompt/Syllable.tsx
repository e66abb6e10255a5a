import { range } from 'es-toolkit/math/range';
import { memo } from 'react';
import { Text, View } from 'react-native';

import type { SyllableView } from '../../../core/practice/practiceView';
import { getKeyGlyph } from '../../../core/zhuyin/keys';
import { CHINESE_LANGUAGE, FONT_FAMILIES } from '../../../ui/theme/fontFamilies';
import { createStylesHook } from '../../../ui/theme/theme';

const UNDERLINE_WIDTH = 3;
const SLOT_GAP = 2;

interface KeySlotProps {
  glyph: string;
  state: 'typed' | 'current' | 'upcoming';
  keySize: number;
}

const KeySlot = memo(function KeySlot({ glyph, state, keySize }: KeySlotProps) {
  const styles = useStyles();
  const width = keySize - SLOT_GAP;
  const lineHeight = Math.round(keySize * 1.25);
  const size = { width, fontSize: width, lineHeight, height: lineHeight + UNDERLINE_WIDTH };
  return (
    <Text
      accessibilityLanguage={CHINESE_LANGUAGE}
      allowFontScaling={false}
      style={[styles.slot, styles[state], size]}
    >
      {glyph}
    </Text>
  );
});

const Pinyin = memo(function Pinyin({ text, keySize }: { text: string; keySize: number }) {
  const styles = useStyles();
  const fontSize = Math.max(15, Math.round(keySize * 0.6));
  const lineHeight = Math.round(fontSize * 1.5);
  return (
    <Text
      allowFontScaling={false}
      style={[styles.pinyin, { fontSize, lineHeight, height: lineHeight }]}
    >
      {text}
    </Text>
  );
});

/** One underlined slot for each key of a syllable, above its Pinyin. */
export const Syllable = memo(function Syllable({
  keyCount,
  typedCount,
  visibleKeys,
  pinyin,
  isCurrent,
  keySize,
}: SyllableView & { keySize: number }) {
  const styles = useStyles();

  function getSlotState(index: number): KeySlotProps['state'] {
    if (index < typedCount) return 'typed';
    return isCurrent && index === typedCount ? 'current' : 'upcoming';
  }

  return (
    <View testID={isCurrent ? 'current-syllable' : undefined} style={styles.syllable}>
      <View style={styles.slots}>
        {range(keyCount).map((index) => (
          <KeySlot
            key={index}
            glyph={getKeyGlyph(visibleKeys.charAt(index))}
            state={getSlotState(index)}
            keySize={keySize}
          />
        ))}
      </View>
      <Pinyin text={pinyin} keySize={keySize} />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  syllable: { alignItems: 'center' },
  slots: { flexDirection: 'row', gap: SLOT_GAP },
  slot: {
    borderBottomWidth: UNDERLINE_WIDTH,
    fontFamily: FONT_FAMILIES.zhuyin,
    textAlign: 'center',
    includeFontPadding: false,
  },
  typed: { color: colors.primary, borderBottomColor: colors.primary },
  current: { color: colors.text, borderBottomColor: colors.cursor },
  upcoming: { color: colors.muted, borderBottomColor: colors.line },
  // Many system fonts lack Pinyin's third-tone vowels.
  pinyin: { fontFamily: FONT_FAMILIES.han, color: colors.muted, includeFontPadding: false },
}));
