import { expect, getButton, openAppForLearner, test, typeKeys } from './support/app';

async function openWriting(page) {
  await openAppForLearner(page, { url: '/write' });
  const field = page.getByRole('textbox', { name: 'Your text' });
  await expect(field).toBeVisible();
  return field;
}

test('a hardware keyboard composes, and Enter then presses a focused button', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const field = await openWriting(page);
  await typeKeys(page, 'ㄗㄞˋㄅ');
  for (const key of ['Backspace', 'ArrowRight', 'Enter']) await page.keyboard.press(key);
  await typeKeys(page, 'ㄕㄨㄛ ');
  await page.keyboard.press('Shift+Digit1');
  await expect(field).toHaveText('再說！');

  await getButton(page, 'Copy').press('Enter');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('再說！');
});

test('the field scrolls to the caret', async ({ page }) => {
  const field = await openWriting(page);
  for (let lineCount = 0; lineCount < 20; lineCount++) await page.keyboard.press('Enter');
  await typeKeys(page, 'ㄒ');
  await expect(field.getByText('ㄒ')).toBeInViewport();
});
