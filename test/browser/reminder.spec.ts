import { expect, openAppForLearner, test } from './support/app';

test.use({ timezoneId: 'Asia/Taipei', permissions: ['notifications'] });

/** Turns the reminder on at 19:55, and records the local time of each notification. */
test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2027-01-08T19:55:00+08:00' });
  await page.addInitScript(() => {
    window.deliveryTimes = [];
    window.Notification = class extends Notification {
      constructor(...parameters) {
        super(...parameters);
        window.deliveryTimes.push(new Date().toTimeString().slice(0, 5));
      }
    };
  });
  await openAppForLearner(page, { url: '/settings' });
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect(page.getByLabel('Reminder time')).toHaveValue('20:00');
});

async function runClockFor20Minutes(page) {
  // Permission requests settle in order and outside the page's clock, so this one follows the app's.
  await page.evaluate(() => Notification.requestPermission());
  for (let minute = 0; minute < 20; minute++) {
    await page.clock.runFor('01:00');
    // Delivery starts with this same lookup, so it has finished once this one has.
    await page.evaluate(() => navigator.serviceWorker.getRegistration());
  }
  return page.evaluate(() => window.deliveryTimes);
}

test('acceptance check 10: the reminder delivers one notification at 20:00', async ({ page }) => {
  expect(await runClockFor20Minutes(page)).toEqual(['20:00']);
});

test('a changed time replaces the old one', async ({ page }) => {
  await page.getByLabel('Reminder time').fill('20:10');
  expect(await runClockFor20Minutes(page)).toEqual(['20:10']);
});
