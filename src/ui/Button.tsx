import { StyleSheet } from 'react-native';

import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme/theme';
import { RADII, SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  danger: { background: 'dangerTint', foreground: 'danger' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shares the width of a `Row` with the other buttons in it. */
  grow?: boolean;
  testID?: string;
}

export function Button({ label, variant = 'primary', icon, grow, ...props }: ButtonProps) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      style={[styles.button, { backgroundColor: colors[background] }, grow && styles.grow]}
    >
      {icon && <Icon icon={icon} color={foreground} size={20} />}
      <Text preset="strong" color={foreground} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
});
