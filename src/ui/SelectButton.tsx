import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { t } from '../i18n/i18n';
import { getCardStyle } from './Card';
import { Icon, type LucideIcon } from './Icon';
import { Text } from './Text';
import { createStylesHook } from './theme/theme';
import { RADII, SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

interface SelectButtonProps {
  label: string;
  value: string;
  icon: LucideIcon;
  onPress: () => void;
}

/** Shows the current value of a choice that is made in a dialog. */
export function SelectButton({ label, value, icon, onPress }: SelectButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('common.labelWithValue', { label, value })}
      onPress={onPress}
      style={styles.button}
    >
      <Icon icon={icon} size={20} />
      <Text numberOfLines={1} style={styles.value}>
        {value}
      </Text>
      <Icon icon={ChevronDown} size={18} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    ...getCardStyle(colors),
    flexShrink: 1,
    minWidth: '45%',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
  },
  value: { flexGrow: 1, flexShrink: 1 },
}));
