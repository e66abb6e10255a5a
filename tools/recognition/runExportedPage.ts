import fs from 'node:fs';
import { pathToFileURL } from 'node:url';

import { chromium, type Page } from '@playwright/test';

import type { RecognitionEvent } from '../../src/device/recognition/engine/messages';
import type { RecognitionPageProps } from '../../src/device/recognition/RecognitionPage';
import { superviseRecognition } from '../../src/device/recognition/superviseRecognition';
import { getLaunchOptions } from '../browser/chromium';

type NativeActions = Omit<RecognitionPageProps, 'dom'>;

/** A message from a DOM component to the app, as defined in `expo/src/dom/marshal.tsx`. */
interface BridgeMessage {
  readonly type: string;
  readonly data: { uid: string; actionId: keyof NativeActions; args: [RecognitionEvent] };
}

/** Implements the app's side of the bridge that Expo builds on react-native-webview. */
async function installBridge(page: Page, platform: string, actions: NativeActions): Promise<void> {
  await page.exposeFunction('postToApp', async (json: string) => {
    const { type, data } = JSON.parse(json) as BridgeMessage;
    if (type !== '$$native_action') return undefined;
    const result = await actions[data.actionId](...data.args);
    return { type: '$$native_action_result', data: { ...data, result } };
  });
  const injectedJson = JSON.stringify({
    EXPO_DOM_HOST_OS: platform,
    initialProps: { names: Object.keys(actions), props: {} },
  });
  await page.addInitScript(`
    window.ReactNativeWebView = {
      injectedObjectJson: () => ${JSON.stringify(injectedJson)},
      async postMessage(json) {
        const detail = await postToApp(json);
        if (detail) dispatchEvent(new CustomEvent('$$dom_event', { detail }));
      },
    };
  `);
}

/** Opens an exported `RecognitionPage` from `file://` in an offline Chromium, to read a JPEG. */
export async function runExportedPage(pageFile: string, platform: string, photoFile: string) {
  const { args = [], ...launchOptions } = getLaunchOptions();
  // The flag corresponds to the web view's `allowFileAccessFromFileURLs`, which Expo sets.
  const browser = await chromium.launch({
    ...launchOptions,
    args: [...args, '--allow-file-access-from-files'],
  });
  try {
    const page = await browser.newPage({ offline: true });
    const requestUrls: string[] = [];
    page.context().on('request', (request) => {
      if (!/^(blob|data):/.test(request.url())) requestUrls.push(request.url());
    });
    const photoUri = `data:image/jpeg;base64,${fs.readFileSync(photoFile, 'base64')}`;
    const passages = await superviseRecognition(
      async (onEvent) => {
        await installBridge(page, platform, {
          getPhotoUri: () => Promise.resolve(photoUri),
          onEvent,
        });
        await page.goto(pathToFileURL(pageFile).href);
      },
      { onProgress: () => undefined, signal: new AbortController().signal },
    );
    return { passages, requestUrls };
  } finally {
    await browser.close();
  }
}
