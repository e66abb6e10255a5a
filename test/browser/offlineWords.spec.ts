import { resolveProjectPath } from '../../tools/paths';
import { chooseFile, expect, getButton, openAddItemMode, openAppForLearner } from './support/app';
import { test, waitForServiceWorker } from './support/offline';

test.use({ serviceWorkers: 'allow', deployedFiles: 'withoutClips' });

test('a word can be added offline after one visit to the Library', async ({ page, deployment }) => {
  await openAppForLearner(page);
  await waitForServiceWorker(page);
  deployment.stopServer();

  await page.goto('/add-item');
  await page.getByRole('textbox', { name: 'Chinese' }).fill('鳳梨');
  await getButton(page, 'Continue').click();
  await expect(page.getByTestId('candidate-row')).toContainText('鳳ㄈㄥˋ梨ㄌㄧˊ');
  await getButton(page, 'Save 1 item').click();
  await expect(page.getByRole('status')).toHaveText('Saved 1 item in Unsorted.');
});

test('Photo works offline once its engine has been loaded', async ({ page, deployment }) => {
  async function recognizePhoto() {
    await chooseFile(page, 'Choose a photo', resolveProjectPath('test/fixtures/photos/menu.png'));
    await expect(page.getByTestId('candidate-row').first()).toBeVisible({ timeout: 60_000 });
  }

  await openAddItemMode(page, 'Photo');
  await waitForServiceWorker(page);
  await recognizePhoto();
  deployment.stopServer();

  await page.reload();
  await page.getByRole('radio', { name: 'Photo' }).click();
  await recognizePhoto();
});
