import { View } from 'react-native';

import { createStylesHook } from './theme/theme';

/** Fills the free width of a `Row`. `ratio` runs from 0 to 1. */
export function ProgressBar({ label, ratio }: { label: string; ratio: number }) {
  const styles = useStyles();
  const percent = Math.round(ratio * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flex: 1, height: 8, borderRadius: 4, backgroundColor: colors.line },
  bar: { height: 8, borderRadius: 4, backgroundColor: colors.primary },
}));
