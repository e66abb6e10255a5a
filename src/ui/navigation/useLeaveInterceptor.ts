import { useIsFocused, usePathname } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';

import { interceptBrowserBack } from './browserBackInterceptor';
import { navigateBack } from './navigateBack';

/** Turns the browser's back button into an in-app back action, and asks before the tab closes. */
function useBrowserGuard(isEnabled: boolean): void {
  const isFocused = useIsFocused();
  const pathname = usePathname();

  useLayoutEffect(() => {
    if (isEnabled && isFocused) return interceptBrowserBack({ pathname, onBack: navigateBack });
  }, [isEnabled, isFocused, pathname]);

  useLayoutEffect(() => {
    if (!isEnabled) return;
    const requestConfirmation = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [isEnabled]);
}

/**
 * While `isEnabled` is true, cancels every navigation away from the screen (a button, Android's
 * back button, the iOS swipe, the browser's back button) and passes it to `onLeave`.
 */
export function useLeaveInterceptor(
  isEnabled: boolean,
  onLeave: (action: NavigationAction) => void,
): void {
  usePreventRemove(isEnabled, ({ data }) => onLeave(data.action));
  useBrowserGuard(isEnabled && Platform.OS === 'web');
}
