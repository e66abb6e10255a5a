import { expect, expectPrompt, getButton, openStage, test, typeKeys } from './support/app';

test.beforeEach(async ({ page }) => {
  await openStage(page, 1);
  await typeKeys(page, 'ㄅ');
});

test("cancelling the browser's back button keeps the session and its address", async ({ page }) => {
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

test("the browser's back button asks in a form that was opened after a tab switch", async ({
  page,
}) => {
  await getButton(page, 'Close practice').click();
  await getButton(page, 'Leave').click();
  await page.getByRole('tab', { name: 'My Words' }).click();
  await getButton(page, 'Add item').first().click();
  await page.getByRole('textbox', { name: 'Chinese' }).fill('你好');
  await page.goBack();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByRole('textbox', { name: 'Chinese' })).toHaveValue('你好');
});
