import { useNavigation } from 'expo-router';
import type { NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useLeaveInterceptor } from './useLeaveInterceptor';

export interface LeaveRequest {
  readonly confirm: () => void;
  readonly cancel: () => void;
}

/** While `isGuarded` is true, returns each attempt to leave the screen for the caller to confirm. */
export function useLeaveGuard(isGuarded: boolean): LeaveRequest | null {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  useLeaveInterceptor(isGuarded, setPendingAction);

  if (!pendingAction) return null;
  return {
    confirm: () => navigation.dispatch(pendingAction),
    cancel: () => setPendingAction(null),
  };
}
