import { Icon, type LucideIcon } from './Icon';
import { createStylesHook } from './theme/theme';
import { MIN_TOUCH_SIZE, RADII } from './theme/tokens';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  tinted?: boolean;
  disabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({ icon, label, tinted, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, tinted && styles.tinted]}>
      <Icon icon={icon} color={tinted ? 'primary' : 'muted'} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  tinted: { backgroundColor: colors.primaryTint },
}));
