import { isRecognitionUrl } from '../../src/device/offline/serviceWorkerContract';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/ui/theme/tokens';
import {
  expect,
  expectPrompt,
  getButton,
  openAppForLearner,
  openStage,
  typeKeys,
} from './support/app';
import {
  activateUpdate,
  fetchText,
  installUpdate,
  test,
  waitForServiceWorker,
} from './support/offline';

test.use({ serviceWorkers: 'allow' });

async function installApp(page) {
  await openAppForLearner(page);
  await waitForServiceWorker(page);
}

test('Chromium finds the app installable', async ({ playwright, launchOptions, baseURL }) => {
  // The default context is incognito, where no app is installable.
  const context = await playwright.chromium.launchPersistentContext('', launchOptions);
  const page = await context.newPage();
  await page.goto(baseURL);
  const devtools = await context.newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  await context.close();
  expect(installabilityErrors).toEqual([]);
});

for (const [colorScheme, colors] of Object.entries({ light: LIGHT_COLORS, dark: DARK_COLORS })) {
  test(`the page has the ${colorScheme} background before the app starts`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.route('**/*.js', (route) => route.abort());
    await page.goto('/');
    const channels = Buffer.from(colors.background.slice(1), 'hex').join(', ');
    await expect(page.locator('body')).toHaveCSS('background-color', `rgb(${channels})`);
  });
}

test('registration waits for a pause in typing', async ({ page }) => {
  await page.clock.install();
  await page.addInitScript(() => {
    window.typingInterval = setInterval(() => dispatchEvent(new KeyboardEvent('keydown')), 100);
    window.registrationCount = 0;
    navigator.serviceWorker.register = () => new Promise(() => window.registrationCount++);
  });
  const countRegistrations = async () => {
    await page.clock.runFor(4000);
    return page.evaluate(() => window.registrationCount);
  };
  await openStage(page, 1);
  expect(await countRegistrations()).toBe(0);

  await page.evaluate(() => clearInterval(window.typingInterval));
  expect(await countRegistrations()).toBe(1);
});

test.describe('offline after one visit', () => {
  test.beforeEach(async ({ page, deployment }) => {
    await installApp(page);
    deployment.stopServer();
  });

  test('a deep link opens', async ({ page }) => {
    await page.goto('/settings');
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('a clip plays to its end', async ({ page }) => {
    await page.addInitScript(() => {
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () {
        this.addEventListener('ended', () => (window.playedSeconds = this.currentTime));
        return play.call(this);
      };
    });
    await page.reload();
    await page.getByTestId('stage-1').click();
    await getButton(page, 'Play sound').click();
    await expect.poll(() => page.evaluate(() => window.playedSeconds)).toBeGreaterThan(0);
  });

  test('a Range request for a clip gets partial content', async ({ page, deployment }) => {
    const clipUrl = deployment.listUrls().find((url) => url.endsWith('.mp3'));
    const result = await page.evaluate(async (url) => {
      const response = await fetch(url, { headers: { Range: 'bytes=0-1' } });
      return { status: response.status, byteCount: (await response.blob()).size };
    }, clipUrl);
    expect(result).toEqual({ status: 206, byteCount: 2 });
  });

  test.describe(() => {
    test.use({ deployedFiles: 'all' });

    test('every chunk and asset outside the recognition engine loads', async ({
      page,
      deployment,
    }) => {
      const urls = deployment
        .listUrls()
        .filter((url) => url !== '/sw.js' && !isRecognitionUrl(url));
      const sizes = await page.evaluate(
        (urls) => Promise.all(urls.map(async (url) => (await (await fetch(url)).blob()).size)),
        urls,
      );
      expect(sizes).toEqual(urls.map((url) => deployment.readFile(url).length));
    });
  });

  test('a navigation to the API is not answered with the app', async ({ page }) => {
    await expect(page.goto('/v1/translate')).rejects.toThrow('ERR_CONNECTION_REFUSED');
  });
});

test('an API response is not cached', async ({ page, deployment }) => {
  await installApp(page);
  expect(await fetchText(page, '/v1/translate')).not.toBeNull();
  deployment.stopServer();
  expect(await fetchText(page, '/v1/translate')).toBeNull();
});

test.describe('an update', () => {
  const OLD_CHUNK_URL = '/_expo/static/js/web/old-chunk.js';
  const NEW_CHUNK_URL = '/_expo/static/js/web/new-chunk.js';
  const NEW_VERSION = { '/index.html': '<title>New version</title>', [NEW_CHUNK_URL]: 'new' };

  test.beforeEach(async ({ page, deployment }) => {
    await deployment.publishFiles({ [OLD_CHUNK_URL]: 'old' });
    await installApp(page);
    deployment.removeFile(OLD_CHUNK_URL);
    await deployment.publishFiles(NEW_VERSION);
  });

  test('waits while a session continues', async ({ page }) => {
    await page.getByTestId('stage-1').click();
    await expectPrompt(page, 'ㄅ');
    await typeKeys(page, 'ㄅ');
    await installUpdate(page);
    await typeKeys(page, 'ㄆ');
    await expectPrompt(page, 'ㄇ');
    const state = await page.evaluate(
      async () => (await navigator.serviceWorker.ready).waiting?.state,
    );
    expect(state).toBe('installed');
  });

  test('leaves an open tab the files of its own version', async ({ page }) => {
    await installUpdate(page);
    expect(await fetchText(page, OLD_CHUNK_URL)).toBe('old');
  });

  test('takes effect after the app is closed', async ({ page }) => {
    await activateUpdate(page);
    await expect(page).toHaveTitle('New version');
  });

  test('is discarded if the host answers one of its files with HTML', async ({
    page,
    deployment,
  }) => {
    deployment.removeFile(NEW_CHUNK_URL);
    expect(await installUpdate(page)).toBe('redundant');
  });
});

test.describe('the recognition engine', () => {
  const SCRIPT_URL = '/assets/generated/recognition/test-script.bin';
  const MODEL_URL = '/assets/generated/recognition/test-model.bin';

  function waitUntilCached(page, url) {
    const isCached = () => page.evaluate(async (url) => Boolean(await caches.match(url)), url);
    return expect.poll(isCached).toBe(true);
  }

  test.beforeEach(async ({ deployment }) => {
    await deployment.publishFiles({ [SCRIPT_URL]: 'script', [MODEL_URL]: 'model' });
  });

  test('is not precached', async ({ page, deployment }) => {
    await installApp(page);
    deployment.stopServer();
    expect(await fetchText(page, MODEL_URL)).toBeNull();
  });

  test('is cached in full when one of its files loads', async ({ page, deployment }) => {
    await installApp(page);
    await fetchText(page, SCRIPT_URL);
    await waitUntilCached(page, MODEL_URL);
    deployment.stopServer();
    expect(await fetchText(page, MODEL_URL)).toBe('model');
  });

  test('is cached when it loads before the service worker installs', async ({
    page,
    deployment,
  }) => {
    await page.addInitScript((url) => fetch(url).then((response) => response.text()), MODEL_URL);
    await installApp(page);
    await waitUntilCached(page, MODEL_URL);
    deployment.stopServer();
    expect(await fetchText(page, MODEL_URL)).toBe('model');
  });

  test('is replaced by an update once it has been used', async ({ page, deployment }) => {
    const newModelUrl = '/assets/generated/recognition/test-model-2.bin';
    await installApp(page);
    await fetchText(page, MODEL_URL);
    await waitUntilCached(page, MODEL_URL);
    deployment.removeFile(MODEL_URL);
    await deployment.publishFiles({ [newModelUrl]: 'new model' });
    await activateUpdate(page);
    deployment.stopServer();
    expect(await fetchText(page, newModelUrl)).toBe('new model');
    expect(await fetchText(page, MODEL_URL)).toBeNull();
  });
});
