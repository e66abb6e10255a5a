import { screen, within } from '@testing-library/react-native';

import { STAGES } from '../../src/core/course/course';
import { LIGHT_COLORS } from '../../src/ui/theme/tokens';
import {
  getKeyColor,
  pressButton,
  pressControl,
  renderApp,
  renderAppForLearner,
  typeItems,
  typeKeys,
} from '../support/renderApp';

describe('acceptance check 1: first launch', () => {
  async function completeIntro() {
    const app = await renderApp();
    await pressButton('Next');
    await pressButton('Next');
    await pressControl('radio', 'Male');
    await pressButton('Start learning');
    return app;
  }

  test('the Library opens with stage 1 available and the other six locked', async () => {
    await completeIntro();
    expect(screen.getByTestId('stage-1')).toHaveAccessibleName(/available$/);
    expect(screen.getAllByRole('button', { name: /^Stage [2-7], .*locked$/ })).toHaveLength(6);
  });

  test('audio plays in the male voice', async () => {
    const { services } = await completeIntro();
    await pressButton(/^Stage 1/);
    expect(services.clipPlayer.playClip).toHaveBeenLastCalledWith('symbol-b', 'male');
  });
});

describe('acceptance check 2: locked stage', () => {
  test('tapping stage 2 shows a toast and opens no session', async () => {
    await renderAppForLearner();
    await pressButton(/^Stage 2/);
    expect(screen.getByText('Finish the previous stage first.')).toBeOnTheScreen();
    expect(screen.queryByTestId('prompt')).toBeNull();
  });
});

describe('acceptance check 3: wrong key', () => {
  beforeEach(async () => {
    await renderAppForLearner({ completedStageCount: 5 });
    await pressButton(/^Stage 6/);
    await typeKeys('ㄌ');
  });

  test('the wrong key flashes red', () => {
    expect(getKeyColor('ㄌ')).toBe(LIGHT_COLORS.wrongKey);
  });

  test('the correct key is highlighted', () => {
    expect(getKeyColor('ㄋ')).toBe(LIGHT_COLORS.expectedKey);
  });

  test('the error appears among the missed keys in Records', async () => {
    await typeItems(STAGES[5].rounds[0].items);
    await pressButton('Done');
    await pressControl('tab', 'Records');
    expect(screen.getByLabelText('ㄋ, missed once, typed as ㄌ')).toBeOnTheScreen();
  });
});

describe('acceptance check 4: stage completion', () => {
  beforeEach(async () => {
    await renderAppForLearner();
    await pressButton(/^Stage 1/);
    await typeKeys('ㄦㄦ');
    await typeItems(STAGES[0].rounds[0].items);
  });

  test('the summary shows the accuracy', () => {
    // 50 correct keys and 2 wrong ones.
    expect(within(screen.getByTestId('summary')).getByText('96%')).toBeOnTheScreen();
  });

  test('stage 2 becomes available', async () => {
    await pressButton('Done');
    expect(screen.getByTestId('stage-2')).toHaveAccessibleName(/available$/);
  });
});
