import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { STAGES } from '../../src/core/course/course';
import { LIGHT_COLORS } from '../../src/ui/theme/tokens';
import {
  advanceTime,
  emitAppState,
  getKeyColor,
  pressButton,
  pressHardwareKey,
  renderAppForLearner,
  typeItems,
  typeKeys,
  waitForNextItem,
} from '../support/renderApp';

const FIRST_LESSON = STAGES[0].rounds[0].items;

async function openStage(stageId, settings) {
  const app = await renderAppForLearner({ completedStageCount: stageId - 1, settings });
  await pressButton(new RegExp(`^Stage ${stageId}`));
  return app;
}

const getPrompt = () => screen.getByTestId('prompt');

describe('hints', () => {
  test('Pinyin shows without the Zhuyin', async () => {
    await openStage(6, { hints: 'never', pinyin: 'always' });
    await typeKeys('ㄋ');
    expect(getPrompt()).toHaveTextContent('你ㄋnǐ好hǎo');
  });

  test('"Show me" reveals the current syllable when all help is off', async () => {
    await openStage(6, { hints: 'never', pinyin: 'never', keyGuidance: false });
    await pressButton('Show me');
    expect(getPrompt()).toHaveTextContent('你ㄋㄧˇnǐ好');
  });

  test('after a pause at ㄐㄧㄚ in 家, the cat says that space is next', async () => {
    await openStage(4);
    await typeKeys('ㄐㄑㄒㄐㄧㄚ');
    await advanceTime(1500);
    expect(screen.getByTestId('coach')).toHaveTextContent(/Now press space/);
  });
});

describe('key guidance', () => {
  test('lights a key when a lesson introduces it', async () => {
    await openStage(1);
    expect(getKeyColor('ㄅ')).toBe(LIGHT_COLORS.expectedKey);
  });

  test('lights no key in a word before a miss', async () => {
    await openStage(6);
    expect(getKeyColor('ㄋ')).toBe(LIGHT_COLORS.key);
  });

  test('lights no key after a miss when it is off', async () => {
    await openStage(6, { keyGuidance: false });
    await typeKeys('ㄌ');
    expect(getKeyColor('ㄋ')).toBe(LIGHT_COLORS.key);
  });
});

describe('audio', () => {
  test('plays at the start of each item', async () => {
    const { services } = await openStage(1);
    await typeKeys('ㄦㄅ');
    await waitForNextItem();
    expect(services.clipPlayer.playClip.mock.calls).toEqual([
      ['symbol-b', 'female'],
      ['symbol-p', 'female'],
    ]);
  });

  test('plays only on request when autoplay is off', async () => {
    const { services } = await openStage(1, { autoplay: false });
    await typeKeys('ㄅ');
    await waitForNextItem();
    await pressButton('Play sound');
    expect(services.clipPlayer.playClip.mock.calls).toEqual([['symbol-p', 'female']]);
  });
});

describe('leaving a session', () => {
  test('by a back action asks first', async () => {
    await openStage(1);
    act(() => router.back());
    await advanceTime();
    expect(screen.getByText('Leave this session?')).toBeOnTheScreen();
  });

  test('can be cancelled, which keeps the position', async () => {
    await openStage(1);
    await typeKeys('ㄅ');
    await pressButton('Close practice');
    await pressButton('Keep practising');
    await waitForNextItem();
    expect(getPrompt()).toHaveAccessibleName('ㄆ');
  });

  test('saves nothing', async () => {
    const { readStores } = await openStage(1);
    await typeKeys('ㄅㄦ');
    await pressButton('Close practice');
    await pressButton('Leave');
    expect(screen.queryByTestId('prompt')).toBeNull();
    expect((await readStores()).sessions.history.totals.sessionCount).toBe(0);
  });
});

test('the last item stays on screen until a slow save has finished', async () => {
  const { services } = await openStage(1);
  let finishCommit;
  const commitPromise = new Promise((resolve) => (finishCommit = resolve));
  jest.spyOn(services.keyValueStore, 'commit').mockReturnValue(commitPromise);
  await typeItems(FIRST_LESSON);
  expect(getPrompt()).toHaveAccessibleName(FIRST_LESSON.at(-1).hanzi);
  await act(async () => finishCommit());
  await waitForNextItem();
  expect(screen.getByTestId('summary')).toBeOnTheScreen();
});

test('a hardware key types', async () => {
  await openStage(1);
  await pressHardwareKey('ㄅ');
  await waitForNextItem();
  expect(getPrompt()).toHaveAccessibleName('ㄆ');
});

test('time in the background is not counted', async () => {
  await openStage(1);
  await advanceTime(5000);
  await emitAppState('background');
  await advanceTime(20_000);
  await emitAppState('active');
  await typeItems(FIRST_LESSON);
  expect(screen.getByText('0:05')).toBeOnTheScreen();
});

test('the summary continues to the next round', async () => {
  await openStage(1);
  await typeItems(FIRST_LESSON);
  await pressButton('Next: You and me');
  expect(getPrompt()).toHaveAccessibleName('ㄉ');
});

test('a link to a locked stage opens the Library', async () => {
  await renderAppForLearner({ url: '/practice?kind=stage&stageId=2&roundIndex=0' });
  expect(screen.getByTestId('stage-2')).toHaveAccessibleName(/locked$/);
});
