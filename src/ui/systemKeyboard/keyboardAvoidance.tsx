import { type PropsWithChildren, use } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  useKeyboardState,
} from 'react-native-keyboard-controller';

import { FooterHeightContext } from './contexts';

// React Native's own keyboard events come from Android's main window only, so they miss dialogs.

/** The space kept under the caret, for the field's padding and a two-line error. */
const CARET_CLEARANCE = 56;

export function SystemKeyboardProvider({ children }: PropsWithChildren) {
  // Most launches never open the system keyboard.
  return <KeyboardProvider preload={false}>{children}</KeyboardProvider>;
}

/** Shrinks its content to the space above the system keyboard. It must start at the window's top. */
export function KeyboardSafeView(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}

/** Keeps the focused text field in view. A drag closes the system keyboard. */
export function FormScrollView(props: ScrollViewProps) {
  const footerHeight = use(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + CARET_CLEARANCE}
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}

/** Returns 0 while the system keyboard is hidden. */
export function useSystemKeyboardHeight(): number {
  return useKeyboardState((state) => (state.isVisible ? state.height : 0));
}
