import { STAGES } from '../../src/core/course/course';
import { expect, getButton, openAppForLearner, openStage, test, typeItems } from './support/app';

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
  await page.getByRole('dialog').waitFor();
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
