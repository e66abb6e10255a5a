import type { ComponentProps } from 'react';

import { getCardStyle } from '../../../ui/Card';
import { CheckboxIcon } from '../../../ui/CheckboxIcon';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme/theme';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';

interface CheckboxChipProps extends ComponentProps<typeof CheckboxIcon> {
  label: string;
  isChinese?: boolean;
  onPress: () => void;
}

export function CheckboxChip({ label, isChinese, checked, onPress }: CheckboxChipProps) {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={checked} onPress={onPress} style={styles.chip}>
      <CheckboxIcon checked={checked} />
      <Text isChinese={isChinese} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    ...getCardStyle(colors),
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  label: { flexShrink: 1 },
}));
