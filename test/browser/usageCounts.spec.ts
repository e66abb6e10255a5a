import { expect, openAppForLearner, playFirstStage, test } from './support/app';

const APP_FILE_PATH = /^\/($|assets\/|_expo\/|icons\/|favicon|manifest)/;

/** Plays a session, opens the app the next day, and returns every request that is not for an app file. */
async function collectRequests(page, analyticsOn) {
  await page.clock.setFixedTime(Date.now() - 24 * 60 * 60 * 1000);
  await openAppForLearner(page, { settings: { analyticsOn } });
  const requests = [];
  page.context().on('request', (request) => requests.push(request));

  await playFirstStage(page);
  await page.clock.setFixedTime(Date.now());
  await page.reload();
  await playFirstStage(page);
  return requests.filter(
    (request) => request.method() !== 'GET' || !APP_FILE_PATH.test(new URL(request.url()).pathname),
  );
}

test('acceptance check 11: with usage counts off, a session sends no request', async ({ page }) => {
  expect(await collectRequests(page, false)).toEqual([]);
});

test("with usage counts on, the server accepts yesterday's counts", async ({ page }) => {
  const requests = await collectRequests(page, true);
  expect(requests.map((request) => request.postDataJSON())).toEqual([
    { date: expect.any(String), counts: { app_opened: 1, stage_session_finished: 1 } },
  ]);
  expect((await requests[0].response()).status()).toBe(204);
});
