import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DISABLED_STYLE, PRESSED_STYLE } from './theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  children: ReactNode;
  onPress: () => void;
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
  ...props
}: TouchableProps) {
  const needsSpaceKey = Platform.OS === 'web' && role !== 'button' && !props.disabled;
  return (
    <Pressable
      {...props}
      {...(needsSpaceKey && createSpaceKeyProps(onPress))}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, props.disabled && disabledStyle]}
    />
  );
}
