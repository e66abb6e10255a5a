import axe from 'axe-core';

import { seedSampleSessions } from '../../dev/sampleData/sampleSessions';
import { seedSampleWords } from '../../dev/sampleData/sampleWords';
import { STAGES } from '../../src/core/course/course';
import {
  expect,
  getButton,
  openAppForLearner,
  openStage,
  test,
  typeItems,
  typeKeys,
} from './support/app';

async function seedSampleLearner(stores) {
  await seedSampleWords(stores);
  await seedSampleSessions(stores, 14);
}

async function expectNoSeriousViolation(page) {
  const violations = await page.evaluate(async () => (await window.axe.run()).violations);
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(findings, page.url()).toEqual([]);
}

/** Each tour starts at a URL and clicks the named controls. Every state is checked. */
const TOURS = [
  ['/intro', 'Next', 'Next'],
  ['/', /^Stage 6/, 'Food and drink', 'Close practice'],
  ['/', 'Listening', 'Practise my items'],
  ['/symbol-chart', 'Get the real Zhuyin keyboard'],
  ['/records', /mistakes$/],
  ['/settings', 'Daily reminder', 'Reset all progress', 'Cancel', 'About'],
  ['/words', 'Lesson 4', /^Select$/, 'Select all', /^Move$/],
  ['/words', 'Lesson 4', 'classroom', /^教, /, 'Type it'],
  ['/add-item', 'From my language', 'Paste', 'File', 'Photo'],
];

function getControl(page, name) {
  const [button, radio, toggle] = ['button', 'radio', 'switch'].map((role) =>
    page.getByRole(role, { name }),
  );
  return button.or(radio).or(toggle).last();
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`axe in ${colorScheme} mode`, () => {
    test.use({ colorScheme });
    test.beforeEach(({ page }) => page.addInitScript(axe.source));

    test('finds nothing serious on any screen or dialog', async ({ page }) => {
      await openAppForLearner(page, { seed: seedSampleLearner });
      for (const [url, ...controlNames] of TOURS) {
        await page.goto(url);
        await page.getByRole('button').first().waitFor();
        await expectNoSeriousViolation(page);
        for (const name of controlNames) {
          await getControl(page, name).click();
          await expectNoSeriousViolation(page);
        }
      }
    });

    test('finds nothing serious on the summary', async ({ page }) => {
      await openStage(page, 1);
      await typeKeys(page, 'ㄆ');
      await typeItems(page, STAGES[0].rounds[0].items);
      await page.getByTestId('summary').waitFor();
      await expectNoSeriousViolation(page);
    });

    test('finds nothing serious on the review list', async ({ page }) => {
      await openAppForLearner(page, { url: '/add-item' });
      await getControl(page, 'Paste').click();
      await page.getByLabel('Text or word list').fill('还钱\n還錢\n𱁬');
      await getButton(page, 'Continue').click();
      await expectNoSeriousViolation(page);
    });
  });
}

/** Presses Tab until the control has the focus, then presses `key`. */
async function activateByKeyboard(page, locator, key = 'Enter') {
  await locator.waitFor();
  for (let count = 0; count < 40; count++) {
    if (await locator.evaluate((element) => element === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(locator).toBeFocused();
  await page.keyboard.press(key);
}

test('a newcomer can finish the first stage by keyboard alone', async ({ page }) => {
  await page.goto('/');
  await activateByKeyboard(page, getButton(page, 'Next'));
  await activateByKeyboard(page, getButton(page, 'Next'));
  await activateByKeyboard(page, page.getByRole('radio', { name: /^Male/ }), 'Space');
  await expect(page.getByRole('radio', { name: /^Male/ })).toBeChecked();
  await activateByKeyboard(page, getButton(page, 'Start learning'));
  await activateByKeyboard(page, page.getByTestId('stage-1'));
  await typeItems(page, STAGES[0].rounds[0].items);
  await activateByKeyboard(page, getButton(page, 'Done'));
  await expect(page.getByTestId('stage-2')).toHaveAccessibleName(/available/);
});

test('Tab does not reach the controls of an inactive tab', async ({ page }) => {
  await openAppForLearner(page);
  await page.getByRole('tab', { name: 'Records' }).click();
  for (let count = 0; count < 12; count++) {
    await page.keyboard.press('Tab');
    await expect(page.getByTestId('stage-1')).not.toBeFocused();
  }
});

test('a dialog holds the focus', async ({ page }) => {
  await openStage(page, 1);
  await getButton(page, 'Close practice').click();
  for (let count = 0; count < 5; count++) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
});

test('a toast appears in a live region', async ({ page }) => {
  await openAppForLearner(page);
  await page.getByTestId('stage-2').click();
  await expect(page.getByRole('status')).toHaveText('Finish the previous stage first.');
});

for (const [reducedMotion, expectedCount] of [
  ['no-preference', 1],
  ['reduce', 0],
]) {
  test(`a wrong key starts ${expectedCount} animations with "${reducedMotion}"`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await openStage(page, 1);
    const animationCount = await page.evaluate(async () => {
      document.body.dispatchEvent(new KeyboardEvent('keydown', { code: 'KeyP' }));
      await new Promise(requestAnimationFrame);
      return document.getAnimations().length;
    });
    expect(animationCount).toBe(expectedCount);
  });
}
