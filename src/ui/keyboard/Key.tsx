import Delete from 'lucide-react-native/icons/delete';
import { memo, useEffect, useState } from 'react';
import { Text as NativeText, View, type ViewProps, type ViewStyle } from 'react-native';

import { isEditingKey, type KeyboardKey } from '../../core/inputMethod/editingKeys';
import { getPhysicalKey } from '../../core/zhuyin/dachenLayout';
import { FIRST_TONE_KEY, getKeyGlyph, isToneKey } from '../../core/zhuyin/keys';
import type { composer } from '../../i18n/en/composer';
import { formatKeyName } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { FONT_FAMILIES } from '../theme/fontFamilies';
import { createStylesHook } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';
import { getKeyProps } from './keyInput';
import { getKeyTestId } from './keyTestId';
import { ShakeView } from './ShakeView';

const FLASH_DURATIONS_MS = { pressed: 100, wrong: 450 } as const;

const EDITING_KEY_NAMES: Partial<Record<KeyboardKey, keyof typeof composer.keyNames>> = {
  Backspace: 'backspace',
  '，': 'comma',
  '。': 'fullStop',
  '？': 'questionMark',
  '！': 'exclamationMark',
};

/** A key flashes once for each new object. */
export interface KeyFlash {
  readonly key: KeyboardKey;
  readonly kind: keyof typeof FLASH_DURATIONS_MS;
}

interface KeyProps {
  keyboardKey: KeyboardKey;
  /** The position and size of the touch area. */
  frameStyle: ViewStyle;
  fontSize: number;
  showLatinLabel: boolean;
  /** Shortens the label of the space bar. */
  isNarrow: boolean;
  isExpected: boolean;
  flash: KeyFlash | undefined;
  onPress: (key: KeyboardKey) => void;
  /** The touch handlers of a key that repeats. */
  repeatProps?: ViewProps;
}

/** Returns the kind of `flash` until its duration has elapsed. */
function useActiveFlash(flash: KeyFlash | undefined): KeyFlash['kind'] | undefined {
  const [expiredFlash, setExpiredFlash] = useState<KeyFlash>();
  useEffect(() => {
    if (!flash) return;
    const timeout = setTimeout(() => setExpiredFlash(flash), FLASH_DURATIONS_MS[flash.kind]);
    return () => clearTimeout(timeout);
  }, [flash]);
  return flash === expiredFlash ? undefined : flash?.kind;
}

/** The name starts with the visible labels, so that voice control can find the key by them. */
function getAccessibleName(key: KeyboardKey, latinLabel: string): string {
  const editingKeyName = EDITING_KEY_NAMES[key];
  if (editingKeyName) return t(`composer.keyNames.${editingKeyName}`);
  const parts = [key.trim(), latinLabel, isToneKey(key) ? formatKeyName(key) : ''];
  return parts.filter((part) => part !== '').join(' ');
}

function getIdleAppearance(key: KeyboardKey) {
  if (isEditingKey(key)) return 'editing';
  return isToneKey(key) ? 'tone' : 'symbol';
}

export const Key = memo(function Key({
  keyboardKey,
  frameStyle,
  fontSize,
  showLatinLabel,
  isNarrow,
  isExpected,
  flash,
  onPress,
  repeatProps,
}: KeyProps) {
  const styles = useStyles();
  const activeFlash = useActiveFlash(flash);
  const appearance = isExpected ? 'expected' : (activeFlash ?? getIdleAppearance(keyboardKey));
  const labelStyle = styles[`${appearance}Label`];
  const latinLabel =
    showLatinLabel && !isEditingKey(keyboardKey) ? getPhysicalKey(keyboardKey).latinLabel : '';
  const name = getAccessibleName(keyboardKey, latinLabel);
  const Face = appearance === 'wrong' ? ShakeView : View;

  return (
    <View
      {...getKeyProps(() => onPress(keyboardKey))}
      {...repeatProps}
      accessible
      testID={getKeyTestId(keyboardKey)}
      aria-label={isExpected ? t('keys.expectedKey', { name }) : name}
      style={[styles.frame, frameStyle]}
    >
      <Face style={[styles.face, styles[appearance]]}>
        {keyboardKey === 'Backspace' ? (
          <Icon icon={Delete} size={fontSize} />
        ) : (
          <NativeText
            allowFontScaling={false}
            style={[
              styles.glyph,
              labelStyle,
              { fontSize },
              isEditingKey(keyboardKey) && styles.punctuation,
            ]}
          >
            {isEditingKey(keyboardKey) ? keyboardKey : getKeyGlyph(keyboardKey)}
          </NativeText>
        )}
        {keyboardKey === FIRST_TONE_KEY && (
          <Text
            preset="small"
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.spaceName, labelStyle]}
          >
            {t(isNarrow ? 'composer.shortSpaceBar' : 'keys.spaceBar')}
          </Text>
        )}
        {latinLabel !== '' && (
          <NativeText allowFontScaling={false} style={[styles.latinLetter, labelStyle]}>
            {latinLabel}
          </NativeText>
        )}
      </Face>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  // The face remounts to shake, and a touch whose target unmounts stops reporting other fingers.
  frame: { pointerEvents: 'box-only' },
  face: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  glyph: { fontFamily: FONT_FAMILIES.zhuyin, includeFontPadding: false },
  punctuation: { fontFamily: FONT_FAMILIES.han },
  spaceName: { flexShrink: 1, fontWeight: '500' },
  latinLetter: { position: 'absolute', top: 0, left: 2, fontSize: 10, lineHeight: 12 },

  symbol: { backgroundColor: colors.key },
  symbolLabel: { color: colors.text },
  tone: { backgroundColor: colors.primaryTint },
  toneLabel: { color: colors.primary },
  editing: { backgroundColor: colors.keyEdge },
  editingLabel: { color: colors.text },
  pressed: { backgroundColor: colors.pressedKey },
  pressedLabel: { color: colors.text },
  wrong: { backgroundColor: colors.wrongKey },
  wrongLabel: { color: colors.onWrongKey },
  expected: { backgroundColor: colors.expectedKey, borderColor: colors.text },
  expectedLabel: { color: colors.onExpectedKey },
}));
