import { LONGEST_ITEM } from '../../dev/sampleData/sampleWords';
import { COURSE_ITEMS } from '../../src/core/course/course';
import { UNSORTED_FOLDER_ID } from '../../src/core/words/folder';
import { convertSyllableToKeys } from '../../src/core/zhuyin/syllable';
import { createRoundSession } from '../support/sessions';
import {
  expect,
  expectPrompt,
  getButton,
  openAppForLearner,
  test,
  typeItems,
  typeKeys,
} from './support/app';

async function startOwnItem(page, item) {
  const seed = ({ words }) => words.addItems([item], UNSORTED_FOLDER_ID, 'typed');
  await openAppForLearner(page, { completedStageCount: 7, seed });
  await page.getByRole('button', { name: 'Practise my items' }).click();
  await page.getByRole('checkbox', { name: 'Unsorted' }).click();
  await getButton(page, 'Start').click();
  await expectPrompt(page, item.hanzi);
}

test('a weak-key drill has only items with the weak key, and can be finished', async ({ page }) => {
  const session = createRoundSession(1, 0, { substitutions: { ㄛ: 'ㄜ' } });
  await openAppForLearner(page, { seed: ({ sessions }) => sessions.saveSession(session) });
  await page.getByRole('button', { name: 'Weak-key drill' }).click();

  const expectedTexts = ['ㄛ', '摸', '婆', '佛'];
  const drilledTexts = [];
  while (drilledTexts.length < expectedTexts.length) {
    const hanzi = await page.getByTestId('prompt').getAttribute('aria-label');
    drilledTexts.push(hanzi);
    await typeItems(
      page,
      COURSE_ITEMS.filter((item) => item.hanzi === hanzi),
    );
    await expect(page.getByRole('group', { name: hanzi })).toBeHidden();
  }
  await expect(page.getByTestId('summary')).toBeVisible();
  expect(drilledTexts.sort()).toEqual(expectedTexts.sort());
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
]) {
  test(`a 60-character item keeps its cursor in view at ${viewport.width} px`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await startOwnItem(page, LONGEST_ITEM);
    for (const syllable of LONGEST_ITEM.zhuyin) {
      await expect(page.getByTestId('current-syllable')).toBeInViewport({ ratio: 0.98 });
      await typeKeys(page, convertSyllableToKeys(syllable));
    }
    await expect(page.getByTestId('summary')).toBeVisible();
  });
}
