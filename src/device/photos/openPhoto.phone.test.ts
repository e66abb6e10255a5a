import { ImageManipulator } from 'expo-image-manipulator';

import { openPhoto } from './openPhoto';
import { deleteTemporaryFile } from './temporaryFiles';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('./temporaryFiles', () => ({ deleteTemporaryFile: jest.fn() }));

const SAVED_IMAGE = { uri: 'file:///cache/saved', base64: 'AAAA', width: 40, height: 30 };

let operations;

beforeEach(() => {
  operations = [];
  const context = {
    renderAsync: async () => ({ saveAsync: async () => SAVED_IMAGE }),
    release: jest.fn(),
  };
  for (const name of ['crop', 'resize', 'rotate']) {
    context[name] = (argument) => {
      operations.push([name, argument]);
      return context;
    };
  }
  ImageManipulator.manipulate.mockReturnValue(context);
});

test('crops before it reduces and turns', async () => {
  const photo = await openPhoto('file:///photo.jpg', 'image/jpeg');
  const size = { width: 40, height: 30 };
  await photo.transformPhoto({ box: { left: 10, top: 20, right: 90, bottom: 80 }, size }, 3);
  expect(operations).toEqual([
    ['crop', { originX: 10, originY: 20, width: 80, height: 60 }],
    ['resize', size],
    ['rotate', 270],
  ]);
});

test.each([
  ['image/png', 'data:image/png;base64,AAAA'],
  ['image/heic', 'data:image/jpeg;base64,AAAA'],
])('encodes %s as %s', async (mimeType, expectedUri) => {
  const photo = await openPhoto('file:///photo', mimeType);
  expect(await photo.encodeImage()).toEqual({ uri: expectedUri, width: 40, height: 30 });
});

test('deletes the file that encoding writes', async () => {
  await (await openPhoto('file:///photo.jpg', 'image/jpeg')).encodeImage();
  expect(deleteTemporaryFile).toHaveBeenCalledWith(SAVED_IMAGE.uri);
});
