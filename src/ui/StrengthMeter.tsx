import { View } from 'react-native';

import { type Strength, STRENGTHS } from '../core/review/strength';
import { t } from '../i18n/i18n';
import { Text } from './Text';
import { createStylesHook } from './theme/theme';

const BAR_HEIGHTS = [6, 9, 12, 15];

/** Rising bars above the name of `strength`. A new item has no bar filled. */
export function StrengthMeter({ strength }: { strength: Strength }) {
  const styles = useStyles();
  const filledCount = STRENGTHS.indexOf(strength);
  return (
    <View style={styles.meter}>
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={[styles.bar, index < filledCount && styles.filledBar, { height }]}
          />
        ))}
      </View>
      <Text preset="caption" color="muted" maxFontSizeMultiplier={1.3}>
        {t(`today.strengths.${strength}`)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  meter: { minWidth: 50, alignItems: 'center', gap: 2 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 5, borderRadius: 2, backgroundColor: colors.line },
  filledBar: { backgroundColor: colors.primary },
}));
