import { View } from 'react-native';

import { getSelectedStyle } from './Card';
import { Column } from './layout';
import { Text } from './Text';
import { createStylesHook } from './theme/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

interface SegmentedControlProps<T extends string> {
  label: string;
  options: readonly T[];
  getOptionLabel: (option: T) => string;
  value: T;
  onChange: (value: T) => void;
}

export function SegmentedControl<T extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: SegmentedControlProps<T>) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Text>{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.segment, option === value && styles.selected]}
          >
            <Text
              preset="small"
              color={option === value ? 'primary' : 'muted'}
              centered
              style={styles.label}
            >
              {getOptionLabel(option)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: {
    paddingHorizontal: SPACING.sm - 1,
    ...getSelectedStyle(colors),
  },
  label: { fontWeight: '600' },
}));
