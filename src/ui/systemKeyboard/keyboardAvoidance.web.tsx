// A browser pans the page to the focused field itself, so plain views are enough.

export { Fragment as SystemKeyboardProvider } from 'react';
export { ScrollView as FormScrollView, View as KeyboardSafeView } from 'react-native';

/** A browser's on-screen keyboard takes no space from the page's layout. */
export function useSystemKeyboardHeight(): number {
  return 0;
}
