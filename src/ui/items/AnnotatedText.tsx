import { View } from 'react-native';

import { groupCells, splitIntoCells, type TextCell } from '../../core/zhuyin/han';
import { isZhuyinSymbol } from '../../core/zhuyin/keys';
import { t } from '../../i18n/i18n';
import { ScalableText } from '../ScalableText';
import { CHINESE_LANGUAGE, CHINESE_TEXT_PROPS, FONT_FAMILIES } from '../theme/fontFamilies';
import { createStylesHook } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';
import { Touchable } from '../Touchable';

export type CharacterMark = 'editable' | 'selected' | 'error';

interface AnnotatedTextProps {
  hanzi: string;
  zhuyin: readonly string[];
  getMark?: (syllableIndex: number, character: string) => CharacterMark | undefined;
  /** Makes each marked character a button. */
  onPressCharacter?: (syllableIndex: number) => void;
}

/** Chinese text with each character's Zhuyin under it. */
export function AnnotatedText({ hanzi, zhuyin, getMark, onPressCharacter }: AnnotatedTextProps) {
  const styles = useStyles();

  function renderCell({ text: character, syllableIndex }: TextCell, key: number) {
    if (syllableIndex === null) {
      return (
        <ScalableText
          key={key}
          style={[styles.character, isZhuyinSymbol(character) && styles.symbol]}
        >
          {character}
        </ScalableText>
      );
    }
    const mark = getMark?.(syllableIndex, character);
    const reading = zhuyin[syllableIndex] || t('items.unknownReading');
    const style = [styles.cell, mark && styles[mark]];
    const textStyle = mark === 'selected' && styles.selectedText;
    const content = (
      <>
        <ScalableText
          accessibilityLanguage={CHINESE_LANGUAGE}
          style={[styles.character, textStyle]}
        >
          {character}
        </ScalableText>
        <ScalableText accessibilityLanguage={CHINESE_LANGUAGE} style={[styles.reading, textStyle]}>
          {reading}
        </ScalableText>
      </>
    );
    return mark && onPressCharacter ? (
      <Touchable
        key={key}
        aria-label={t('items.changeReading', { character, reading })}
        aria-expanded={mark === 'selected'}
        onPress={() => onPressCharacter(syllableIndex)}
        style={style}
      >
        {content}
      </Touchable>
    ) : (
      <View key={key} style={style}>
        {content}
      </View>
    );
  }

  return (
    <View {...CHINESE_TEXT_PROPS} style={styles.row}>
      {groupCells(splitIntoCells(hanzi)).map((cells, index) => (
        <View key={index} style={styles.group}>
          {cells.map(renderCell)}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  group: { maxWidth: '100%', flexDirection: 'row' },
  cell: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingHorizontal: 2,
    borderRadius: RADII.sm,
  },
  editable: {
    borderBottomWidth: 2,
    borderBottomColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  error: {
    borderBottomWidth: 2,
    borderBottomColor: colors.danger,
    backgroundColor: colors.dangerTint,
  },
  selected: { paddingBottom: 2, backgroundColor: colors.expectedKey },
  selectedText: { color: colors.onExpectedKey },
  character: {
    maxWidth: '100%',
    fontFamily: FONT_FAMILIES.han,
    fontSize: 27,
    lineHeight: 38,
    color: colors.text,
  },
  symbol: { fontFamily: FONT_FAMILIES.zhuyin },
  reading: { fontFamily: FONT_FAMILIES.zhuyin, fontSize: 13, lineHeight: 18, color: colors.text },
}));
