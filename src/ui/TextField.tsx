import { type Ref, use, useEffect, useImperativeHandle, useRef } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { getLanguage } from '../i18n/language';
import { Column } from './layout';
import { IsWindowFocusedContext } from './systemKeyboard/contexts';
import { Text } from './Text';
import { INPUT_FONT_FAMILIES } from './theme/fontFamilies';
import { createStylesHook, useColors } from './theme/theme';
import { RADII, SPACING } from './theme/tokens';
import { useAnnouncement } from './useAnnouncement';

const LINE_HEIGHT = 24;

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput | null>;
  label: string;
  /** Leaves the label to screen readers, as a search field does. */
  hideLabel?: boolean;
  /** The height in lines. Above 1, the text wraps. */
  lineCount?: number;
  error?: string | null;
  /** Gives the content Taiwan's character forms, whatever the app's and the device's language. */
  isChinese?: boolean;
}

function getFontFamily(isChinese: boolean): string | undefined {
  if (isChinese) return INPUT_FONT_FAMILIES.chinese;
  return getLanguage() === 'ja' ? INPUT_FONT_FAMILIES.japanese : INPUT_FONT_FAMILIES.default;
}

export function TextField({
  ref,
  label,
  hideLabel,
  lineCount = 1,
  error,
  isChinese = false,
  autoFocus,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  const shouldFocus = use(IsWindowFocusedContext) && autoFocus;
  // The native view reads `autoFocus` only when it mounts.
  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus]);
  useAnnouncement(error);
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text preset="small" color="muted" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoFocus={shouldFocus}
        // In landscape, Android's full-screen editor would hide the readings and the error.
        disableFullscreenUI
        placeholderTextColor={colors.muted}
        multiline={lineCount > 1}
        {...props}
        style={[
          styles.input,
          { fontFamily: getFontFamily(isChinese) },
          lineCount > 1 && [styles.multiline, { height: (lineCount + 1) * LINE_HEIGHT }],
          !!error && styles.invalid,
        ]}
      />
      {!!error && (
        <Text preset="small" color="danger" role="alert">
          {error}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: 17,
    includeFontPadding: false,
  },
  multiline: { textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
