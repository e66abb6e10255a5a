import { useWindowDimensions, View } from 'react-native';

import { getCardStyle } from './Card';
import { Text } from './Text';
import { createStylesHook } from './theme/theme';
import { SPACING } from './theme/tokens';

/** At the default font scale. Narrower tiles wrap to the next row. */
const MIN_TILE_WIDTH = 76;

interface Statistic {
  label: string;
  value: string | number;
}

export function StatTiles({ statistics }: { statistics: readonly Statistic[] }) {
  const styles = useStyles();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value }) => (
        <View key={label} accessible style={[styles.tile, { flexBasis }]}>
          <Text preset="display" centered maxFontSizeMultiplier={1.3}>
            {value}
          </Text>
          <Text preset="caption" color="muted" centered>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { ...getCardStyle(colors), flexGrow: 1, paddingVertical: SPACING.md },
}));
