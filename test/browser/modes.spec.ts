import { LONGEST_ITEM } from '../../dev/sampleData/sampleWords';
import { COURSE_ITEMS, STAGES } from '../../src/core/course/course';
import { createTypingTarget } from '../../src/core/typing/typingTarget';
import { addWordChoices } from '../../src/core/typing/wordChoices';
import { UNSORTED_FOLDER_ID } from '../../src/core/words/folder';
import { convertSyllableToKeys } from '../../src/core/zhuyin/syllable';
import { loadDictionaryFromDisk } from '../../tools/dictionary/loadDictionaryFromDisk';
import { createItem } from '../support/items';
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

async function startOwnItem(page, item, url) {
  const seed = ({ words }) => words.addItems([item], UNSORTED_FOLDER_ID, 'typed');
  await openAppForLearner(page, { completedStageCount: 7, seed, url });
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
  }
  await expect(page.getByTestId('summary')).toBeVisible();
  expect(drilledTexts.sort()).toEqual(expectedTexts.sort());
});

test('a completed stage can be played by ear', async ({ page }) => {
  await openAppForLearner(page, { completedStageCount: 1 });
  await page.getByRole('button', { name: 'Listening' }).click();
  await getButton(page, 'First sounds and tones').click();
  await expect(page.getByTestId('prompt')).toHaveText('？');
  await typeItems(page, STAGES[0].rounds[0].items);
  await expect(page.getByTestId('summary')).toContainText('100%');
});

test('sentences can be played by choosing each word with a number key', async ({ page }) => {
  await openAppForLearner(page, { completedStageCount: 7 });
  await page.getByRole('button', { name: 'Choosing characters' }).click();
  await getButton(page, 'Out and about').click();

  for (const item of STAGES[6].rounds[0].items) {
    await expectPrompt(page, item.hanzi);
    const { syllables } = addWordChoices(createTypingTarget(item), loadDictionaryFromDisk());
    for (const { keySequences, choice } of syllables) {
      await typeKeys(page, keySequences[0]);
      const index = choice?.candidates.findIndex(({ text }) => text === choice.word);
      if (choice) await page.keyboard.press(`Digit${index + 1}`);
    }
  }
  await expect(page.getByTestId('summary')).toContainText('100%');
});

test('a wrong pick shows its meaning and is not a key miss', async ({ page }) => {
  await startOwnItem(page, createItem('是', 'ㄕˋ'), '/choosing');
  await typeKeys(page, 'ㄕˋ');
  await getButton(page.getByTestId('candidate-bar'), '事').click();
  await expect(page.getByTestId('coach')).toContainText(/事 means “matter/);
  await getButton(page.getByTestId('candidate-bar'), '是').click();
  await expect(page.getByTestId('summary')).toContainText('100%');
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
]) {
  test(`a 60-character item keeps its cursor in view at ${viewport.width} px`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await startOwnItem(page, LONGEST_ITEM, '/');
    for (const syllable of LONGEST_ITEM.zhuyin) {
      await expect(page.getByTestId('current-syllable')).toBeInViewport({ ratio: 0.98 });
      await typeKeys(page, convertSyllableToKeys(syllable));
    }
    await expect(page.getByTestId('summary')).toBeVisible();
  });
}
