import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n/i18n';
import { Button, type ButtonProps } from './Button';
import { getCardStyle } from './Card';
import { Row } from './layout';
import { Text } from './Text';
import { createStylesHook } from './theme/theme';
import { SPACING } from './theme/tokens';

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** Called by the dismiss button, Escape and Android's back button. */
  onDismiss: () => void;
  dismissLabel?: string;
  action?: ButtonProps;
  /** Docked under the dialog, across the whole window. */
  keyboard?: ReactNode;
}

/** A modal dialog that is open for as long as it is mounted. */
export function Dialog({
  title,
  message,
  children,
  onDismiss,
  dismissLabel = t('common.cancel'),
  action,
  keyboard,
}: DialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = {
    marginTop: insets.top + SPACING.sm,
    marginBottom: (keyboard ? 0 : insets.bottom) + SPACING.sm,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.dialog, safeArea]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text preset="title" role="heading" aria-level={2}>
              {title}
            </Text>
            {message !== undefined && <Text color="muted">{message}</Text>}
            {children}
            <Row wrap style={styles.actions}>
              <Button grow variant="secondary" label={dismissLabel} onPress={onDismiss} />
              {action && <Button grow {...action} />}
            </Row>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      {keyboard}
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.scrim,
  },
  dialog: { ...getCardStyle(colors), flexShrink: 1, width: '100%', maxWidth: 480 },
  content: { gap: SPACING.md, padding: SPACING.lg + SPACING.xs },
  actions: { marginTop: SPACING.xs },
}));
