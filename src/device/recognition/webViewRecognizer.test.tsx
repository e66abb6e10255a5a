import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createWebViewRecognizer } from './webViewRecognizer';

jest.mock('./RecognitionPage', () => ({ __esModule: true, default: 'RecognitionPage' }));

const PHOTO = { uri: 'data:image/jpeg;base64,AAAA' };
const listPages = () => screen.UNSAFE_queryAllByType('RecognitionPage');

function renderHost() {
  const recognizer = createWebViewRecognizer();
  render(<recognizer.Host />);
  return recognizer;
}

/** Starts a recognition, passes the page's props to `drivePage`, and returns how it settled. */
async function runRecognition(drivePage) {
  const recognizer = renderHost();
  const controller = new AbortController();
  let outcome;
  await act(async () => {
    const options = { direction: 'vertical', onProgress: jest.fn(), signal: controller.signal };
    outcome = recognizer.recognizeText(PHOTO, options).catch((error) => error.message);
  });
  await act(async () => {
    await drivePage(listPages()[0].props, controller);
    await outcome;
  });
  return outcome;
}

test('mounts no web view until there is a photo', () => {
  renderHost();
  expect(listPages()).toEqual([]);
});

test("passes the input to the page and returns the page's result", async () => {
  const lines = await runRecognition(async ({ getInput, onEvent }) =>
    onEvent({ type: 'result', lines: [await getInput()] }),
  );
  expect(lines).toEqual([{ photoUri: PHOTO.uri, direction: 'vertical' }]);
});

test("uses Expo's web view on Android only", async () => {
  await runRecognition(({ dom }, controller) => {
    expect(dom.useExpoDOMWebView).toBe({ ios: false, android: true }[Platform.OS]);
    controller.abort();
  });
});

test.each([
  ['a result', ({ onEvent }) => onEvent({ type: 'result', lines: [] })],
  ['an abort', (_, controller) => controller.abort()],
])('unmounts the web view after %s', async (_, drivePage) => {
  await runRecognition(drivePage);
  expect(listPages()).toEqual([]);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'rejects on %s',
  async (handlerName) => {
    expect(await runRecognition(({ dom }) => dom[handlerName]())).toMatch('process terminated');
  },
);
