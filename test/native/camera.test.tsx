import { screen } from '@testing-library/react-native';
import { Linking, NativeModules, Platform } from 'react-native';

import { pressButton, pressControl, renderAppForLearner } from '../support/renderApp';
import { installPermissionsModule } from './fakeModules/permissions';

const permissionsModule = installPermissionsModule();
const launchCamera = jest.fn();
NativeModules.ImagePicker = { launchCamera };
const { photoPicker } = jest.requireActual('../../src/device/photos/photoPicker');

const EXPLANATION = /needs access to the camera/;

async function takePhoto({ permission, response = { didCancel: true } }) {
  permissionsModule.request.mockReset().mockResolvedValue(permission);
  launchCamera.mockReset().mockImplementation((_options, respond) => respond(response));
  await renderAppForLearner({ url: '/add-item', services: { photoPicker } });
  await pressControl('radio', 'Photo');
  await pressButton('Take a photo');
}

if (Platform.OS === 'ios') {
  test('a denied camera is explained, and does not open', async () => {
    await takePhoto({ permission: 'blocked' });
    expect(screen.getByText(EXPLANATION)).toBeOnTheScreen();
    expect(launchCamera).not.toHaveBeenCalled();
  });

  test('the explanation links to the system settings', async () => {
    await takePhoto({ permission: 'blocked' });
    await pressButton('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the camera opens once it is allowed', async () => {
    await takePhoto({ permission: 'blocked' });
    permissionsModule.request.mockResolvedValue('granted');
    await pressButton('Take a photo');
    expect(launchCamera).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(EXPLANATION)).toBeNull();
  });
} else {
  test("the system's camera app opens without a permission", async () => {
    await takePhoto({ permission: 'blocked' });
    expect(launchCamera).toHaveBeenCalledTimes(1);
    expect(permissionsModule.request).not.toHaveBeenCalled();
  });

  test('a device without a camera suggests choosing a photo', async () => {
    await takePhoto({ response: { errorCode: 'camera_unavailable' } });
    expect(screen.getByText(/No camera is available/)).toBeOnTheScreen();
  });
}
