import { TextInput, type TextInputProps } from 'react-native';

import { Column } from './layout';
import { Text } from './Text';
import { FONT_FAMILIES } from './theme/fontFamilies';
import { createStylesHook, useColors } from './theme/theme';
import { RADII, SPACING } from './theme/tokens';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves the label to screen readers, as a search field does. */
  hideLabel?: boolean;
  error?: string | null;
}

export function TextField({ label, hideLabel, error, ...props }: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  useAnnouncement(error);
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text preset="small" color="muted" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        {...props}
        style={[styles.input, props.multiline && styles.multiline, !!error && styles.invalid]}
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
    fontFamily: FONT_FAMILIES.input,
    fontSize: 17,
  },
  multiline: { height: 160, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
