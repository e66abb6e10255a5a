import { STAGES } from '../../src/core/course/course';
import { expect, test, typeItems } from './support/app';

test('a newcomer plays the whole path, and the progress survives a reload', async ({ page }) => {
  await page.goto('/');
  for (let panel = 0; panel < 3; panel++) await page.getByTestId('intro-next').click();

  for (const stage of STAGES) {
    for (const round of stage.rounds) {
      await page.getByTestId(`stage-${stage.id}`).click();
      await typeItems(page, round.items);
      await expect(page.getByTestId('summary')).toContainText('100%');
      await page.getByTestId('summary-done').click();
    }
  }

  await page.reload();
  await page.getByRole('button', { name: 'The path' }).click();
  await expect(page.getByRole('button', { name: /100% best accuracy, completed/ })).toHaveCount(7);
});

for (const url of ['/picker', '/add-item', '/no-such-page']) {
  test(`a link to ${url} on a fresh install opens the intro, which leads to the Library`, async ({
    page,
  }) => {
    await page.goto(url);
    for (let panel = 0; panel < 3; panel++) await page.getByTestId('intro-next').click();
    await expect(page.getByTestId('stage-1')).toBeVisible();
  });
}
