import { View, type ViewProps } from 'react-native';

import { Text } from './Text';
import { createStylesHook } from './theme/theme';
import { type Colors, RADII, SPACING } from './theme/tokens';

/** The card's surface, for controls that look like a card. */
export function getCardStyle(colors: Colors) {
  return {
    borderRadius: RADII.lg,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  };
}

/** The surface of a selected or current control. Its border is 1 point wider than a card's. */
export function getSelectedStyle(colors: Colors) {
  return { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.primaryTint };
}

/** A card that is one row of a `List`. */
export function getListCardStyle(colors: Colors) {
  return {
    ...getCardStyle(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
  } as const;
}

export function Card({ title, style, children, ...props }: ViewProps & { title?: string }) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, style]}>
      {title !== undefined && (
        <Text preset="strong" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { ...getCardStyle(colors), gap: SPACING.md, padding: SPACING.lg },
}));
