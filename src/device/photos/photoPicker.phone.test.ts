import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { openPhoto } from './openPhoto';
import { photoPicker } from './photoPicker';

jest.mock('./openPhoto', () => ({ openPhoto: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: { list: jest.fn() } } }));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const ASSET = {
  uri: 'file:///tmp/copy.jpg',
  originalPath: '/DCIM/original.jpg',
  type: 'image/png',
};
const PHOTO = { width: 4032, height: 3024 };
const ANDROID_COPIES = ['rn_image_picker_lib_temp_1.jpg', 'rn_image_picker_lib_temp_2.jpg'];

let deletedFiles;

beforeEach(() => {
  jest.resetAllMocks();
  deletedFiles = [];
  const createFile = (name) => ({ name, delete: () => deletedFiles.push(name) });
  File.mockImplementation(createFile);
  Paths.cache.list.mockReturnValue([...ANDROID_COPIES, 'backup.json'].map(createFile));
  openPhoto.mockResolvedValue(PHOTO);
  request.mockResolvedValue('granted');
  launchCamera.mockResolvedValue({ assets: [ASSET] });
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] });
});

test.each(['camera', 'library'])('opens a photo from the %s', async (source) => {
  expect(await photoPicker.pickPhoto(source)).toEqual({ status: 'picked', photo: PHOTO });
  expect(openPhoto).toHaveBeenCalledWith(ASSET.uri, ASSET.type);
});

test('does not have the picker reduce the photo', async () => {
  await photoPicker.pickPhoto('library');
  expect(launchImageLibrary.mock.lastCall[0]).not.toHaveProperty('maxWidth');
});

test('reports a file that cannot be decoded', async () => {
  openPhoto.mockRejectedValue(new Error('Loading bitmap failed'));
  expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'undecodable' });
});

test("deletes the picker's copies and no other file", async () => {
  await photoPicker.pickPhoto('library');
  expect(deletedFiles).toEqual({ ios: [ASSET.uri], android: ANDROID_COPIES }[Platform.OS]);
});

test('requests a permission only for the iOS camera', async () => {
  await photoPicker.pickPhoto('library');
  await photoPicker.pickPhoto('camera');
  expect(request.mock.calls).toEqual(
    { ios: [['ios.permission.CAMERA']], android: [] }[Platform.OS],
  );
});

test.each([
  ['blocked', 'permissionDenied'],
  ['unavailable', 'cameraUnavailable'],
])('reports the iOS camera permission "%s" as %s', async (permissionStatus, iosStatus) => {
  request.mockResolvedValue(permissionStatus);
  const { status } = await photoPicker.pickPhoto('camera');
  expect(status).toBe({ ios: iosStatus, android: 'picked' }[Platform.OS]);
});

test.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' }, 'permissionDenied'],
  [{ errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
  [{ errorCode: 'others' }, 'failed'],
  [{ assets: [] }, 'failed'],
])('reports the response %j as %s', async (response, status) => {
  launchCamera.mockResolvedValue(response);
  expect(await photoPicker.pickPhoto('camera')).toEqual({ status });
});

test('reports a rejection from the picker as failed', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  launchImageLibrary.mockRejectedValue(new Error('No activity'));
  expect(await photoPicker.pickPhoto('library')).toEqual({ status: 'failed' });
});
