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

export function Row({ gap = 'sm', fill, wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <View
      {...props}
      style={[styles.row, gaps[gap], fill && styles.fill, wrap && styles.wrap, style]}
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
});
