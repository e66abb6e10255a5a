import { screen } from '@testing-library/react-native';

import { STAGES } from '../../src/core/course/course';
import { HELLO } from '../support/items';
import {
  openOwnItemSession,
  pressButton,
  pressHardwareKey,
  renderAppForLearner,
  typeItems,
  typeKeys,
} from '../support/renderApp';
import { createRoundSession } from '../support/sessions';

function openWords(mode, settings) {
  const url = `/practice?kind=stage&stageId=6&roundIndex=0&mode=${mode}`;
  return renderAppForLearner({ completedStageCount: 6, settings, url });
}

describe('the cat', () => {
  test('explains a miss', async () => {
    await openWords('typing');
    await typeKeys('ㄋㄧˊ');
    expect(screen.getByTestId('coach')).toHaveTextContent(/Still type ˇ/);
  });

  test('gives nothing away when hints are off', async () => {
    await openWords('typing', { hints: 'never' });
    await typeKeys('ㄋㄧˊ');
    expect(screen.getByTestId('coach')).toHaveTextContent('');
  });

  test('names the key and finger after a miss on a hardware keyboard', async () => {
    await openWords('typing');
    await pressHardwareKey('ㄇ');
    expect(screen.getByTestId('coach')).toHaveTextContent('ㄋ is on the S key: left ring finger.');
  });
});

describe('the summary', () => {
  async function finishFirstLesson(wrongKeys) {
    const app = await renderAppForLearner();
    await pressButton(/^Stage 1/);
    await typeKeys(wrongKeys);
    await typeItems(STAGES[0].rounds[0].items);
    return app;
  }

  test('lists the missed items', async () => {
    await finishFirstLesson('ㄆ');
    expect(screen.getByTestId('missed-items')).toHaveTextContent(
      /^Missed itemsㄅb as in “bag”[^ㄆ]*$/,
    );
  });

  test('celebrates the end of the path', async () => {
    const seed = ({ sessions }) => sessions.saveSession(createRoundSession(7, 0));
    await renderAppForLearner({ completedStageCount: 6, seed });
    await pressButton(/^Stage 7/);
    await typeItems(STAGES[6].rounds[1].items);
    expect(screen.getByRole('heading', { name: 'You finished the path!' })).toBeOnTheScreen();
  });

  test('offers fewer hints after a high score', async () => {
    const { readStores } = await finishFirstLesson('');
    await pressButton('Show hints only after an error');
    expect((await readStores()).settings.current.hints).toBe('afterError');
  });

  test('does not offer fewer hints after a low score', async () => {
    await finishFirstLesson('ㄆ'.repeat(10));
    expect(screen.getByTestId('summary')).not.toHaveTextContent(/Fewer hints/);
  });
});

describe('listening', () => {
  const openListening = (settings) => openOwnItemSession(HELLO, { mode: 'listening', settings });

  test.each([
    ['ㄋㄧˇㄏ', '你ㄋㄧˇ？ㄏ'],
    ['ㄋㄧˇㄏㄠˇ', '你ㄋㄧˇnǐ好ㄏㄠˇhǎo'],
  ])('after "%s", shows %s', async (keys, expected) => {
    await openListening();
    await typeKeys(keys);
    expect(screen.getByTestId('prompt')).toHaveTextContent(expected);
  });

  test('hides the item from a screen reader too', async () => {
    await openListening();
    expect(screen.getByTestId('prompt')).toHaveAccessibleName('Hidden until you type it');
  });

  test('plays the item even with autoplay off', async () => {
    const { services } = await openListening({ autoplay: false });
    expect(services.speech.speakText).toHaveBeenCalledWith('你好');
  });
});

test.each([
  [0, ['Symbol chart']],
  [1, ['Listening', 'Symbol chart']],
])('after %i error-free stages, More practice offers %j', async (completedStageCount, expected) => {
  await renderAppForLearner({ completedStageCount });
  const titles = ['Weak-key drill', 'Listening', 'Symbol chart'];
  expect(titles.filter((title) => screen.queryByText(title))).toEqual(expected);
});

describe('the symbol chart', () => {
  beforeEach(() => renderAppForLearner({ url: '/symbol-chart' }));

  test('has the 42 keys and 20 compound finals', () => {
    expect(screen.getAllByTestId('chart-entry')).toHaveLength(62);
  });

  test('shows details on a tap', async () => {
    await pressButton(/^ㄨㄥ/);
    expect(screen.getByTestId('chart-details')).toHaveTextContent(/“ong”.*“weng”.*紅/);
  });
});
