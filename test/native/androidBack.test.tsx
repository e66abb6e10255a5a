import { screen } from '@testing-library/react-native';

import { STAGES } from '../../src/core/course/course';
import { describeOnAndroid, pressAndroidBack } from '../support/androidBack';
import { seedLessonFolder } from '../support/items';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
  renderAppForLearner,
  typeItems,
} from '../support/renderApp';

const FIRST_ROUND_ITEMS = STAGES[0].rounds[0].items;
const DISCARD_QUESTION = 'Discard your changes?';

describeOnAndroid('Back in the intro', () => {
  test('leaves the app from the first panel', async () => {
    await renderApp();
    expect(await pressAndroidBack()).toEqual({ hasExitedApp: true });
  });

  test('shows the previous panel', async () => {
    await renderApp();
    await pressButton('Next');
    await pressButton('Next');
    await pressAndroidBack();
    expect(screen.getByLabelText('Panel 2 of 3')).toBeOnTheScreen();
  });

  test('returns from the first panel of a replay to Settings', async () => {
    await renderAppForLearner({ url: '/settings' });
    await pressButton('Replay intro');
    await pressAndroidBack();
    expect(screen).toHavePathname('/settings');
  });

  test('does not return to a finished intro', async () => {
    await renderApp();
    for (const label of ['Next', 'Next', 'Start learning']) await pressButton(label);
    expect(await pressAndroidBack()).toEqual({ hasExitedApp: true });
  });
});

describeOnAndroid('Back on a tab', () => {
  test('returns to the Library', async () => {
    await renderAppForLearner();
    await pressControl('tab', 'Settings');
    await pressAndroidBack();
    expect(screen).toHavePathname('/');
  });

  test('closes only an open dialog', async () => {
    await renderAppForLearner({ url: '/settings' });
    await pressButton('Reset all progress');
    await pressAndroidBack();
    expect(screen.queryByLabelText('Type RESET to confirm')).toBeNull();
    expect(screen).toHavePathname('/settings');
  });
});

describeOnAndroid('Back in Add Item', () => {
  beforeEach(async () => {
    await renderAppForLearner({ url: '/words' });
    await pressButton(/^Add/);
  });

  test('leaves an empty form', async () => {
    await pressAndroidBack();
    expect(screen).toHavePathname('/words');
  });

  test('asks before it discards typed text', async () => {
    await enterText('Chinese', '你好');
    await pressAndroidBack();
    expect(screen.getByText(DISCARD_QUESTION)).toBeOnTheScreen();
  });

  test('pressed twice, keeps the text', async () => {
    await enterText('Chinese', '你好');
    await pressAndroidBack();
    await pressAndroidBack();
    expect(screen.queryByText(DISCARD_QUESTION)).toBeNull();
    expect(screen.getByDisplayValue('你好')).toBeOnTheScreen();
  });

  test('returns from the review list to the form', async () => {
    await enterText('Chinese', '你好');
    await pressButton('Continue');
    await pressAndroidBack();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  });
});

describeOnAndroid('Back in an item', () => {
  test('asks before it discards an edit', async () => {
    await renderAppForLearner({ url: '/words', seed: seedLessonFolder });
    await pressButton(/Lesson 1/);
    await pressButton(/hello/);
    await enterText('Meaning', 'hi');
    await pressAndroidBack();
    expect(screen.getByText(DISCARD_QUESTION)).toBeOnTheScreen();
  });
});

describeOnAndroid('Back in a session', () => {
  async function startSession() {
    const { readStores } = await renderAppForLearner();
    await pressButton(/Stage 1/);
    return async () => (await readStores()).sessions.history.totals.sessionCount;
  }

  test('asks first, and then saves nothing', async () => {
    const readSessionCount = await startSession();
    await typeItems(FIRST_ROUND_ITEMS.slice(0, 1));
    await pressAndroidBack();
    await pressButton('Leave');
    expect(screen).toHavePathname('/');
    expect(await readSessionCount()).toBe(0);
  });

  test('leaves the summary without a question, and keeps the result', async () => {
    const readSessionCount = await startSession();
    await typeItems(FIRST_ROUND_ITEMS);
    await pressAndroidBack();
    expect(screen).toHavePathname('/');
    expect(await readSessionCount()).toBe(1);
  });
});
