import { expect, getButton, openAddItemMode, test } from './support/app';

test('"taxi" is saved as 計程車 through the real server', async ({ page }) => {
  await openAddItemMode(page, 'From my language');
  await page.getByLabel('Word or sentence').fill('taxi');
  await getButton(page, 'Translate').click();
  await getButton(page, 'Allow and translate').click();
  await getButton(page, 'Save 1 item').click();
  await getButton(page, 'Unsorted, 1 item').click();
  await expect(page.getByTestId('item-row')).toContainText('計ㄐㄧˋ程ㄔㄥˊ車ㄔㄜtaxi');
});

test('the mode follows the connection', async ({ page, context }) => {
  await openAddItemMode(page, 'From my language');
  await context.setOffline(true);
  await expect(page.getByText('Needs a connection.')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByRole('radio', { name: 'From my language' })).toBeEnabled();
});
