import { fireEvent, screen } from '@testing-library/react-native';

import appConfig from '../../app.json';
import packageConfig from '../../package.json';
import { english } from '../../src/i18n/en/english';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
  renderAppForLearner,
  setSwitch,
} from '../support/renderApp';
import { createFakeConnectivity } from '../support/testServices';

describe('About', () => {
  test("shows the package's version", async () => {
    await renderAppForLearner({ url: '/about' });
    const expected = `${appConfig.expo.name}, version ${packageConfig.version}`;
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('opens the privacy policy with no connection', async () => {
    const services = { connectivity: createFakeConnectivity(false) };
    await renderAppForLearner({ url: '/about', services });
    await pressButton('Privacy policy');
    expect(screen.getByText(/deleted after 7 days/)).toBeOnTheScreen();
  });
});

test('a link opens the privacy policy before the intro, and Back leads to the intro', async () => {
  await renderApp({ url: '/privacy' });
  expect(screen.getByRole('heading', { name: 'Privacy policy' })).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.getByTestId('intro-next')).toBeOnTheScreen();
});

test('no interface string says "model-labelled"', () => {
  expect(JSON.stringify(english).match(/[^"]*model-labelled/gi)).toBeNull();
});

describe('consent to translation', () => {
  async function submitText(settings) {
    const translate = jest.fn(async () => ({ translatedText: '計程車' }));
    const services = { translator: { translate } };
    const app = await renderAppForLearner({ url: '/add-item', settings, services });
    await pressControl('radio', 'From my language');
    await enterText('Word or sentence', 'taxi');
    fireEvent(screen.getByLabelText('Word or sentence'), 'submitEditing');
    await advanceTime();
    return { ...app, translate };
  }

  test('if it is refused, nothing is sent and the text is kept', async () => {
    const { translate } = await submitText();
    await pressButton('Cancel');
    expect(translate).not.toHaveBeenCalled();
    expect(screen.getByDisplayValue('taxi')).toBeOnTheScreen();
  });

  test('if it is given, the text is sent and the answer is stored', async () => {
    const { translate, readStores } = await submitText();
    await pressButton('Allow and translate');
    expect(translate).toHaveBeenCalledTimes(1);
    expect((await readStores()).settings.current.translationAllowed).toBe(true);
  });

  test('is not requested again', async () => {
    const { translate } = await submitText({ translationAllowed: true });
    expect(translate).toHaveBeenCalledTimes(1);
  });

  test('can be withdrawn in Settings', async () => {
    const settings = { translationAllowed: true };
    const { readStores } = await renderAppForLearner({ url: '/settings', settings });
    await setSwitch('Send text to translate', false);
    expect((await readStores()).settings.current.translationAllowed).toBe(false);
  });
});
