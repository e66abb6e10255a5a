import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

export interface LeaveRequest {
  readonly confirm: () => void;
  readonly cancel: () => void;
}

/**
 * While `isGuarded` is true, holds back every navigation away from the screen (a button, Android's
 * back button, the iOS swipe, the browser's back button) and returns it for the caller to confirm.
 */
export function useLeaveGuard(isGuarded: boolean): LeaveRequest | null {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isGuarded, ({ data }) => setPendingAction(data.action));

  useEffect(() => {
    if (Platform.OS !== 'web' || !isGuarded) return;
    const requestConfirmation = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [isGuarded]);

  if (!pendingAction) return null;
  return {
    confirm: () => navigation.dispatch(pendingAction),
    cancel() {
      setPendingAction(null);
      // The browser's back button arrives as RESET, after the address has already changed.
      if (Platform.OS === 'web' && pendingAction.type === 'RESET') window.history.forward();
    },
  };
}
