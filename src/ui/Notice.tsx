import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStylesHook } from './theme/theme';
import { RADII, SPACING } from './theme/tokens';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  isError?: boolean;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

/** A message that stays on screen. Screen readers announce an error when it appears. */
export function Notice({ message, isError, children }: NoticeProps) {
  const styles = useStyles();
  useAnnouncement(isError ? message : null);

  return (
    <View style={[styles.notice, isError && styles.error]}>
      <View role={isError ? 'alert' : undefined} style={styles.row}>
        <Icon
          icon={isError ? CircleAlert : Info}
          color={isError ? 'danger' : 'primary'}
          size={19}
        />
        <Text preset="small" style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notice: {
    flexShrink: 1,
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: colors.primaryTint,
  },
  error: { backgroundColor: colors.dangerTint },
  row: { flexDirection: 'row', gap: SPACING.sm },
  message: { flex: 1 },
}));
