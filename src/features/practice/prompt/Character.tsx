import { memo } from 'react';
import { Text } from 'react-native';

import { isZhuyinSymbol } from '../../../core/zhuyin/keys';
import { CHINESE_LANGUAGE, FONT_FAMILIES } from '../../../ui/theme/fontFamilies';
import { createStylesHook } from '../../../ui/theme/theme';
import { CHARACTER_BOX } from './promptLayout';

const HIDDEN_CHARACTER = '？';

export interface CharacterProps {
  /** One character or symbol, or a run of text that is not typed. */
  text: string;
  fontSize: number;
  isTyped: boolean;
  isHiddenUntilTyped: boolean;
}

export const Character = memo(function Character({
  text,
  fontSize,
  isTyped,
  isHiddenUntilTyped,
}: CharacterProps) {
  const styles = useStyles();
  const isHidden = isHiddenUntilTyped && !isTyped;
  const visibleText = isHidden ? HIDDEN_CHARACTER : text;
  const size = {
    fontSize,
    minWidth: fontSize * CHARACTER_BOX.width,
    lineHeight: fontSize * CHARACTER_BOX.height,
  };
  return (
    <Text
      accessibilityLanguage={CHINESE_LANGUAGE}
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.character,
        isZhuyinSymbol(visibleText) && styles.symbol,
        isTyped && styles.typed,
        isHidden && styles.hidden,
        size,
      ]}
    >
      {visibleText}
    </Text>
  );
});

const useStyles = createStylesHook((colors) => ({
  character: {
    fontFamily: FONT_FAMILIES.han,
    color: colors.text,
    textAlign: 'center',
    includeFontPadding: false,
  },
  symbol: { fontFamily: FONT_FAMILIES.zhuyin },
  typed: { color: colors.primary },
  hidden: { color: colors.muted },
}));
