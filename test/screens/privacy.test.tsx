import { screen } from '@testing-library/react-native';

import appConfig from '../../app.json';
import packageConfig from '../../package.json';
import { english } from '../../src/i18n/en/english';
import { pressButton, renderApp, renderAppForLearner } from '../support/renderApp';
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
