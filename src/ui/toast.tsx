import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { hideToast, runToastAction, type ToastContent } from './activeToasts';
import { useSystemKeyboardHeight } from './systemKeyboard/keyboardAvoidance';
import { Text } from './Text';
import { createStylesHook } from './theme/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

export { hideToast, showToast } from './activeToasts';

/** Clears the tab bar and a footer button. */
const BOTTOM_OFFSET = 140;

function ToastRow({ toast }: { toast: ToastContent }) {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <Text color="background" style={styles.message}>
        {toast.message}
      </Text>
      {toast.action && (
        <Touchable style={styles.action} onPress={() => runToastAction(toast)}>
          <Text preset="strong" color="primaryTint">
            {toast.action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

function ToastGroup({ isVisible, props }: ToastConfigParams<{ toasts?: ToastContent[] }>) {
  const styles = useStyles();
  // The library avoids the system keyboard only on iOS.
  const keyboardHeight = useSystemKeyboardHeight();
  // The live region stays mounted, because browsers announce changes only in an existing one.
  return (
    <View role="status" style={[styles.region, { marginBottom: keyboardHeight }]}>
      {isVisible && props.toasts?.map((toast) => <ToastRow key={toast.message} toast={toast} />)}
    </View>
  );
}

/** The library's slide ignores the system's reduced-motion setting. */
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;
const TOAST_CONFIG: ToastConfig = { message: (params) => <ToastGroup {...params} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  useEffect(() => hideToast, []);
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={NO_ANIMATION}
      type="message"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  region: { maxWidth: 480, gap: SPACING.sm, marginHorizontal: SPACING.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.md,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1, marginEnd: 'auto', paddingVertical: SPACING.md },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
