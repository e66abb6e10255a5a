import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  performAndroidHapticsAsync: jest.fn(),
}));

test("a key press plays the platform's light effect", () => {
  haptics.signalKeyPress();
  const calls = { ios: impactAsync.mock.calls, android: performAndroidHapticsAsync.mock.calls };
  const expectedCalls = {
    ios: { ios: [['light']], android: [] },
    android: { ios: [], android: [['keyboard-tap']] },
  };
  expect(calls).toEqual(expectedCalls[Platform.OS]);
});
