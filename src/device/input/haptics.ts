import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '../../services/haptics';

/** The Android effects follow the system's touch feedback setting and need no permission. */
function playEffect(iosStyle: ImpactFeedbackStyle, androidEffect: AndroidHaptics): void {
  if (Platform.OS === 'android') void performAndroidHapticsAsync(androidEffect);
  else void impactAsync(iosStyle);
}

export const haptics: Haptics = {
  signalKeyPress: () => playEffect(ImpactFeedbackStyle.Light, AndroidHaptics.Keyboard_Tap),
  signalKeyError: () => playEffect(ImpactFeedbackStyle.Rigid, AndroidHaptics.Long_Press),
};
