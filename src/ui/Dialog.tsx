import { type ReactNode, useRef, useState } from 'react';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '../i18n/i18n';
import { Button, type ButtonProps } from './Button';
import { getCardStyle } from './Card';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Keyboard, type KeyboardProps } from './keyboard/Keyboard';
import { Row } from './layout';
import { IsWindowFocusedContext } from './systemKeyboard/contexts';
import { KeyboardSafeView, useSystemKeyboardHeight } from './systemKeyboard/keyboardAvoidance';
import { Text } from './Text';
import { createStylesHook } from './theme/theme';
import { SPACING } from './theme/tokens';

/** Android focuses a dialog's window shortly after `onShow`, and React Native has no event for it. */
const WINDOW_FOCUS_DELAY_MS = 150;

interface DialogProps {
  title: string;
  message?: string;
  /** A text field goes last, because the dialog scrolls to its end when the system keyboard opens. */
  children?: ReactNode;
  /** Called by the dismiss button, Escape and Android's back button. */
  onDismiss: () => void;
  dismissLabel?: string;
  action?: ButtonProps;
  /** Docks the Zhuyin keyboard under the dialog, across the whole window. */
  keyboard?: KeyboardProps;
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
  const scrollViewRef = useRef<ScrollView>(null);
  const isSystemKeyboardVisible = useSystemKeyboardHeight() > 0;
  const [isWindowFocused, setIsWindowFocused] = useState(Platform.OS !== 'android');
  const safeArea = {
    marginTop: insets.top + SPACING.sm,
    marginBottom: (keyboard || isSystemKeyboardVisible ? 0 : insets.bottom) + SPACING.sm,
  };

  function revealTextField(): void {
    if (isSystemKeyboardVisible) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  const content = (
    <KeyboardSafeView style={styles.scrim}>
      <View style={[styles.dialog, safeArea]}>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onLayout={revealTextField}
          onContentSizeChange={revealTextField}
          contentContainerStyle={styles.content}
        >
          <Text preset="title" role="heading" aria-level={2}>
            {title}
          </Text>
          {message !== undefined && <Text color="muted">{message}</Text>}
          <IsWindowFocusedContext value={isWindowFocused}>{children}</IsWindowFocusedContext>
          <Row wrap style={styles.actions}>
            <Button grow variant="secondary" label={dismissLabel} onPress={onDismiss} />
            {action && <Button grow {...action} />}
          </Row>
        </ScrollView>
      </View>
    </KeyboardSafeView>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onShow={() => setTimeout(() => setIsWindowFocused(true), WINDOW_FOCUS_DELAY_MS)}
      onRequestClose={onDismiss}
    >
      {keyboard ? <Keyboard {...keyboard}>{content}</Keyboard> : content}
      <DoubleTapGuard />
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
