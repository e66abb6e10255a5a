import { useIsFocused, useNavigation, usePathname } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { interceptBrowserBack } from './browserBackInterceptor';
import { navigateBack } from './navigateBack';

export interface LeaveRequest {
  readonly confirm: () => void;
  readonly cancel: () => void;
}

/** Turns the browser's back button into an in-app back action, and asks before the tab closes. */
function useBrowserGuard(isGuarded: boolean): void {
  const isFocused = useIsFocused();
  const pathname = usePathname();

  useEffect(() => {
    if (isGuarded && isFocused) return interceptBrowserBack({ pathname, onBack: navigateBack });
  }, [isGuarded, isFocused, pathname]);

  useEffect(() => {
    if (!isGuarded) return;
    const requestConfirmation = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [isGuarded]);
}

/**
 * While `isGuarded` is true, holds back every navigation away from the screen (a button, Android's
 * back button, the iOS swipe, the browser's back button) and returns it for the caller to confirm.
 */
export function useLeaveGuard(isGuarded: boolean): LeaveRequest | null {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isGuarded, ({ data }) => setPendingAction(data.action));
  useBrowserGuard(isGuarded && Platform.OS === 'web');

  if (!pendingAction) return null;
  return {
    confirm: () => navigation.dispatch(pendingAction),
    cancel: () => setPendingAction(null),
  };
}
