import { fireEvent, screen, within } from '@testing-library/react-native';

import { COURSE_ITEMS, STAGES } from '../../src/core/course/course';
import { findPack, listPackItems } from '../../src/core/packs/packs';
import { getMeaning } from '../../src/i18n/meanings';
import { GREEN_TEA, HELLO, seedLessonFolder } from '../support/items';
import { pressButton, pressControl, renderAppForLearner, typeItems } from '../support/renderApp';
import { createItemSession, createRoundSession } from '../support/sessions';
import { createFakeSpeech } from '../support/testServices';

const FIRST_LESSON = STAGES[0].rounds[0].items;

/** The order is shuffled, so each item is identified by its meaning. */
async function typeUntilSummary() {
  while (screen.queryByTestId('prompt')) {
    const caption = within(screen.getByTestId('caption'));
    await typeItems([FIRST_LESSON.find((item) => caption.queryByText(getMeaning(item)))]);
  }
}

function recallWholeCourse({ sessions }) {
  const itemIds = COURSE_ITEMS.map(({ id }) => id);
  const recalls = itemIds.map((itemId) => ({ itemId, grade: 'good' }));
  return sessions.saveSession({ ...createItemSession(['symbol-b']), itemIds, recalls });
}

describe('the Today card', () => {
  test('is absent before lesson 1 is finished', async () => {
    await renderAppForLearner();
    expect(screen.queryByTestId('today-card')).toBeNull();
  });

  test('counts one session, however much is waiting', async () => {
    await renderAppForLearner({ completedStageCount: 7 });
    expect(screen.getByTestId('today-card')).toHaveTextContent(/22 to review, 2 new/);
  });

  test('with nothing due, says when something will be and offers new words', async () => {
    await renderAppForLearner({ completedStageCount: 7, seed: recallWholeCourse });
    expect(screen.getByTestId('today-card')).toHaveTextContent(/in 4 days.*Learn 6 new words/);
  });
});

test('what is recalled in Today is known in Records', async () => {
  await renderAppForLearner({ completedStageCount: 1 });
  fireEvent.press(screen.getByTestId('today'));
  await typeUntilSummary();
  await pressButton('Done');
  await pressControl('tab', 'Records');
  expect(screen.getByTestId('known-items')).toHaveTextContent(/7of 37 symbols15words0sentences/);
});

test("a lesson's summary offers a short check from memory", async () => {
  await renderAppForLearner();
  await pressButton(/^Stage 1/);
  await typeItems(FIRST_LESSON);
  await pressButton(/^Check from memory/);
  expect(screen.getByText('1 / 11')).toBeOnTheScreen();
});

test('the summary of the round that completes stage 6 offers the chats', async () => {
  async function finishFourRounds({ sessions }) {
    for (const roundIndex of [0, 1, 2, 3]) {
      await sessions.saveSession(createRoundSession(6, roundIndex));
    }
  }
  await renderAppForLearner({ completedStageCount: 5, seed: finishFourRounds });
  await pressButton('Next: 100 words');
  await typeItems(STAGES[5].rounds[4].items);
  expect(screen.getByTestId('summary')).toHaveTextContent(/Stage 6 complete.*Chat with Momo/);
});

test('the finished path is one row that opens', async () => {
  await renderAppForLearner({ completedStageCount: 7 });
  expect(screen.queryByTestId('stage-1')).toBeNull();
  await pressButton(/^The path/);
  expect(screen.getByTestId('stage-1')).toBeOnTheScreen();
});

describe('word packs', () => {
  test('are locked before the path is finished', async () => {
    await renderAppForLearner({
      completedStageCount: 6,
      url: '/practice?kind=pack&packId=pronouns',
    });
    expect(screen.getByTestId('stage-7')).toBeOnTheScreen();
  });

  test('can be practised without a voice', async () => {
    await renderAppForLearner({
      completedStageCount: 7,
      services: { speech: createFakeSpeech(false) },
    });
    await pressButton(/You, me, this and that/);
    await pressButton('Practise');
    await typeItems(listPackItems(findPack('pronouns')));
    expect(screen.getByTestId('summary')).toHaveTextContent(/100%/);
  });

  test('can be left out of Today', async () => {
    const { readStores } = await renderAppForLearner({
      completedStageCount: 7,
      url: '/today-sources',
    });
    await pressControl('checkbox', 'First verbs');
    expect((await readStores()).settings.current.disabledSourceIds).toEqual(['first-verbs']);
  });
});

describe("a folder's Practise button", () => {
  async function practiseFolder(completedStageCount) {
    await renderAppForLearner({ completedStageCount, seed: seedLessonFolder, url: '/words' });
    await pressButton(/^Lesson 1/);
    await pressButton('Practise');
  }

  test('says how many sessions are left before stage 7 is finished', async () => {
    await practiseFolder(5);
    expect(screen.getByText(/7 sessions left/)).toBeOnTheScreen();
  });

  test('starts a session after the path', async () => {
    await practiseFolder(7);
    expect(screen.getByTestId('prompt')).toHaveAccessibleName('你好');
  });

  test('returns to the folder after the summary', async () => {
    await practiseFolder(7);
    await typeItems([HELLO, GREEN_TEA]);
    await pressButton('Done');
    expect(screen.getByTestId('item-list')).toBeOnTheScreen();
  });
});
