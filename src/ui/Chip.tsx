import { View } from 'react-native';

import { getSelectedStyle } from './Card';
import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { createStylesHook } from './theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** For Zhuyin and Chinese, which need a larger size to be legible. */
  isChinese?: boolean;
  /** Shown after the label, in the app's language. */
  detail?: string;
  /** If given, the chip is a radio button. */
  selected?: boolean;
  /** Disables the chip, and is shown under its label. */
  disabledReason?: string;
  /** The accessible name, where `label` alone is ambiguous. */
  'aria-label'?: string;
}

export function Chip({
  label,
  icon,
  isChinese,
  detail,
  selected,
  disabledReason,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const isDisabled = disabledReason !== undefined;
  const enabledColor = selected ? 'primary' : 'text';
  const color = isDisabled ? 'muted' : enabledColor;
  return (
    <Touchable
      {...props}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      disabled={isDisabled}
      disabledStyle={styles.disabled}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <View style={!detail && styles.text}>
        <Text
          isChinese={isChinese}
          preset={isChinese ? 'body' : 'small'}
          color={color}
          style={styles.label}
        >
          {label}
        </Text>
        {isDisabled && (
          <Text preset="caption" color="muted">
            {disabledReason}
          </Text>
        )}
      </View>
      {!!detail && (
        <Text color={color} style={styles.text}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.xs,
    // A label on several lines would not fit inside fully rounded ends.
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: {
    paddingHorizontal: SPACING.md + 1,
    ...getSelectedStyle(colors),
  },
  // The reason must stay readable, so a disabled chip is not dimmed.
  disabled: {
    borderStyle: 'dashed',
    borderColor: colors.muted,
    backgroundColor: colors.background,
  },
  text: { flexShrink: 1 },
  label: { fontWeight: '600' },
}));
