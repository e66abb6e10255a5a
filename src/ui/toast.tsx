import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Text } from './Text';
import { createStylesHook } from './theme/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from './theme/tokens';
import { Touchable } from './Touchable';

interface ToastAction {
  label: string;
  onPress: () => void;
}

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10_000;
/** Clears the tab bar and a footer button. */
const BOTTOM_OFFSET = 140;

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'message',
    text1: message,
    props: { action },
    visibilityTime: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}

function ToastMessage({ text1, isVisible, props }: ToastConfigParams<{ action?: ToastAction }>) {
  const styles = useStyles();
  const { action } = props;
  // The live region stays mounted, because browsers announce changes only in an existing one.
  return (
    <View role="status" style={styles.region}>
      {isVisible && (
        <View style={styles.toast}>
          <Text color="background" style={styles.message}>
            {text1 ?? ''}
          </Text>
          {action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            >
              <Text preset="strong" color="primaryTint">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

/** The library's slide ignores the system's reduced-motion setting. */
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;
const TOAST_CONFIG: ToastConfig = { message: (params) => <ToastMessage {...params} /> };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      animationConfig={NO_ANIMATION}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  region: { maxWidth: 480, marginHorizontal: SPACING.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.md,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
