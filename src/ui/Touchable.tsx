import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { getAccessibilityLanguage } from './accessibilityLanguage';
import { guardAgainstSecondTap } from './DoubleTapGuard';
import { DISABLED_STYLE, PRESSED_STYLE } from './theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  children: ReactNode;
  onPress: () => void;
  /** Lets a button take quick successive taps. Other roles always do. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  disabledStyle?: StyleProp<ViewStyle>;
}

/** react-native-web activates only buttons with Space; checkboxes and radios need it too. */
function createSpaceKeyProps(onPress: () => void) {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

/** The base of every control: a role, and feedback while pressed or disabled. */
export function Touchable({
  role = 'button',
  style,
  disabledStyle = DISABLED_STYLE,
  onPress,
  isRepeatable,
  accessibilityLanguage = getAccessibilityLanguage(),
  ...props
}: TouchableProps) {
  const needsSpaceKey = Platform.OS === 'web' && role !== 'button' && !props.disabled;

  function handlePress(event: GestureResponderEvent): void {
    if (role === 'button' && !isRepeatable) guardAgainstSecondTap(event);
    onPress();
  }

  return (
    <Pressable
      {...props}
      {...(needsSpaceKey && createSpaceKeyProps(onPress))}
      role={role}
      accessibilityLanguage={accessibilityLanguage}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, props.disabled && disabledStyle]}
    />
  );
}
