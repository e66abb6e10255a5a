import { expect, test as appTest } from './app';
import { createDeployment } from './deployment';

const INSTALL_TIMEOUT_MS = 90_000;

/** Clips, dictionaries and fallback fonts take most of the installation time. */
function isNeededForFirstItem(fileName) {
  if (fileName.endsWith('.mp3')) return fileName.startsWith('symbol-b.');
  return !fileName.endsWith('.bin') && !fileName.startsWith('han-');
}

const FILE_FILTERS = {
  all: () => true,
  withoutClips: (fileName) => !fileName.endsWith('.mp3'),
  firstItem: isNeededForFirstItem,
};

/** Gives each test its own server. Stopping it disconnects the service worker as well as the page. */
export const test = appTest.extend({
  deployedFiles: ['firstItem', { option: true }],
  deployment: async ({ deployedFiles }, runTest) => {
    const deployment = await createDeployment(FILE_FILTERS[deployedFiles]);
    // The built service worker lists the omitted files, so it is rebuilt.
    if (deployedFiles !== 'all') await deployment.publishFiles({});
    await runTest(deployment);
    deployment.dispose();
  },
  baseURL: ({ deployment }, runTest) => runTest(deployment.origin),
});

export async function waitForServiceWorker(page) {
  await page.waitForFunction(
    () => navigator.serviceWorker.controller?.state === 'activated',
    null,
    {
      timeout: INSTALL_TIMEOUT_MS,
    },
  );
}

/** Checks for an update, and returns the new worker's state when its installation ends. */
export function installUpdate(page) {
  return page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing ?? registration.waiting;
    if (worker.state === 'installing') {
      await new Promise((resolve) => worker.addEventListener('statechange', resolve));
    }
    return worker.state;
  });
}

/** Installs the update, leaves the app until the update activates, and opens the app again. */
export async function activateUpdate(page) {
  const workerPromise = page.context().waitForEvent('serviceworker');
  await installUpdate(page);
  const worker = await workerPromise;
  await page.goto('about:blank');
  await expect.poll(() => worker.evaluate(() => self.serviceWorker.state)).toBe('activated');
  await page.goto('/');
}

/** Returns the body that the page receives from `url`, or null after a network error. */
export function fetchText(page, url) {
  return page.evaluate(
    (url) =>
      fetch(url).then(
        (response) => response.text(),
        () => null,
      ),
    url,
  );
}
