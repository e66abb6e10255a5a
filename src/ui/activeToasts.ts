import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

interface ToastAction {
  readonly label: string;
  readonly onPress: () => void;
}

export interface ToastContent {
  readonly message: string;
  readonly action?: ToastAction;
}

const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 70;
const ACTION_DURATION_MS = 10_000;
const MAX_VISIBLE_MESSAGE_COUNT = 2;

/** Oldest first. The library holds one toast, so these are shown together and share its timer. */
let activeToasts: readonly ToastContent[] = [];

function getDurationMs({ message, action }: ToastContent): number {
  const readingTimeMs = message.length * DURATION_PER_CHARACTER_MS;
  return Math.max(readingTimeMs, action ? ACTION_DURATION_MS : MIN_DURATION_MS);
}

function setActiveToasts(toasts: readonly ToastContent[]): void {
  activeToasts = toasts;
  if (toasts.length === 0) return Toast.hide();
  const visibleToasts = [
    ...toasts.filter(({ action }) => !action).slice(-MAX_VISIBLE_MESSAGE_COUNT),
    ...toasts.filter(({ action }) => action).slice(-1),
  ];
  Toast.show({
    props: { toasts: visibleToasts },
    visibilityTime: Math.max(...visibleToasts.map(getDurationMs)),
    onHide: () => (activeToasts = []),
  });
}

/**
 * Shows `message` beside the previous one instead of replacing it. Toasts with an action form a
 * stack: running the latest action reveals the one before it.
 */
export function showToast(message: string, action?: ToastAction): void {
  const otherToasts = activeToasts.filter((toast) => toast.action || toast.message !== message);
  setActiveToasts([...otherToasts, { message, action }]);
  AccessibilityInfo.announceForAccessibility(message);
}

export function runToastAction(toast: ToastContent): void {
  setActiveToasts(activeToasts.filter((other) => other.action && other !== toast));
  toast.action?.onPress();
}

export function hideToast(): void {
  setActiveToasts([]);
}
