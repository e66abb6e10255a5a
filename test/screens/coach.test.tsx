import { screen } from '@testing-library/react-native';

import { STAGES } from '../../src/core/course/course';
import {
  pressButton,
  pressHardwareKey,
  renderAppForLearner,
  typeItems,
  typeKeys,
} from '../support/renderApp';

function openWords(mode, settings) {
  const url = `/practice?kind=stage&stageId=6&roundIndex=0&mode=${mode}`;
  return renderAppForLearner({ completedStageCount: 6, settings, url });
}

describe('the cat', () => {
  test('explains a miss', async () => {
    await openWords('typing');
    await typeKeys('ㄋㄧˊ');
    expect(screen.getByTestId('coach')).toHaveTextContent(/it is still typed ˇ/);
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

  test('names the main pattern', async () => {
    await finishFirstLesson('ㄆㄆㄉ');
    expect(screen.getByTestId('missed-keys')).toHaveTextContent(/2 times.*puff of air/);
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
  test('shows each character only once it is typed', async () => {
    await openWords('listening');
    await typeKeys('ㄋㄧˇㄏ');
    expect(screen.getByTestId('prompt')).toHaveTextContent('你ㄋㄧˇ？ㄏ');
  });

  test('plays the clip even with autoplay off', async () => {
    const { services } = await openWords('listening', { autoplay: false });
    expect(services.clipPlayer.playClip).toHaveBeenCalledWith('word-hello', 'female');
  });
});

test.each([
  [0, ['Symbol chart']],
  [1, ['Listening', 'Symbol chart']],
  [6, ['Listening', 'Choosing characters', 'Symbol chart']],
])('after %i error-free stages, More practice offers %j', async (completedStageCount, expected) => {
  await renderAppForLearner({ completedStageCount });
  const titles = ['Weak-key drill', 'Listening', 'Choosing characters', 'Symbol chart'];
  expect(titles.filter((title) => screen.queryByText(title))).toEqual(expected);
});

test('the symbol chart lists all 42 keys', async () => {
  await renderAppForLearner({ url: '/symbol-chart' });
  expect(screen.getAllByTestId('chart-entry')).toHaveLength(42);
});
