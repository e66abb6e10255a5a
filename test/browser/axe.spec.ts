import axe from 'axe-core';

import { seedSampleSessions } from '../../dev/sampleData/sampleSessions';
import { seedSampleWords } from '../../dev/sampleData/sampleWords';
import { STAGES } from '../../src/core/course/course';
import {
  expect,
  getButton,
  openAddItemMode,
  openStage,
  seedLearner,
  test,
  typeItems,
  typeKeys,
} from './support/app';

/**
 * Each scenario is a sequence of states, reached by opening `url` or by clicking the control named
 * `click`. axe runs in each state once the element with the `expected` role and name exists.
 * A state with a dialog must expect the dialog itself, which gets its role after its content mounts.
 */
const SCENARIOS = {
  'the intro': [
    { url: '/intro', expected: ['heading', 'Momo'] },
    { click: 'Next', expected: ['heading', 'One keyboard'] },
    { click: 'Next', expected: ['radio', /^Male/] },
  ],
  'the Library and a session': [
    { url: '/', expected: ['button', 'Symbol chart'] },
    { click: 'The path', expected: ['button', /^Stage 6/] },
    { click: /^Stage 6/, expected: ['dialog', '100 words'] },
    { click: 'Food and drink', expected: ['button', 'Play sound'] },
    { click: 'Close practice', expected: ['dialog', 'Leave this session?'] },
  ],
  'the word packs': [
    { url: '/packs', expected: ['button', 'First verbs'] },
    { click: 'First verbs', expected: ['button', 'Practise'] },
    { url: '/today-sources', expected: ['checkbox', 'My folders'] },
  ],
  'the chats': [
    { url: '/chats', expected: ['button', /^Running late/] },
    { click: /^Running late/, expected: ['button', 'Show me'] },
  ],
  'free writing': [
    { url: '/write', expected: ['textbox', 'Your text'] },
    { click: /^ㄕ/, expected: ['button', 'More suggestions'] },
    { click: 'More suggestions', expected: ['button', 'Back to the keys'] },
  ],
  'the picker': [
    { url: '/listening', expected: ['heading', 'Listening'] },
    { click: 'Practise my items', expected: ['checkbox', 'Lesson 4'] },
  ],
  'the reference screens': [
    { url: '/symbol-chart', expected: ['heading', 'Symbol chart'] },
    { click: 'Get the real Zhuyin keyboard', expected: ['heading', 'iPhone and iPad'] },
  ],
  'Records and Mistakes': [
    { url: '/records', expected: ['heading', 'Keys you miss most'] },
    { click: /mistakes$/, expected: ['heading', /^Mistakes$/] },
  ],
  'Settings and About': [
    { url: '/settings', expected: ['heading', 'Settings'] },
    { click: 'Daily reminder', expected: ['textbox', 'Reminder time'] },
    { click: 'Reset all progress', expected: ['dialog', 'Reset all progress?'] },
    { url: '/about', expected: ['heading', 'Credits'] },
    { click: 'Privacy policy', expected: ['heading', 'Deleting your data'] },
  ],
  'My Words': [
    { url: '/words', expected: ['button', 'Lesson 4'] },
    { click: 'Lesson 4', expected: ['button', 'classroom'] },
    { click: /^Select$/, expected: ['button', 'Select all'] },
    { click: 'Select all', expected: ['button', /^Move$/] },
    { click: /^Move$/, expected: ['dialog', 'Move to'] },
  ],
  'the item editor': [
    { url: '/words', expected: ['button', 'Lesson 4'] },
    { click: 'Lesson 4', expected: ['button', 'classroom'] },
    { click: 'classroom', expected: ['button', /^教, /] },
    { click: /^教, /, expected: ['button', 'Type it'] },
    { click: 'Type it', expected: ['dialog', 'Zhuyin for 教'] },
  ],
  'Add Item': [
    { url: '/add-item', expected: ['textbox', 'Chinese'] },
    { click: 'From my language', expected: ['textbox', 'Word or sentence'] },
    { click: 'Paste', expected: ['textbox', 'Text or word list'] },
    { click: 'File', expected: ['button', 'Choose a file'] },
    { click: 'Photo', expected: ['button', 'Choose a photo'] },
  ],
};

async function seedSampleLearner(stores) {
  await seedSampleWords(stores);
  await seedSampleSessions(stores, 14);
}

function getControl(page, name) {
  const [button, radio, toggle] = ['button', 'radio', 'switch'].map((role) =>
    page.getByRole(role, { name }),
  );
  return button.or(radio).or(toggle).last();
}

async function listViolations(page, colorScheme, axeOptions) {
  await page.emulateMedia({ colorScheme });
  return page.evaluate(async (options) => {
    // The first frame reports the new scheme to the app, and the second follows its render.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    return (await window.axe.run({ ...options, resultTypes: ['violations'] })).violations;
  }, axeOptions);
}

/** Dark mode differs only in its colours, so only their contrast is checked again. */
async function expectNoSeriousViolation(page) {
  const violations = [
    ...(await listViolations(page, 'light', {})),
    ...(await listViolations(page, 'dark', { runOnly: ['color-contrast'] })),
  ];
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(findings, page.url()).toEqual([]);
}

test.use({ permissions: ['notifications'] });
test.beforeEach(({ page }) => page.addInitScript(axe.source));

test.describe('axe finds nothing serious in', () => {
  for (const [title, states] of Object.entries(SCENARIOS)) {
    test(title, async ({ page }) => {
      await seedLearner(page, { seed: seedSampleLearner });
      for (const { url, click, expected } of states) {
        if (url) await page.goto(url);
        else await getControl(page, click).click();
        const [role, name] = expected;
        await page.getByRole(role, { name }).last().waitFor();
        await expectNoSeriousViolation(page);
      }
    });
  }

  test('the summary', async ({ page }) => {
    await openStage(page, 1);
    await typeKeys(page, 'ㄆ');
    await typeItems(page, STAGES[0].rounds[0].items);
    await page.getByTestId('summary').waitFor();
    await expectNoSeriousViolation(page);
  });

  test('the review list', async ({ page }) => {
    await openAddItemMode(page, 'Paste');
    await page.getByLabel('Text or word list').fill('还钱\n還錢\n𱁬');
    await getButton(page, 'Continue').click();
    await expect(page.getByTestId('candidate-row')).toHaveCount(3);
    await expectNoSeriousViolation(page);
  });
});
