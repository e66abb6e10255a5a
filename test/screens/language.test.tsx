import { screen } from '@testing-library/react-native';

import { STAGES } from '../../src/core/course/course';
import { JAPANESE_MEANINGS } from '../../src/core/meanings/ja/meanings';
import { LANGUAGES } from '../../src/core/meanings/meanings';
import { LANGUAGE_LOADERS } from '../../src/i18n/languageLoaders';
import { FONT_FAMILIES } from '../../src/ui/theme/fontFamilies';
import {
  emitAppState,
  pressButton,
  pressControl,
  renderApp,
  renderAppForLearner,
} from '../support/renderApp';

const JAPANESE_LEARNER = { settings: { language: 'ja' } };

async function chooseJapanese() {
  await pressButton('Language: English');
  await pressControl('radio', '日本語');
}

test.each(LANGUAGES)('the app follows a device that is set to "%s"', async (language) => {
  await renderApp({ services: { getDeviceLanguage: () => language } });
  const { strings } = await LANGUAGE_LOADERS[language]();
  expect(screen.getByTestId('intro-next')).toHaveTextContent(strings.intro.next);
});

test("a change of the device's language does not interrupt the open screen", async () => {
  const getDeviceLanguage = jest.fn(() => 'en');
  await renderApp({ services: { getDeviceLanguage } });
  getDeviceLanguage.mockReturnValue('ja');
  await emitAppState('active');
  expect(screen.getByTestId('intro-next')).toHaveTextContent('Next');
});

test('a change in the intro applies on that screen', async () => {
  await renderApp();
  await chooseJapanese();
  expect(screen.getByTestId('intro-next')).toHaveTextContent('次へ');
});

test('a change in Settings applies on that screen', async () => {
  await renderAppForLearner();
  await pressControl('tab', 'Settings');
  await chooseJapanese();
  expect(screen.getByRole('button', { name: '言語：日本語' })).toBeOnTheScreen();
});

test('the reminder is rescheduled in the new language', async () => {
  const { services } = await renderAppForLearner({
    url: '/settings',
    settings: { reminderOn: true },
  });
  await chooseJapanese();
  expect(services.reminders.scheduledReminder.title).toBe('注音の練習の時間です');
});

test("practice shows the meaning in the app's language", async () => {
  await renderAppForLearner(JAPANESE_LEARNER);
  await pressButton(/^ステージ1/);
  const [firstItem] = STAGES[0].rounds[0].items;
  expect(screen.getByText(JAPANESE_MEANINGS[firstItem.id])).toBeOnTheScreen();
});

test('Japanese and Chinese on one screen each take their own font', async () => {
  await renderAppForLearner(JAPANESE_LEARNER);
  expect(screen.getByText('猫と犬')).toHaveStyle({ fontFamily: FONT_FAMILIES.boldJapanese });
  expect(screen.getByText('這個多少錢？')).toHaveStyle({ fontFamily: FONT_FAMILIES.han });
});

test('the Japanese fonts load only when Japanese is chosen', async () => {
  const { services } = await renderApp();
  expect(services.loadJapaneseFonts).not.toHaveBeenCalled();
  await chooseJapanese();
  expect(services.loadJapaneseFonts).toHaveBeenCalled();
});

test('the app opens in Japanese if its fonts fail to load', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const loadJapaneseFonts = () => Promise.reject(new Error('ENOENT'));
  await renderApp({ services: { getDeviceLanguage: () => 'ja', loadJapaneseFonts } });
  expect(screen.getByTestId('intro-next')).toHaveTextContent('次へ');
});
