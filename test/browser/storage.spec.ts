import { createItem, seedLessonFolder } from '../support/items';
import {
  chooseFile,
  downloadFile,
  expect,
  getButton,
  openAddItemMode,
  openAppForLearner,
  playFirstStage,
  test,
} from './support/app';

test('sessions from two tabs are both kept', async ({ page, context }) => {
  await openAppForLearner(page);
  const otherPage = await context.newPage();
  await otherPage.goto('/');
  await playFirstStage(otherPage);
  await playFirstStage(page);
  await otherPage.goto('/records');
  await expect(otherPage.getByTestId('records')).toContainText('2sessions');
});

test('a change in one tab appears in the other', async ({ page, context }) => {
  await openAppForLearner(page, { url: '/settings' });
  const otherPage = await context.newPage();
  await otherPage.goto('/settings');
  await otherPage.getByRole('radio', { name: 'Android' }).click();
  await expect(page.getByRole('radio', { name: 'Android' })).toBeChecked();
});

test('the browser is asked to keep the data once there is some', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.isPersistRequested = true);
  });
  await openAppForLearner(page, { completedStageCount: 1 });
  await expect.poll(() => page.evaluate(() => window.isPersistRequested)).toBe(true);
});

test('blocked storage is explained', async ({ page }) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('Access denied', 'SecurityError');
    };
  });
  await page.goto('/');
  await expect(page.getByText(/Storage is blocked/)).toBeVisible();
});

test('an import that fills the storage halfway saves nothing', async ({ page, context }) => {
  await openAddItemMode(page, 'Paste');
  await page.getByLabel('Text or word list').fill('你好\n再見');
  await getButton(page, 'Continue').click();
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function putUntilFull(value, key) {
      if (value.includes('再見')) throw new DOMException('Full', 'QuotaExceededError');
      return put.call(this, value, key);
    };
  });
  await getButton(page, 'Save 2 items').click();
  await expect(page.getByRole('alert')).toContainText('storage is full');

  const otherPage = await context.newPage();
  await otherPage.goto('/words');
  await expect(getButton(otherPage, 'Unsorted, 0 items')).toBeVisible();
});

test('a backup restores on another device', async ({ page, browser }) => {
  await openAppForLearner(page, {
    url: '/settings',
    completedStageCount: 2,
    seed: seedLessonFolder,
  });
  const backupPath = await downloadFile(page, 'Save a backup');

  const otherDevice = await browser.newPage();
  await openAppForLearner(otherDevice, { url: '/settings' });
  await chooseFile(otherDevice, 'Restore a backup', backupPath);
  await expect(otherDevice.getByRole('dialog')).toContainText('2sessions2items1folder');
  await getButton(otherDevice, 'Replace everything').click();
  await otherDevice.getByRole('tab', { name: 'My Words' }).click();
  await expect(getButton(otherDevice, 'Lesson 1, 2 items')).toBeVisible();
  await otherDevice.close();
});

test('an exported folder imports back unchanged', async ({ page }) => {
  const item = createItem('好', 'ㄏㄠˋ', '=1+1');
  const seed = async ({ words }) => words.addItems([item], await words.createFolder('A'), 'typed');
  await openAppForLearner(page, { url: '/words', seed });
  await getButton(page, 'A, 1 item').click();
  const csvPath = await downloadFile(page, 'Export as CSV');

  await getButton(page, 'Back').click();
  await getButton(page, 'Unsorted, 0 items').click();
  await getButton(page, 'Add item').first().click();
  await page.getByRole('radio', { name: 'File' }).click();
  await chooseFile(page, 'Choose a file', csvPath);
  await getButton(page, 'Save 1 item').click();
  await expect(page.getByTestId('item-row')).toContainText('好ㄏㄠˋ=1+1');
});
