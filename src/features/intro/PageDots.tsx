import { View } from 'react-native';

import { t } from '../../i18n/i18n';
import { createStylesHook } from '../../ui/theme/theme';
import { RADII, SPACING } from '../../ui/theme/tokens';

export function PageDots({ index, count }: { index: number; count: number }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('intro.panelPosition', { number: index + 1, total: count })}
      style={styles.row}
    >
      {Array.from({ length: count }, (_, dotIndex) => (
        <View key={dotIndex} style={[styles.dot, dotIndex === index && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignSelf: 'center', gap: SPACING.sm, margin: SPACING.xs },
  dot: { width: 10, height: 10, borderRadius: RADII.full, backgroundColor: colors.line },
  currentDot: { width: 24, backgroundColor: colors.primary },
}));
