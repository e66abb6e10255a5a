import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from './theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: StackProps) {
  return <View {...props} style={[gap && gaps[gap], fill && styles.fill, style]} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Shares the width of a parent row, like a `Button` with the same prop. */
  grow?: boolean;
}

export function Row({ gap = 'sm', fill, wrap, grow, style, ...props }: RowProps) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        gaps[gap],
        fill && styles.fill,
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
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
  grow: { flexGrow: 1 },
});
