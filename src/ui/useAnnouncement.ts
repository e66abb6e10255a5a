import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** The browser's counterpart of `useAnnouncement`. On Android, both together would speak twice. */
export const LIVE_REGION_PROPS = Platform.select({ web: { 'aria-live': 'polite' } as const });

/** Has a phone's screen reader speak each new `message`. Browsers need a live region instead. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
