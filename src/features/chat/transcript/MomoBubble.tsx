import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getCardStyle } from '../../../ui/Card';
import { Cat } from '../../../ui/cat/Cat';
import { Row } from '../../../ui/layout';
import { createStylesHook } from '../../../ui/theme/theme';
import { SPACING } from '../../../ui/theme/tokens';

const AVATAR_SIZE = 36;

/** The content of a bubble carries this, so that a button inside it is the whole bubble. */
export const BUBBLE_PADDING = { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm };

export function MomoBubble({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.row}>
      <Cat size={AVATAR_SIZE} />
      <View style={styles.bubble}>{children}</View>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { alignItems: 'flex-end' },
  bubble: { ...getCardStyle(colors), flexShrink: 1 },
}));
