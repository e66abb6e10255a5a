import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { createStylesHook } from './theme/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** If given, the chip is a radio button. */
  selected?: boolean;
}

export function Chip({ label, onPress, icon, selected }: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'primary' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text preset="small" color={color} style={styles.label}>
        {label}
      </Text>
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
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: {
    paddingHorizontal: SPACING.md + 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  label: { flexShrink: 1, fontWeight: '600' },
}));
