import { router } from 'expo-router';

/** A screen that was opened from a link has no history, so it goes back to the Library. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
