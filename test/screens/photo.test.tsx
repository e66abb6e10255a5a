import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { layOutLines } from '../../dev/fakes/fixedTextRecognizer';
import { advanceTime, pressButton, pressControl, renderAppForLearner } from '../support/renderApp';

/** The photo is square, and is shown at this size. In points. */
const VIEW_SIZE = 240;
const FIRST_LINE_POINT = { x: 30, y: 30 };

function createPhoto(size) {
  return {
    ...size,
    transformPhoto: jest.fn(async (crop) => createPhoto(crop.size)),
    encodeImage: async () => ({ ...size, uri: 'data:,' }),
    releasePixels: jest.fn(),
  };
}

function createRecognizer(texts, doubtfulTexts = []) {
  return jest.fn(async (image) =>
    layOutLines([...texts, ...doubtfulTexts], image).map((line) => ({
      ...line,
      isDoubtful: doubtfulTexts.includes(line.text),
    })),
  );
}

async function pickPhoto(pickResult, recognizeText) {
  const app = await renderAppForLearner({
    url: '/add-item',
    services: { textRecognizer: { recognizeText } },
  });
  app.services.photoPicker.pickPhoto.mockResolvedValue(pickResult);
  await pressControl('radio', 'Photo');
  await pressButton('Take a photo');
  await advanceTime();
  return app;
}

async function takePhoto(
  recognizeText = createRecognizer(['牛肉麵'], ['滷內飯']),
  size = { width: 4000, height: 4000 },
) {
  const photo = createPhoto(size);
  const app = await pickPhoto({ status: 'picked', photo }, recognizeText);
  const readSavedTexts = async () =>
    (await app.readStores()).words.items.map(({ hanzi }) => hanzi).sort();
  return { photo, recognizeText, readSavedTexts };
}

async function touchPhoto(start, end = start) {
  const layout = { width: VIEW_SIZE, height: VIEW_SIZE };
  fireEvent(screen.getByTestId('photo-space'), 'layout', { nativeEvent: { layout } });
  const createEvent = ({ x, y }) => ({
    nativeEvent: { locationX: x, locationY: y, pageX: x + 16, pageY: y + 80 },
  });
  fireEvent(screen.getByTestId('photo'), 'responderGrant', createEvent(start));
  fireEvent(screen.getByTestId('photo'), 'responderRelease', createEvent(end));
  await advanceTime();
}

const dragBox = () => touchPhoto({ x: 180, y: 120 }, { x: 120, y: 60 });

describe('a page that reads well', () => {
  test('is saved whole with one more tap', async () => {
    const texts = ['3天後見', '我想去唱KTV', '這杯咖啡只要50元'];
    const { readSavedTexts } = await takePhoto(createRecognizer(texts));
    await pressButton('Save 3 items');
    expect(await readSavedTexts()).toEqual(texts);
  });

  test("shows each line's part of the photo", async () => {
    await takePhoto(createRecognizer(['牛肉麵', '滷肉飯']));
    expect(screen.getAllByLabelText('This line in the photo')).toHaveLength(2);
  });

  test('omits a line that is tapped on the photo above the review', async () => {
    const { readSavedTexts } = await takePhoto(createRecognizer(['牛肉麵', '滷肉飯']));
    await touchPhoto(FIRST_LINE_POINT);
    await pressButton('Save 1 item');
    expect(await readSavedTexts()).toEqual(['滷肉飯']);
  });

  test('can still be cropped', async () => {
    await takePhoto(createRecognizer(['牛肉麵']));
    await pressButton('Crop or turn the photo');
    expect(screen.getByRole('heading', { name: 'Choose the text' })).toBeOnTheScreen();
  });
});

describe('the photo screen', () => {
  test('leaves a doubtful line unchecked', async () => {
    await takePhoto();
    expect(screen.getByRole('checkbox', { name: '滷內飯' })).not.toBeChecked();
  });

  test('saves the lines that the learner leaves checked', async () => {
    const { readSavedTexts } = await takePhoto();
    await touchPhoto(FIRST_LINE_POINT);
    await pressControl('checkbox', '滷內飯');
    await pressButton('Review 1 line');
    await pressButton('Save 1 item');
    expect(await readSavedTexts()).toEqual(['滷內飯']);
  });

  test('cuts a dragged box from the full-resolution photo', async () => {
    const { photo } = await takePhoto();
    await dragBox();
    expect(photo.transformPhoto.mock.lastCall[0]).toEqual({
      box: { left: 2000, top: 1000, right: 3000, bottom: 2000 },
      size: { width: 1000, height: 1000 },
    });
  });

  test('returns from a box to the whole photo on Back', async () => {
    const { photo } = await takePhoto();
    await dragBox();
    await pressButton('Back');
    expect(photo.transformPhoto.mock.lastCall[0].box).toMatchObject({ left: 0, right: 4000 });
  });

  test('turns the photo', async () => {
    const { photo } = await takePhoto();
    await pressButton('Turn the photo');
    expect(photo.transformPhoto).toHaveBeenLastCalledWith(expect.anything(), 1);
  });

  test('reads the text downward on request', async () => {
    const { recognizeText } = await takePhoto();
    await pressControl('checkbox', 'Text runs down');
    expect(recognizeText.mock.lastCall[1].direction).toBe('vertical');
  });

  test('ignores the result of a superseded reading', async () => {
    let finishFirstReading;
    const recognizeText = createRecognizer(['牛肉麵']).mockReturnValueOnce(
      new Promise((resolve) => (finishFirstReading = resolve)),
    );
    await takePhoto(recognizeText);
    await dragBox();
    await act(async () => finishFirstReading([]));
    expect(screen.getByRole('checkbox', { name: '牛肉麵' })).toBeChecked();
  });

  test('aborts the recognition when it is cancelled', async () => {
    const { recognizeText } = await takePhoto(jest.fn(() => new Promise(() => {})));
    await pressButton('Cancel');
    expect(recognizeText.mock.lastCall[1].signal.aborted).toBe(true);
  });

  test('releases the photo when it is left', async () => {
    const { photo } = await takePhoto();
    await pressButton('Back');
    expect(photo.releasePixels).toHaveBeenCalledTimes(1);
  });
});

test('links to the system settings after a denied permission', async () => {
  await pickPhoto({ status: 'permissionDenied' });
  await pressButton('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

describe('"No text found."', () => {
  function expectAdvice(advice) {
    expect(screen.getByText('No text found.')).toBeOnTheScreen();
    expect(screen.getByText(advice)).toBeOnTheScreen();
  }

  test('suggests a box for a photo without text', async () => {
    await takePhoto(createRecognizer([]));
    expectAdvice(/Drag a box around the Chinese/);
  });

  test('names the length of a long screenshot', async () => {
    await takePhoto(createRecognizer([]), { width: 1080, height: 12_000 });
    expectAdvice(/very long/);
  });

  test('names a file that cannot be decoded', async () => {
    await pickPhoto({ status: 'undecodable' });
    expectAdvice(/damaged.*HEIC/);
  });

  test('names a failure of the engine', async () => {
    await takePhoto(jest.fn().mockRejectedValue(new Error('Status 404')));
    expectAdvice(/text reader couldn’t load/);
  });

  test('can be retried after a failure of the engine', async () => {
    await takePhoto(createRecognizer(['牛肉麵']).mockRejectedValueOnce(new Error('Status 404')));
    await pressButton('Try again');
    expect(screen.getByRole('checkbox', { name: '牛肉麵' })).toBeChecked();
  });
});
