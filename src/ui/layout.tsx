import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from './theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

interface ColumnProps extends StackProps {
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: ColumnProps) {
  return <View {...props} style={[gap && gaps[gap], fill && styles.fill, style]} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Shares the width of a parent row, like a `Button` with the same prop. */
  grow?: boolean;
}

export function Row({ gap = 'sm', wrap, grow, style, ...props }: RowProps) {
  return (
    <View
      {...props}
      style={[styles.row, gaps[gap], wrap && styles.wrap, grow && styles.grow, style]}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACING).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  // On phones, Yoga gives a row with growing children all of the available width.
  grow: { flexGrow: 1, flexShrink: 1 },
});
