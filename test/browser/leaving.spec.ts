import {
  expect,
  expectPrompt,
  getButton,
  openAppForLearner,
  openStage,
  test,
  typeKeys,
} from './support/app';

test.describe('in a session', () => {
  test.beforeEach(async ({ page }) => {
    await openStage(page, 1);
    await typeKeys(page, 'ㄅ');
  });

  test("cancelling the browser's back button keeps the session and its address", async ({
    page,
  }) => {
    await page.goBack();
    await getButton(page, 'Keep practising').click();
    await expect(page).toHaveURL(/\/practice/);
    await expectPrompt(page, 'ㄆ');
  });

  test("the browser's back button asks again after a cancellation", async ({ page }) => {
    await page.goBack();
    await getButton(page, 'Keep practising').click();
    await expect(page).toHaveURL(/\/practice/);
    await page.goBack();
    await getButton(page, 'Leave').click();
    await expect(page.getByTestId('stage-1')).toBeVisible();
  });

  test('the close button asks again after a cancellation', async ({ page }) => {
    await getButton(page, 'Close practice').click();
    await page.getByRole('dialog').locator(':focus').press('Escape');
    await getButton(page, 'Close practice').click();
    await getButton(page, 'Leave').click();
    await expect(page).toHaveURL('/');
  });

  test('closing the tab asks first', async ({ page }) => {
    const dialogPromise = page.waitForEvent('dialog');
    await page.close({ runBeforeUnload: true });
    const dialog = await dialogPromise;
    expect(dialog.type()).toBe('beforeunload');
    await dialog.dismiss();
  });
});

test.describe('in a form that was opened after a tab switch', () => {
  const getChineseField = (page) => page.getByRole('textbox', { name: 'Chinese' });

  test.beforeEach(async ({ page }) => {
    await openAppForLearner(page);
    await page.getByRole('tab', { name: 'My Words' }).click();
    await getButton(page, 'Add item').first().click();
    await getChineseField(page).fill('你好');
  });

  test("the browser's back button asks first", async ({ page }) => {
    await page.goBack();
    await getButton(page, 'Keep editing').click();
    await expect(getChineseField(page)).toHaveValue('你好');
  });

  test("the browser's back button returns from the review list to the input", async ({ page }) => {
    await getButton(page, 'Continue').click();
    await page.getByTestId('candidate-row').waitFor();
    await page.goBack();
    await expect(getChineseField(page)).toHaveValue('你好');
  });
});
