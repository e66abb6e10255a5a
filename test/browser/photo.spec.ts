import { resolveProjectPath } from '../../tools/paths';
import { chooseFile, expect, openAddItemMode, test } from './support/app';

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
