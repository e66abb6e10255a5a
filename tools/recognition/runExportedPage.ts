import fs from 'node:fs';
import { pathToFileURL } from 'node:url';

import { chromium, type Page } from '@playwright/test';

import type { RecognitionEvent } from '../../src/device/recognition/engine/messages';
import type { RecognitionPageProps } from '../../src/device/recognition/RecognitionPage';
import { superviseRecognition } from '../../src/device/recognition/superviseRecognition';
import { getWebViewLibrary } from '../../src/device/recognition/webViewLibrary';
import { getLaunchOptions } from '../browser/chromium';

type NativeActions = Omit<RecognitionPageProps, 'dom'>;

/** A message from a DOM component to the app, as defined in `expo/src/dom/marshal.tsx`. */
interface BridgeMessage {
  readonly type: string;
  readonly data: { uid: string; actionId: keyof NativeActions; args: [RecognitionEvent] };
}

/**
 * Whether the platform's web view defines `injectedObjectJson` only after the page has loaded.
 * react-native-webview does so on Android, in `RNCWebViewClient.onPageFinished`. Expo's web view
 * uses `addJavascriptInterface` there, and on iOS both use a user script at document start.
 */
function injectsPropsAfterLoad(platform: string): boolean {
  return platform === 'android' && getWebViewLibrary(platform) === 'react-native-webview';
}

/** Whether the platform's web view sets `allowFileAccessFromFileURLs`. Expo's does not on iOS. */
function allowsFileAccess(platform: string): boolean {
  return platform === 'android' || getWebViewLibrary(platform) === 'react-native-webview';
}

/** Implements the app's side of Expo's bridge, in the order in which the platform sets it up. */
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
  const messagingScript = `
    window.ReactNativeWebView = {
      async postMessage(json) {
        const detail = await postToApp(json);
        if (detail) dispatchEvent(new CustomEvent('$$dom_event', { detail }));
      },
    };
  `;
  const propsScript = `
    window.ReactNativeWebView.injectedObjectJson = () => ${JSON.stringify(injectedJson)};
  `;
  if (injectsPropsAfterLoad(platform)) {
    await page.addInitScript(messagingScript);
    page.once('load', () => void page.addScriptTag({ content: propsScript }).catch(console.error));
  } else {
    await page.addInitScript(messagingScript + propsScript);
  }
}

/** Opens an exported `RecognitionPage` from `file://` in an offline Chromium, to read a JPEG. */
export async function runExportedPage(pageFile: string, platform: string, photoFile: string) {
  const { args = [], ...launchOptions } = getLaunchOptions();
  const browser = await chromium.launch({
    ...launchOptions,
    args: allowsFileAccess(platform) ? [...args, '--allow-file-access-from-files'] : args,
  });
  try {
    const page = await browser.newPage({ offline: true });
    const requestUrls: string[] = [];
    page.context().on('request', (request) => {
      if (!/^(blob|data):/.test(request.url())) requestUrls.push(request.url());
    });
    const photoUri = `data:image/jpeg;base64,${fs.readFileSync(photoFile, 'base64')}`;
    const lines = await superviseRecognition(
      async (onEvent) => {
        page.on('pageerror', ({ message }) => onEvent({ type: 'error', message }));
        await installBridge(page, platform, {
          getInput: () => Promise.resolve({ photoUri }),
          onEvent,
        });
        await page.goto(pathToFileURL(pageFile).href);
      },
      { onProgress: () => undefined, signal: new AbortController().signal },
    );
    return { lines, requestUrls };
  } finally {
    await browser.close();
  }
}
