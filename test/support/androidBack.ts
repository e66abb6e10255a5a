import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter, Modal, Platform } from 'react-native';

import { advanceTime } from './renderApp';

export const describeOnAndroid = Platform.OS === 'android' ? describe : describe.skip;

/** Presses the back button. As on Android, an open dialog receives it instead of the activity. */
export async function pressAndroidBack() {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  const dialog = screen.UNSAFE_queryAllByType(Modal).at(-1);
  if (dialog) fireEvent(dialog, 'requestClose');
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
  const hasExitedApp = exitApp.mock.calls.length > 0;
  exitApp.mockRestore();
  return { hasExitedApp };
}
