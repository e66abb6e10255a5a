import { expect, test as baseTest } from '@playwright/test';

import { STAGES } from '../../../src/core/course/course';
import { listItemKeys } from '../../../src/core/typing/typingTarget';
import { getPhysicalKey } from '../../../src/core/zhuyin/dachenLayout';
import { seedBrowserStore } from '../../../tools/browser/seedBrowserStore';
import { createLearnerEntries } from '../../support/stores';

export { expect };

/** Every test also fails on an uncaught error, and on a request to another origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.context().on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(baseURL)) problems.push(`Requested ${url}`);
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

/** Fills the store without starting the app. Takes the options of `createLearnerEntries`. */
export async function seedLearner(page, learner) {
  await seedBrowserStore(page, await createLearnerEntries(learner));
}

/** Takes a `url` and the options of `createLearnerEntries`. */
export async function openAppForLearner(page, { url = '/', ...learner } = {}) {
  await seedLearner(page, learner);
  await page.goto(url);
}

/** Opens the first round of a stage from the Library. */
export async function openStage(page, stageId, learner = {}) {
  await openAppForLearner(page, { completedStageCount: stageId - 1, ...learner });
  await page.getByTestId(`stage-${stageId}`).click();
  await expect(page.getByTestId('prompt')).toBeVisible();
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Types on the hardware keyboard. */
export async function typeKeys(page, keys) {
  for (const key of keys) await page.keyboard.press(getPhysicalKey(key).code);
}

/** Sends every key of `items` in one task, so that the page renders once. */
export async function typeItems(page, items) {
  await expectPrompt(page, items[0].hanzi);
  await page.evaluate(
    (codes) =>
      codes.forEach((code) => document.dispatchEvent(new KeyboardEvent('keydown', { code }))),
    items.flatMap(listItemKeys).map((key) => getPhysicalKey(key).code),
  );
}

export function expectPrompt(page, hanzi) {
  return expect(page.getByTestId('prompt')).toHaveAttribute('aria-label', hanzi);
}

export async function openAddItemMode(page, mode, learner = {}) {
  await openAppForLearner(page, { url: '/words', ...learner });
  await getButton(page, 'Add item').first().click();
  await page.getByRole('radio', { name: mode }).click();
}

/** `file` is a path, or an object with `name`, `mimeType` and `buffer`. */
export async function chooseFile(page, buttonName, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await chooserPromise).setFiles(file);
}

/** Returns the path of the downloaded file. */
export async function downloadFile(page, buttonName) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return (await downloadPromise).path();
}

/** Plays stage 1 from the Library without an error, and returns to the Library. */
export async function playFirstStage(page) {
  await page.getByTestId('stage-1').click();
  await typeItems(page, STAGES[0].rounds[0].items);
  await page.getByTestId('summary-done').click();
}
