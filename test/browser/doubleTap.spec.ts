import { createRoundSession } from '../support/sessions';
import { expect, getButton, openAppForLearner, test } from './support/app';

const TAP_INTERVAL_MS = 150;

test.use({ hasTouch: true });

async function tapTwice(page, locator) {
  const box = await locator.boundingBox();
  const point = [box.x + box.width / 2, box.y + box.height / 2];
  await page.touchscreen.tap(...point);
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await page.touchscreen.tap(...point);
}

test('a double tap on Drill types no key', async ({ page }) => {
  const session = createRoundSession(1, 0, { substitutions: { ㄛ: 'ㄜ' } });
  await openAppForLearner(page, {
    url: '/mistakes',
    seed: ({ sessions }) => sessions.saveSession(session),
  });
  await tapTwice(page, getButton(page, 'Drill'));
  await expect(page.getByTestId('prompt')).toBeVisible();
  await expect(page.getByRole('button', { name: /next key/ })).toHaveCount(0);
});

test('a double tap on Next skips no panel of the intro', async ({ page }) => {
  await page.goto('/');
  await tapTwice(page, page.getByTestId('intro-next'));
  await expect(page.getByRole('heading', { name: 'One keyboard' })).toBeVisible();
});
