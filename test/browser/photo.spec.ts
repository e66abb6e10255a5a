import sharp from 'sharp';

import { resolveProjectPath } from '../../tools/paths';
import { chooseFile, expect, getButton, openAddItemMode, test } from './support/app';

// The `page` fixture fails these tests on any request to another origin.

test('the text of a photo is saved as items', async ({ page }) => {
  await openAddItemMode(page, 'Photo');
  await chooseFile(page, 'Choose a photo', resolveProjectPath('test/fixtures/photos/menu.png'));
  await page.getByRole('button', { name: /^Save \d+ items$/ }).click({ timeout: 60_000 });
  await page.getByRole('button', { name: /^Unsorted/ }).click();
  await expect(page.getByTestId('item-list')).toContainText('牛ㄋㄧㄡˊ肉ㄖㄡˋ麵ㄇㄧㄢˋ');
});

test('a damaged file ends in "No text found."', async ({ page }) => {
  await openAddItemMode(page, 'Photo');
  const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') };
  await chooseFile(page, 'Choose a photo', file);
  await expect(page.getByRole('alert')).toHaveText('No text found.');
});

test('a box that is dragged on a turned photo is read', async ({ page }) => {
  const uprightFile = resolveProjectPath('test/fixtures/photos/price-in-sentence.png');
  const buffer = await sharp(uprightFile).rotate(270).toBuffer();
  await openAddItemMode(page, 'Photo');
  await chooseFile(page, 'Choose a photo', { name: 'sideways.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('alert')).toHaveText('No text found.', { timeout: 60_000 });
  await getButton(page, 'Turn the photo').click();
  await expect(getButton(page, 'Review 2 lines')).toBeVisible({ timeout: 60_000 });

  const { x, y, width, height } = await page.getByTestId('photo').boundingBox();
  await page.mouse.move(x + 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 2, y + height - 2);
  await page.mouse.up();
  await expect(getButton(page, 'Review 1 line')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('checkbox', { name: '買兩杯可以省20元' })).toBeChecked();
});
